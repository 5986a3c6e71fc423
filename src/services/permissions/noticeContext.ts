import { dictionaries } from '@/i18n';
import type { Device } from '../device.types';
import type { Recorder } from '../recorder/types';
import type { SettingsStore } from '../settings/settings';
import type { ReadinessService } from './openReadiness';

export interface NoticeContext {
  device: Pick<Device, 'clock' | 'isForeground' | 'keyValue' | 'locale' | 'notifier'>;
  settings: SettingsStore;
  readiness: ReadinessService;
  recorder: Pick<Recorder, 'command' | 'onNews'>;
}

export const noticeWords = ({ device, settings }: NoticeContext) =>
  dictionaries[settings.get().language ?? device.locale.language].recording;

/** Notices are a courtesy: when one fails, the app still starts and records. */
export const reportNoticeFailure = (error: unknown) => console.warn('A recording notice failed', error);
