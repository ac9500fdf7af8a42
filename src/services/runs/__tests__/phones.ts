import { movedBy } from '@lamppost/core';
import { createNodePhone } from '@/dev/testing/nodePhone';
import { travel } from '@/dev/waypoints';

export const START = 1_800_000_000_000;
export const HOME = { lat: 47.14, lon: 9.52 };
export const signInOf = (id) => ({ token: `token of ${id}`, account: { id, autoPause: true } });

/** Due north of home at 5:00 a kilometer, from one mark in meters to another. */
export const stretch = (fromM, toM, startAt) =>
  travel([movedBy(HOME, 0, fromM), movedBy(HOME, 0, toM)], 300, startAt);

/** Lets all that needs no timer come to its end. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

/** Mia's phone, with the app open. `relaunch` kills it and opens it again. */
export async function phoneOfMia() {
  const phone = await createNodePhone('https://lamppost.example', START);
  jest.useFakeTimers();
  let app = await phone.launch();
  await app.session.begin(signInOf('mia'));

  async function relaunch(whileDead = () => undefined) {
    app.kill();
    await whileDead();
    app = await phone.launch();
    await settle();
    return app;
  }
  return { phone, app, relaunch };
}

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.restoreAllMocks();
});
