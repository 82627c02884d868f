import { recordHistory } from '../history/queries.js';
import { allow } from '../lib/access-rules.js';
import { lockAssociation } from '../lib/locks.js';
import { invitationAnswer, inviteCodeAnswer } from './answers.js';
import { followInviteCode, issueInviteCode } from './codes.js';
import { findActiveCode } from './queries.js';

export async function routes(app, { config, db }) {
  const withLink = (invite) => ({ ...invite, joinUrl: `${config.PUBLIC_URL}/join/${invite.code}` });

  app.get('/associations/:id/invite-code', {
    config: { access: allow.admin('associations') },
    schema: { summary: 'The active invite code', response: { 200: inviteCodeAnswer } },
    handler: async ({ params }) => withLink(await findActiveCode(db, params.id)),
  });

  app.post('/associations/:id/invite-code', {
    config: { access: allow.admin('associations') },
    schema: {
      summary: 'Revoke the invite code and issue a new one',
      response: { 201: inviteCodeAnswer },
    },
    async handler(request, reply) {
      const { associationId } = request.subject;
      const invite = await request.transaction(async (tx) => {
        await lockAssociation(tx, associationId);
        await issueInviteCode(tx, associationId);
        await recordHistory(tx, { associationId, action: 'invite_code_changed' });
        tx.announce({ associationId, entity: 'association', id: associationId, to: ['admins'] });
        return findActiveCode(tx, associationId);
      });
      reply.code(201);
      return withLink(invite);
    },
  });

  app.get('/invite-codes/:code', {
    config: { access: allow.signedIn },
    schema: {
      summary: 'The association that a code invites to',
      response: { 200: invitationAnswer },
    },
    async handler(request) {
      const { name, complexAddress } = await followInviteCode(request, request.params.code);
      return { name, complexAddress };
    },
  });
}
