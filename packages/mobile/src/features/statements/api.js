import { queryClient } from '../../lib/query-client';
import { useRead } from '../../lib/reads';
import { postMultipart } from '../../lib/upload';
import { useWrite } from '../../lib/writes';

// A statement is `{ associationId, file }`. The API keeps no file, so each call sends it again.

const entities = ['payment', 'membership'];

const pathOf = ({ associationId }) => `/associations/${associationId}/statements`;
const keyOf = (statement) => [pathOf(statement), { file: statement.file.uri }];

const sendFile = (statement, step, options) =>
  postMultipart(pathOf(statement) + step, { files: { file: statement.file }, ...options });

// The API knows a credit by its place in the list.
const withPlaces = ({ credits }) => ({ items: credits.map((credit, id) => ({ ...credit, id })) });

export const useCredits = (statement) =>
  useRead(pathOf(statement), {
    queryKey: keyOf(statement),
    queryFn: () => sendFile(statement, ''),
    select: withPlaces,
    entities: ['payment'],
    persist: false,
    gcTime: 0,
  });

const useStatementWrite = (statement, step, options) =>
  useWrite({
    async send(fields) {
      const answer = await sendFile(statement, step, { fields });
      queryClient.setQueryData(keyOf(statement), (shown) => shown && { credits: answer.credits });
      return answer;
    },
    entities,
    ...options,
  });

export const useSettleStatement = (statement, options) =>
  useStatementWrite(statement, '/settle', options);

export const useRecordCredit = (statement, options) =>
  useStatementWrite(statement, '/record', options);
