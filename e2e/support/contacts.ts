import { demoNumber } from '../../dev/demo/addressBook';
import { addIdentifier } from '../../dev/testing/contacts';
import type { Phone } from './phone';
import { expect } from './test';

/** Signs up one of the runners whom the preview's address book holds. */
export async function signUpContact(server, name, profile?) {
  const runner = await server.signUp(name, profile);
  await addIdentifier(server, runner, demoNumber(name));
  return runner;
}

export async function connectContacts(
  phone: Phone,
  answer = 'granted',
  opener = 'Connect contacts',
) {
  await phone.page.evaluate(
    (given) => preview.contacts.consent.setState({ answer: given }),
    answer,
  );
  await phone.tap(opener);
  await expect(phone.text('See who you already know')).toBeVisible();
  await phone.tap('Continue');
}

export async function typeCode(phone: Phone, server, address: string) {
  await expect(phone.role('textbox', '6-digit code')).toBeVisible();
  await phone.type('6-digit code', server.inbox.lastTo(address).code);
  await phone.tap('Verify');
}

export function growBook({ page }: Phone, size: number) {
  return page.evaluate(
    (to) => preview.contacts.setBook(preview.contacts.book.getState().saved, to),
    size,
  );
}

export async function reachPrivacyStep(phone: Phone) {
  await phone.page.evaluate(() => preview.signInAs('nora@example.com'));
  await phone.type('Your name', 'Nora Frick');
  await phone.tap('Continue');
  await expect(phone.text('Runs need your location')).toBeVisible();
  await phone.tap('Continue');
  await expect(phone.button('Answer both to continue')).toBeDisabled();
}
