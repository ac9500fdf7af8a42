import { createStore, type StoreApi } from 'zustand/vanilla';

/** State of the pretend phone and the world around it, which outlasts a reload of the app. */
export function phoneState<State>(name: string, initial: State): StoreApi<State> {
  const key = `preview.${name}`;
  const stored = localStorage.getItem(key);
  const store = createStore<State>(() =>
    stored === null ? initial : (JSON.parse(stored) as State),
  );
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
  return store;
}
