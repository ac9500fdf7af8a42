export type ContactsDevice = object;
