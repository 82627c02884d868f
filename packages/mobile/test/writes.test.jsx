import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { api } from '../src/lib/api';
import { queryClient } from '../src/lib/query-client';
import { beginSession, currentSession } from '../src/lib/session';
import { useWrite } from '../src/lib/writes';
import { act, answerRequests, refusal, settle, USER } from './support/app';

jest.useFakeTimers();

function plateWrite(...answers) {
  const requests = answerRequests({ 'POST /plates': () => answers.shift() });
  const { result } = renderHook(
    () => useWrite({ send: (number, id) => api.post('/plates', { id, number }) }),
    { wrapper: (props) => <QueryClientProvider client={queryClient} {...props} /> },
  );
  return {
    run(...numbers) {
      numbers.forEach((number) => result.current.run(number));
      return settle();
    },
    sentIds: () => requests.map(({ body }) => body.id),
  };
}

test('a create keeps its id until it succeeds or its input changes', async () => {
  const down = refusal(503, 'unavailable');
  const write = plateWrite(down, down, {}, {});
  for (const number of ['B11AAA', 'B22BBB', 'B22BBB', 'B22BBB']) await write.run(number);

  const [first, changed, retried, afterSuccess] = write.sentIds();
  expect(retried).toBe(changed);
  expect(new Set([first, changed, afterSuccess]).size).toBe(3);
});

test('a double tap sends once', async () => {
  const write = plateWrite({}, {});
  await write.run('B11AAA', 'B11AAA');
  expect(write.sentIds()).toHaveLength(1);
});

test('what fails offline is not sent behind the user’s back later', async () => {
  const write = plateWrite({});
  onlineManager.setOnline(false);
  await write.run('B11AAA');
  await act(async () => onlineManager.setOnline(true));
  expect(write.sentIds()).toEqual([]);
});

test('a late 401 for an earlier session leaves the next one signed in', async () => {
  await beginSession({ token: 'earlier', user: USER });
  answerRequests({
    async 'GET /me'() {
      await beginSession({ token: 'later', user: USER });
      return refusal(401, 'signed_out');
    },
  });
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'signed_out' });
  expect(currentSession().token).toBe('later');
});
