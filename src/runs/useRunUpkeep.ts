export const useRunUpkeep: () => void = () => undefined;
