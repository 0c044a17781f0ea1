import type { PermissionResponse, PermissionStatus } from 'expo';

type Access = 'granted' | 'denied' | 'notAsked';

const ACCESS: Record<`${PermissionStatus}`, Access> = {
  granted: 'granted',
  denied: 'denied',
  undetermined: 'notAsked',
};

export const accessOf = ({ status }: PermissionResponse): Access => ACCESS[status];
