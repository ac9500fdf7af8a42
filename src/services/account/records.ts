import type { KeyValueStorage } from '@/src/devices/storage';

export interface Records<Value> {
  names: () => Promise<string[]>;
  read: (name: string) => Promise<Value | undefined>;
  write: (name: string, value: Value) => Promise<void>;
  remove: (name: string) => Promise<void>;
}

/** JSON values under keys that share a prefix. */
export function recordsUnder<Value>(keyValue: KeyValueStorage, prefix: string): Records<Value> {
  return {
    names: async () =>
      (await keyValue.getAllKeys()).flatMap((key) =>
        key.startsWith(prefix) ? key.slice(prefix.length) : [],
      ),
    async read(name) {
      const text = await keyValue.getItem(prefix + name);
      return text === null ? undefined : (JSON.parse(text) as Value);
    },
    write: (name, value) => keyValue.setItem(prefix + name, JSON.stringify(value)),
    remove: (name) => keyValue.removeItem(prefix + name),
  };
}
