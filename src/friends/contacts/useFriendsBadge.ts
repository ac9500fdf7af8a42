export const useFriendsBadge = (): number => 0;
