import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { render, renderHook, screen } from '@testing-library/react-native';
import { PagedList, Text } from '../src/components/ui';
import { queryClient, refreshEntities } from '../src/lib/query-client';
import { usePagedRead, useRead } from '../src/lib/reads';
import { useAged } from '../src/lib/use-aged';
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

test('an answer that neither time nor the API has changed stays the same object', async () => {
  const requests = answerRequests({ 'GET /homes': () => ({ items: [{ status: 'active' }] }) });
  const copy = (home) => ({ ...home });
  const { result } = await show(() => useAged(useRead('/homes'), copy).data);
  const before = result.current;

  refreshEntities(['all']);
  await settle();
  expect(requests).toHaveLength(2);
  expect(result.current).toBe(before);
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

describe('a list with sixty pages loaded', () => {
  let status, requests, list;

  async function scrollToRow(index) {
    act(() => list.current.onRowsInView({ viewableItems: [{ index }] }));
    await settle();
  }

  const cursorsAsked = () => requests.splice(0).map(({ params }) => params.cursor);
  const statusesAround = (row) => list.current.data.items.slice(row - 1, row + 2);

  beforeEach(async () => {
    status = 'active';
    requests = answerRequests({
      'GET /members': ({ params }) => ({ items: [status], next: params.cursor + 1 }),
    });
    const options = { params: { limit: 1 }, entities: ['membership'] };
    list = (await show(() => usePagedRead('/members', options))).result;
    for (let row = 1; row < 60; row += 1) {
      list.current.fetchNextPage();
      await scrollToRow(row);
    }
    expect(cursorsAsked()).toHaveLength(60);

    await scrollToRow(40);
    status = 'expired';
    refreshEntities(['membership']);
    await settle();
  });

  test('refetches only the pages near the view after a change', () => {
    expect(cursorsAsked()).toEqual([39, 40, 41]);
    expect(statusesAround(40)).toEqual(['expired', 'expired', 'expired']);
    expect(list.current.data.items).toHaveLength(42);
  });

  test('catches up on the earlier pages as it is scrolled back', async () => {
    cursorsAsked();
    await scrollToRow(20);
    expect(cursorsAsked()).toEqual([19, 20, 21]);
    expect(statusesAround(20)).toEqual(['expired', 'expired', 'expired']);
  });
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

test('a list never draws its old rows in the way of its new ones', async () => {
  const listOf = (kind) => (
    <PagedList
      query={{ data: { items: [{ id: kind, [kind]: { name: kind } }] } }}
      renderRow={(item) => <Text>{item[kind].name}</Text>}
    />
  );
  render(listOf('plate'));
  screen.rerender(listOf('pass'));
  await settle();
  expect(screen.getByText('pass')).toBeOnTheScreen();
});
