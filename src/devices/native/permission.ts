import { PermissionStatus, type PermissionResponse } from 'expo';
import type { Permission } from '../permission';

export function toPermission({ status, granted, canAskAgain }: PermissionResponse): Permission {
  if (granted) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
