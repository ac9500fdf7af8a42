import type { Basics } from '../basics';

export type ContactSync = object;

export const createContactSync: (basics: Basics) => ContactSync = () => ({});
