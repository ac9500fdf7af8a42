/** The account's saved runs that the server does not have yet, oldest first. */
export function usePendingRuns(): { id: string }[] {
  return [];
}
