export const useContactChecks: () => void = () => undefined;
