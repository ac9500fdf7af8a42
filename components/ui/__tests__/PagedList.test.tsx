import { unreachable } from '@lamppost/core';
import { FlashList } from '@shopify/flash-list';
import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { usePages } from '@/src/hooks/usePages';
import { PagedList } from '../PagedList';

// Nothing has a size here, so FlashList would always be at its end. FlatList takes the same props.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));
jest.useFakeTimers();

const ANSWER_MS = 100;

const after = (ms, deed) =>
  act(async () => {
    deed();
    await jest.advanceTimersByTimeAsync(ms);
  });
const settled = (deed) => after(10 * ANSWER_MS, deed);

const list = () => screen.UNSAFE_getByType(FlashList).props;
const spinner = () => screen.UNSAFE_getByType(RefreshControl).props;
const pull = () => spinner().onRefresh();
const reachEnd = () => list().onEndReached();
const returnToScreen = () => screen.UNSAFE_getByType(PagedList).props.query.freshen();
const returnToApp = () => [false, true].forEach((isInFront) => focusManager.setFocused(isInFront));

/** Each page holds one item, such as "old 0". */
async function showPages(count) {
  const server = { edition: 'old', isDown: false, asked: [] };
  async function fetchPage(cursor = '0') {
    server.asked.push(cursor);
    await new Promise((resolve) => setTimeout(resolve, ANSWER_MS));
    if (server.isDown) throw unreachable();
    return { items: [`${server.edition} ${cursor}`], nextCursor: String(Number(cursor) + 1) };
  }
  function List() {
    const query = usePages(['list'], fetchPage);
    return <PagedList query={query} keyOf={String} renderItem={() => null} empty={null} />;
  }

  const client = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  render(
    <QueryClientProvider client={client}>
      <List />
    </QueryClientProvider>,
  );
  for (let page = 0; page < count; page++) await settled(reachEnd);
  return Object.assign(server, { edition: 'new', asked: [] });
}

test('a pull spins until the first page has replaced the list, whatever was loading', async () => {
  const server = await showPages(4);
  await after(1, reachEnd);
  await after(1, pull);
  expect(spinner().refreshing).toBe(true);

  await settled(() => {});
  expect(spinner().refreshing).toBe(false);
  expect(list().data).toEqual(['new 0']);
  expect(server.asked).toEqual(['4', '0']);

  await settled(reachEnd);
  await settled(returnToApp);
  expect(list().data).toEqual(['new 0', 'new 1']);
});

test('a pull that fails loses no page, and does not end the list', async () => {
  const server = await showPages(2);
  server.isDown = true;
  await settled(pull);
  expect(list().data).toEqual(['old 0', 'old 1']);
  expect(screen.getByText('You’re offline. This may be out of date.')).toBeTruthy();

  server.isDown = false;
  await settled(reachEnd);
  expect(list().data).toEqual(['new 0', 'new 1', 'new 2']);
});

test('reaching the end does not cancel a refresh', async () => {
  await showPages(1);
  await after(1, returnToScreen);
  await settled(reachEnd);
  expect(list().data).toEqual(['new 0', 'new 1']);
});

describe.each([
  ['the screen', returnToScreen],
  ['the app', returnToApp],
])('coming back to %s', (_, comeBack) => {
  test.each([
    [3, ['0', '1', '2']],
    [4, []],
  ])('with %i pages loaded asks for %j', async (count, asked) => {
    const server = await showPages(count);
    await settled(comeBack);
    expect(server.asked).toEqual(asked);
  });
});
