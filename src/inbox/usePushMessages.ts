export const usePushMessages: () => void = () => undefined;
