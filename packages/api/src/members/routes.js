import { documentDecisionSchema } from '@ograda/shared/documents';
import { searchField } from '@ograda/shared/fields';
import {
  enteredMemberSchema,
  joinSchema,
  MEMBER_FILTERS,
  membershipChangeSchema,
} from '@ograda/shared/memberships';
import { z } from 'zod';
import { documentAnswer } from '../documents/answers.js';
import { readDocument } from '../documents/queries.js';
import { followInviteCode } from '../invites/codes.js';
import { allow } from '../lib/access-rules.js';
import { pageAnswer, pageQuery } from '../lib/paging.js';
import { Refusal } from '../lib/refusal.js';
import { memberAnswer, memberDetailAnswer } from './answers.js';
import { changeMembership, lockMember, removeMembership } from './changes.js';
import { decideDocument } from './decisions.js';
import { listMembers, memberCursorField, readMember } from './directory.js';
import { enterMember, joinAssociation } from './joining.js';

const mayResidentChange = (member, fields) =>
  member.status === 'pending' && Object.keys(fields).every((field) => field === 'unitLabel');

export async function routes(app, { db, clock }) {
  app.post('/memberships', {
    config: { access: allow.signedIn },
    schema: {
      summary: 'Join with an invite code',
      // A code of the wrong form is one more wrong code, and is counted as such.
      body: joinSchema.extend({ code: z.string() }),
      response: { 200: memberDetailAnswer, 201: memberDetailAnswer },
    },
    async handler(request, reply) {
      const { code, unitLabel } = request.body;
      const association = await followInviteCode(request, code);
      const { id, isNew } = await request.transaction((tx) =>
        joinAssociation(tx, association.id, unitLabel),
      );
      reply.code(isNew ? 201 : 200);
      return readMember(db, clock.now(), id, request.caller);
    },
  });

  app.get('/associations/:id/memberships', {
    config: { access: allow.admin('associations') },
    schema: {
      summary: 'Members by name, filtered or searched by name, flat, phone or plate',
      querystring: pageQuery.extend({
        cursor: memberCursorField,
        filter: z.enum(MEMBER_FILTERS).optional(),
        q: searchField,
      }),
      response: { 200: pageAnswer(memberAnswer) },
    },
    handler: ({ params, query }) => listMembers(db, clock.now(), params.id, query),
  });

  app.post('/associations/:id/memberships', {
    config: { access: allow.admin('associations') },
    schema: {
      summary: 'Add a resident who has no account',
      body: enteredMemberSchema,
      response: { 200: memberDetailAnswer, 201: memberDetailAnswer },
    },
    handler: ({ subject, body, caller }, reply) =>
      reply.createOnce({
        write: (tx, id) => enterMember(tx, subject.associationId, { ...body, id }),
        read: (id) => readMember(db, clock.now(), id, caller),
      }),
  });

  app.get('/memberships/:id', {
    config: { access: allow.own('memberships', { whilePending: true }) },
    schema: { summary: 'One member', response: { 200: memberDetailAnswer } },
    handler: ({ params, caller }) => readMember(db, clock.now(), params.id, caller),
  });

  app.patch('/memberships/:id', {
    config: { access: allow.own('memberships', { whilePending: true }) },
    schema: {
      summary: 'Change a membership. A resident changes only their flat, and only while pending.',
      body: membershipChangeSchema,
      response: { 200: memberDetailAnswer },
    },
    handler: (request) =>
      request.transaction(async (tx) => {
        const { caller, subject, body } = request;
        const member = await lockMember(tx, subject);
        if (!caller.isAdmin && !mayResidentChange(member, body)) throw new Refusal('not_allowed');
        await changeMembership(tx, member, body);
        return readMember(tx, tx.now, member.id, caller);
      }),
  });

  app.delete('/memberships/:id', {
    config: { access: allow.own('memberships', { whilePending: true }) },
    schema: { summary: 'Leave, or remove a member', response: { 204: z.null() } },
    async handler(request, reply) {
      await request.transaction(async (tx) => {
        const member = await lockMember(tx, request.subject);
        if (member.live) await removeMembership(tx, member);
      });
      reply.code(204);
    },
  });

  app.patch('/documents/:id', {
    config: { access: allow.admin('documents') },
    schema: {
      summary: 'Approve a proof and with it the member, or reject it with a reason',
      body: documentDecisionSchema,
      response: { 200: documentAnswer },
    },
    handler: (request) =>
      request.transaction(async (tx) => {
        const { subject, params, body } = request;
        await decideDocument(tx, await lockMember(tx, subject), params.id, body);
        return readDocument(tx, params.id);
      }),
  });
}
