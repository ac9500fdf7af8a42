import type { ContactsDevice } from '../contacts';

export const contacts: ContactsDevice = {};
