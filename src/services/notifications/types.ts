import type { Unsubscribe } from '@/utils/observable';

export type NoticeKind = 'permissionLost' | 'tapToStart';

/** Local notifications. A notice replaces the last one of its kind. */
export interface Notifier {
  show: (kind: NoticeKind, text: { title: string; body: string }) => Promise<void>;
  dismiss: (kind: NoticeKind) => Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap: (listener: (kind: NoticeKind) => void) => Unsubscribe;
}
