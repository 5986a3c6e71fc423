import type { IconName } from '@/components/ui';
import type { Requirement } from '@/recording/readiness/types';
import type { RecordingMode } from '@/types/sensing';

export const MODE_ICONS: Record<RecordingMode, IconName> = {
  auto: 'flash-outline',
  manual: 'hand-left-outline',
  carconnect: 'bluetooth-outline',
};

export const REQUIREMENT_ICONS: Record<Requirement, IconName> = {
  locationServices: 'compass-outline',
  whileUsing: 'location-outline',
  precise: 'locate-outline',
  motion: 'walk-outline',
  motionSensor: 'walk-outline',
  always: 'navigate-outline',
  battery: 'battery-half-outline',
  notifications: 'notifications-outline',
};
