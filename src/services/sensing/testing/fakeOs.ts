import type { PhonePlatform } from '@/types/permissions';
import type { SensingLevel } from '@/types/sensing';
import type { JournalEntry } from '../../../../modules/drive-sensing/types';

export const START = Date.UTC(2027, 0, 6, 8);

const freshOs = (platform: PhonePlatform) => ({
  platform,
  now: START,
  isOnScreen: true,
  location: 'always' as 'undetermined' | 'denied' | 'whileUsing' | 'always',
  isPrecise: true,
  servicesOn: true,
  /** Whether the driver says yes to a prompt. */
  agrees: true,
  prompts: [] as string[],
  wasAlwaysRefused: false,
  settingsPage: null as string | null,
  apiLevel: 36,
  channels: [] as string[],
  notices: new Map<string, object>(),
  lastTapped: null as string | null,
  /** expo-location's task. It stays registered when the process dies. */
  fixTask: null as Record<string, unknown> | null,
  fixTaskStarts: 0,
  lease: null as { level: SensingLevel; endsAt: number } | null,
  isArmed: false,
  parkedAt: null as [number, number] | null,
  journal: [] as JournalEntry[],
  lastJournalId: 0,
  onJournal: () => {},
  car: null as { address: string; name: string } | null,
});

/** The state of the phone behind the fakes of expo-location and of our native module. */
export const os = freshOs('ios');

export function resetOs(platform: PhonePlatform, changes: Partial<typeof os> = {}) {
  Object.assign(os, freshOs(platform), changes);
}

export function appendToJournal(event: object | string) {
  const json = typeof event === 'string' ? event : JSON.stringify({ t: os.now, ...event });
  os.journal.push({ id: ++os.lastJournalId, json });
}
