import type { Observable } from '@/utils/observable';
import type { Clock } from './clock';
import type { CarLink } from './controls/types';
import type { SqlConnection } from './database/types';
import type { Notifier } from './notifications/types';
import type { PermissionGateway } from './permissions/types';
import type { Sensing } from './sensing/types';
import type { KeyValueStore, SecretStore } from './storage/types';

/** All that the app needs from a phone. The real one and the simulated one both provide it. */
export interface Device {
  clock: Clock;
  newId: () => string;
  locale: { language: 'en' | 'ja'; units: 'km' | 'mi' };
  keyValue: KeyValueStore;
  secrets: SecretStore;
  /** Rejects with a `DatabaseInUseError` when another browser tab holds it. */
  openDatabase: () => Promise<SqlConnection>;
  sensing: Sensing;
  permissions: PermissionGateway;
  notifier: Notifier;
  carLink: CarLink;
  isOnline: Observable<boolean>;
  isForeground: Observable<boolean>;
  /** With no trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
}

export class DatabaseInUseError extends Error {}
