/** `denied` can be asked again. `blocked` changes only in the system settings. */
export type Permission = 'undetermined' | 'granted' | 'denied' | 'blocked';
