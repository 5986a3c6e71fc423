import type { PermissionKind, PermissionSnapshot, SettingsPage } from '@/types/permissions';

export interface PermissionGateway {
  read: () => Promise<PermissionSnapshot>;
  /** Shows the system's prompt, if the system still will. Call it only while on screen. */
  request: (kind: PermissionKind) => Promise<void>;
  openSettings: (page: SettingsPage) => Promise<void>;
}
