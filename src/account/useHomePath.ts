import { useSessionState } from '@/src/store/accountStore';

/** The first screen that the account's standing allows. The router ignores a move to any other. */
export function useHomePath(): string {
  const standing = useSessionState().account?.standing ?? 'sign-in';
  return standing === 'active' ? '/' : `/${standing}`;
}
