import { accountsApi, displayNameSchema, followingApi } from '@lamppost/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { act, follow, setSuspended, startTestServer, tapFollow } from './support';

const FOUND_BY = {
  'Zoë Büchel': [
    'zoe',
    'ZOË',
    'Zoe\u0308',
    'buch',
    'buechel',
    'buech',
    '  büchel   z ',
    '@zoe',
    'ｚｏｅ',
    'zoey',
  ],
  'Søren Großmann': ['soren', 'grossmann', 'GROẞ', 'grosmann', 'sroen', 'saren', 'gross soren'],
  'İpek Yılmaz': ['ipek', 'YILMAZ', 'yilm'],
  'Łukasz Đorđević': ['lukasz', 'dordevic'],
  'Nguyễn Thị Ánh': ['nguyen anh'],
  'Maximiliane Batliner-Hohenberg': [
    'hohen',
    'batliner-h',
    'batlinerhohenberg',
    'maxximil',
    'maxmil',
    'Maximilliane Batlinner',
  ],
  'Seán O’Brien': ["o'brien", 'obrien', 'brien'],
  'Алёна Коваль': ['алена', 'КОВ', 'каваль'],
  'Οδυσσέας Νίκου': ['ΟΔΥΣ', 'οδυσσεας', 'νικου'],
  田中太郎: ['田中', '太郎', '田中 太郎'],
  サクラ: ['さくら', 'ｻｸﾗ'],
  김민준: ['김', '민준', '김미', '김ㅁ'],
  '伟 王': ['王伟', '伟王'],
  'Jan van der Berg': ['vanderberg', 'jan vander berg'],
  'Annemarie DeLuca': ['anne-marie', 'de luca'],
  'عبد الله الحربي': ['عبدالله', 'حربي'],
  'שָׂרָה כהן': ['שרה', 'כהנ'],
  'أَحْمَد علي': ['احمد', 'على'],
  'प्रिया नायर': ['प्रि', 'नायर'],
  '100% Trail': ['%', '100%'],
  'under_dog \\o': ['_', '\\', 'dog'],
  'Kim 🏃‍♀️': ['🏃'],
};

let server, viewer;
beforeAll(async () => {
  server = await startTestServer();
  [viewer] = await Promise.all(
    ['Viewer', ...Object.keys(FOUND_BY)].map((name) => server.signUp(name)),
  );
});
afterAll(() => server.stop());

const search = (name, as = viewer) => as.call(followingApi.search, { query: { name } });
const namesFor = async (name, as = viewer) =>
  (await search(name, as)).items.map(({ displayName }) => displayName);

test.each(Object.entries(FOUND_BY))('finds %s', async (name, queries) => {
  for (const typed of queries) expect(await namesFor(typed), typed).toEqual([name]);
});

test.each([
  '',
  ' ',
  '...',
  'z%',
  'z_e',
  'zoe:*',
  'zoe | soren',
  "'",
  'oss',
  'zoe grossmann',
  'viewer',
])('finds nobody for “%s”', async (typed) => {
  expect(await namesFor(typed)).toEqual([]);
});

test('refuses what cannot be a name', async () => {
  await expect(search('zoe\0')).rejects.toMatchObject({ code: 'invalid' });
  await expect(search('z'.repeat(61))).rejects.toThrow('at most 60 characters');
});

test('any name can be saved, and finds its runner', async () => {
  const runner = await server.signUp('Anyone');
  const names = fc
    .oneof(
      ...['grapheme', 'grapheme-ascii', 'binary'].map((unit) => fc.string({ unit, maxLength: 12 })),
    )
    .map((text) => `Qq${text}`)
    .filter((name) => displayNameSchema.safeParse(name).success);
  await fc.assert(
    fc.asyncProperty(names, async (displayName) => {
      await runner.call(accountsApi.update, { body: { displayName } });
      expect((await search(displayName)).items[0].id).toBe(runner.id);
    }),
    { numRuns: 60, examples: [['ﷺ'.repeat(30)], ['㌖'.repeat(30)]] },
  );
});

test('leaves out the unlisted, undecided, absent and blocked', async () => {
  const [unlisted, , absent, blocker, blocked] = await Promise.all([
    server.signUp('Hidden Unlisted', { listed: false }),
    server.signUp('Hidden Undecided', { followPolicy: undefined }),
    ...['Absent', 'Blocker', 'Blocked', 'Not'].map((name) => server.signUp(`Hidden ${name}`)),
  ]);
  await Promise.all([
    follow(viewer, unlisted),
    setSuspended(server, absent, true),
    act(blocker, 'block', viewer),
    act(viewer, 'block', blocked),
  ]);
  expect(await namesFor('hidden')).toEqual(['Hidden Not']);
});

test('puts connected runners before any number of namesakes', async () => {
  await Promise.all(Array.from({ length: 22 }, () => server.signUp('Anna')));
  const [follower, followed] = await Promise.all(
    ['Anna Follower', 'Annabel Followed'].map((name) => server.signUp(name)),
  );
  await Promise.all([follow(follower, viewer), follow(viewer, followed)]);
  const { items, hasMore } = await search('anna');
  expect(items.slice(0, 2).map(({ id }) => id)).toEqual([followed.id, follower.id]);
  expect([new Set(items.map(({ id }) => id)).size, hasMore]).toEqual([20, true]);
});

test('a friend with a typo comes before a stranger as typed, and that one before other guesses', async () => {
  const [friend] = await Promise.all(
    ['Philip Friend', 'Philipp Stranger', 'Philip Guess'].map((name) => server.signUp(name)),
  );
  await follow(viewer, friend);
  expect(await namesFor('philipp')).toEqual(['Philip Friend', 'Philipp Stranger', 'Philip Guess']);
});

test('“Followed by” names and counts only listed runners whom the viewer follows', async () => {
  const [me, , known, jon, eva, stranger, absent, shy, ada] = await Promise.all([
    ...['Me', 'Tim Ospelt', 'Tim Ospelt', 'Jon', 'Eva', 'Al', 'Abe'].map((name) =>
      server.signUp(name),
    ),
    server.signUp('Aaron', { listed: false }),
    server.signUp('Ada', { followPolicy: 'approved' }),
  ]);
  await Promise.all([jon, eva, absent, shy, ada].map((runner) => tapFollow(me, runner)));
  await Promise.all([jon, eva, stranger, absent, shy, ada].map((runner) => follow(runner, known)));
  await setSuspended(server, absent, true);
  expect((await search('tim ospelt', me)).items).toMatchObject([
    { id: known.id, followedBy: { name: 'Eva', others: 1 } },
    { followedBy: null },
  ]);
});
