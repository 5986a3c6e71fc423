import { carArtIdSchema, mapStyleSchema, recordingModeSchema, unitsSchema } from '@driving-tracker/contract';
import { z } from 'zod';
import { openStoredValue, type StoredValue } from '../storage/storedValue';
import type { KeyValueStore } from '../storage/types';

// Each field falls back alone, so one unreadable choice does not reset the others.
const settingsSchema = z.object({
  mode: recordingModeSchema.catch('auto'),
  /** Null follows the phone's region. */
  units: unitsSchema.nullable().catch(null),
  mapStyle: mapStyleSchema.catch('standard'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  /** Null follows the phone's language. */
  language: z.enum(['en', 'ja']).nullable().catch(null),
  carArtId: carArtIdSchema.nullable().catch(null),
  /** Null until the driver has been asked, and off until they agree. */
  statusSharing: z.boolean().nullable().catch(null),
  /** Nothing is sensed, and no screen but onboarding shows, until this is set. */
  isOnboarded: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsStore extends StoredValue<Settings> {
  change: (changes: Partial<Settings>) => Promise<void>;
}

export async function openSettings(keyValue: KeyValueStore): Promise<SettingsStore> {
  const stored = await openStoredValue(keyValue, 'settings', settingsSchema, settingsSchema.parse({}));
  return { ...stored, change: (changes) => stored.update((current) => ({ ...current, ...changes })) };
}
