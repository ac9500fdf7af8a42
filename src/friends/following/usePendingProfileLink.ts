export const usePendingProfileLink: () => void = () => undefined;
