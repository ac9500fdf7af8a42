import { readdir } from 'node:fs/promises';
import { cardsApi } from '@lamppost/core';
import { storeCardPicture } from '@lamppost/dev/testing/cards';
import { saveRun } from '@lamppost/dev/testing/tracks';

/** A runner with a run, and what they can do with its cards. */
export async function cardMaker(server) {
  const runner = await server.signUp('Mia');
  const run = await saveRun(server, runner, { from: { lat: 0, lon: 0 }, distanceM: 600 });
  const folder = `${server.ctx.files.root}/${runner.id}`;
  return {
    ...runner,
    run,
    store: (options) => storeCardPicture(runner, run, options),
    async sendVideo(body, png) {
      const query = await storeCardPicture(runner, run, { kind: 'overlay', png });
      return runner.call(cardsApi.renderVideo, { query, body });
    },
    read: ({ id }) => runner.call(cardsApi.detail, { params: { id } }),
    download: ({ id }) => runner.send(cardsApi.file, { params: { id } }),
    list: async () => (await runner.call(cardsApi.ofRun, { params: { id: run.id } })).cards,
    async files() {
      const all = await readdir(folder, { recursive: true, withFileTypes: true }).catch(() => []);
      return all.filter((entry) => entry.isFile()).map(({ name }) => name);
    },
  };
}
