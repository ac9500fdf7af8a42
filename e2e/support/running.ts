import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** A labeled figure on the screen, found by its whole reading: `Distance: 3.40 km`. */
export const figure = (phone: Phone, reading: string | RegExp) => phone.role('group', reading);

/** From the Map. */
export async function startRun(phone: Phone) {
  await phone.tap('Start run');
  await expect(phone.button('Pause')).toBeVisible();
}

/** Goes due north in no real time, and moves the shared clock on. The default pace is 5:30. */
export function run(phone: Phone, distanceM: number, paceSPerKm?: number) {
  return phone.page.evaluate((leg) => preview.gps.dash(...leg), [distanceM, paceSPerKm]);
}

export async function finishRun(phone: Phone) {
  await phone.button('Hold to finish').hover();
  await phone.page.mouse.down();
  await expect(phone.button('Save run')).toBeVisible();
  await phone.page.mouse.up();
}

/** From the summary. Without a visibility, the last one stands. */
export async function saveFinishedRun(
  phone: Phone,
  visibility?: 'Public' | 'Followers' | 'Private',
) {
  if (visibility) await phone.role('radio', new RegExp(`^${visibility}`)).click();
  await phone.tap('Save run');
  await expect(phone.button('Save run')).toBeHidden();
}
