import { cardsApi, unreachable } from '@lamppost/core';
import { makeVideoCard } from '../videoCard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function order(poll) {
  const attempt = new AbortController();
  const api = {
    upload: async () => ({ state: 'rendering', progress: 0 }),
    call: jest.fn(
      async (route) => route === cardsApi.detail && { id: 'c', kind: 'video', ...poll(attempt) },
    ),
    download: async (_route, name) => `file:///${name}`,
  };
  const fractions = [];
  const onProgress = ({ fraction }) => fractions.push(fraction);
  const outcome = makeVideoCard(api, { id: 'c', signal: attempt.signal, onProgress }).catch(
    ({ code }) => code,
  );
  await jest.runAllTimersAsync();
  return {
    outcome: await outcome,
    fractions,
    removed: api.call.mock.lastCall[0] === cardsApi.remove,
  };
}

test('the server’s progress is passed on until the MP4 is on the phone', async () => {
  const answers = [{ state: 'rendering', progress: 0.6 }, { state: 'ready' }];
  expect(await order(() => answers.shift())).toEqual({
    outcome: 'file:///run-card-c.mp4',
    fractions: [0, 0.6],
    removed: false,
  });
});

test('a failed rendering is a refusal', async () => {
  expect((await order(() => ({ state: 'failed' }))).outcome).toBe('unsupported');
});

test.each([true, false])('only canceling removes the card (canceled: %s)', async (isCanceled) => {
  const { removed } = await order((attempt) => {
    if (isCanceled) attempt.abort();
    throw unreachable();
  });
  expect(removed).toBe(isCanceled);
});
