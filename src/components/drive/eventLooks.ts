import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';
import type { DriveEventType } from '@/types/trip';

export const EVENT_LOOKS = {
  harshBrake: { icon: 'hand-left', tone: 'bad' },
  harshAccel: { icon: 'flash', tone: 'warning' },
  speeding: { icon: 'speedometer', tone: 'warning' },
} as const satisfies Record<DriveEventType, { icon: IconName; tone: Tone }>;

export const EVENT_KINDS = Object.keys(EVENT_LOOKS) as DriveEventType[];

/** With a true minus sign, which screen readers speak. */
export const signed = (points: number) => (points < 0 ? `−${-points}` : points > 0 ? `+${points}` : '0');
