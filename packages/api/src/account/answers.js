import { z } from 'zod';
import { visibleAssociationAnswer, waitingAnswer } from '../associations/answers.js';
import { userAnswer } from '../auth/answers.js';
import { documentAnswer } from '../documents/answers.js';
import { membershipAnswer } from '../members/answers.js';
import { passAnswer } from '../passes/answers.js';
import { homeTicketsAnswer } from '../tickets/answers.js';
import { EXPORT_SECTIONS } from './export.js';

const recent = (fields) =>
  z.strictObject({ id: z.guid(), ...fields, createdAt: z.iso.datetime() }).nullable();

export const ownMembershipAnswer = membershipAnswer.extend({
  association: visibleAssociationAnswer,
  home: z.strictObject({
    unread: z.int().describe("The user's unread notifications, in all associations"),
    documentStatus: documentAnswer.shape.status.nullable().describe('Of the latest proof'),
    plates: z.strictObject({ total: z.int(), recognised: z.int(), notRecognised: z.int() }),
    transferPending: z.boolean(),
    passes: z.strictObject({
      active: z.int(),
      scheduled: z.int(),
      open: z.array(passAnswer.pick({ status: true, startsAt: true, endsAt: true })),
    }),
    tickets: homeTicketsAnswer,
    announcement: recent({ title: z.string() }),
    moveRequest: recent({ plate: z.string() }).describe('One that the member has not answered'),
    inviteCode: z.string().nullable().describe('For admins'),
    waiting: waitingAnswer.nullable().describe('For admins'),
  }),
});

export const ownDataAnswer = z.strictObject({
  user: userAnswer,
  ...Object.fromEntries(EXPORT_SECTIONS.map((section) => [section, z.array(z.looseObject({}))])),
});
