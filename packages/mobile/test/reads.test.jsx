import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { queryClient, refreshEntities } from '../src/lib/query-client';
import { usePagedRead, useRead } from '../src/lib/reads';
import { act, answerRequests, settle } from './support/app';

jest.useFakeTimers();

async function show(hook) {
  const shown = renderHook(hook, {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  await settle();
  return shown;
}

test('a burst of changes refetches what shows them, once', async () => {
  const requests = answerRequests({ 'GET /plates': {}, 'GET /passes': {} });
  await show(() => useRead('/plates', { entities: ['plate', 'gate'] }));
  await show(() => useRead('/passes', { entities: ['pass'] }));

  ['plate', 'gate', 'plate'].forEach((entity) => refreshEntities([entity]));
  await settle();
  expect(requests.slice(2).map(({ route }) => route)).toEqual(['GET /plates']);
});

test('an answer from before a change does not have the last word', async () => {
  const answers = [new Promise((resolve) => setTimeout(resolve, 500, 'checking')), 'recognised'];
  answerRequests({ 'GET /plate': () => answers.shift() });
  const { result } = await show(() => useRead('/plate', { entities: ['plate'] }).data);

  refreshEntities(['plate']);
  await settle(1000);
  expect(result.current).toBe('recognised');
});

test('a list that was scrolled far is short again at the next visit', async () => {
  const requests = answerRequests({ 'GET /members': { items: [{}], next: 'more' } });
  const first = await show(() => usePagedRead('/members'));
  for (let page = 1; page < 10; page += 1) {
    first.result.current.fetchNextPage();
    await settle();
  }
  expect(requests.splice(0)).toHaveLength(10);
  first.unmount();

  await show(() => usePagedRead('/members'));
  expect(requests).toHaveLength(4);
});

test("offline, a filter that was never loaded does not show another's rows", async () => {
  answerRequests({ 'GET /members': { items: [{}], next: null } });
  const list = await show((filter) => usePagedRead('/members', { params: { filter } }).data);
  expect(list.result.current.items).toHaveLength(1);

  act(() => onlineManager.setOnline(false));
  list.rerender('expired');
  await settle();
  expect(list.result.current).toBeUndefined();
});
