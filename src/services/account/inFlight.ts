export interface InFlight {
  track: <Result>(work: Promise<Result>) => Promise<Result>;
  /** Waits for the work that is under way now, however it ends. */
  landed: () => Promise<unknown>;
}

export function createInFlight(): InFlight {
  const underWay = new Set<Promise<unknown>>();
  return {
    track(work) {
      underWay.add(work);
      return work.finally(() => underWay.delete(work));
    },
    landed: () => Promise.allSettled([...underWay]),
  };
}
