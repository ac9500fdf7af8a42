import type { StoreApi } from 'zustand/vanilla';

/** State that others read and subscribe to. In React, `useStore` does both. */
export type Observable<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export type Unsubscribe = () => void;
