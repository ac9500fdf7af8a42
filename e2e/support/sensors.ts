import { expect } from '@playwright/test';
import { STRAP } from '../../dev/sensors/strap';
import type { Phone } from './phone';

const control = (name: string) => (phone: Phone, value: string) =>
  phone.page.evaluate(([setter, to]) => preview.sensors[setter](to), [name, value]);

export const setStrap = control('setStrap');
export const setBluetooth = control('setBluetooth');
export const setMotion = control('setMotion');

/** From the list of nearby sensors. */
export async function pairStrap(phone: Phone) {
  await phone.tap(`Pair ${STRAP.name}`);
  await expect(phone.text(/^Connected$/)).toBeVisible();
}
