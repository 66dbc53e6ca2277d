import { useSyncExternalStore } from 'react';
import type { PermissionName } from '../services/Services';
import { useServices } from './useServices';

export function usePermission(name: PermissionName) {
  const { permissions } = useServices();
  return useSyncExternalStore(permissions.subscribe, () => permissions.getStatus(name));
}
