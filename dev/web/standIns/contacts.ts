import type { ContactsDevice } from '@/src/devices/contacts';

export const contactControls = {};

export const contacts: ContactsDevice = {};
