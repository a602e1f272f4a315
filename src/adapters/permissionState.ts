import type { PermissionState } from '@/dependencies/permission';

/** Ignores `status`: Android can report `denied` before the first prompt. */
export function toPermissionState(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionState {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'denied' : 'blocked';
}
