import { z } from 'zod';
import { visibleAssociationAnswer, waitingAnswer } from '../associations/answers.js';
import { documentAnswer } from '../documents/answers.js';
import { membershipAnswer } from '../members/answers.js';

export const ownMembershipAnswer = membershipAnswer.extend({
  association: visibleAssociationAnswer,
  home: z.strictObject({
    unread: z.int().describe("The user's unread notifications, in all associations"),
    documentStatus: documentAnswer.shape.status.nullable().describe('Of the latest proof'),
    plates: z.strictObject({ total: z.int(), recognised: z.int(), notRecognised: z.int() }),
    waiting: waitingAnswer.nullable().describe('For admins'),
  }),
});
