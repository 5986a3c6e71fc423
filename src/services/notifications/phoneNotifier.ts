import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NoticeKind, Notifier } from './types';

const CHANNEL_ID = 'notices';

// A notice's kind is its identifier, which is what makes it replace the last one.
const isNoticeKind = (identifier: string): identifier is NoticeKind =>
  identifier === 'permissionLost' || identifier === 'tapToStart';

// Ours are all local. On Android, any app can open ours with extras that Expo reports as a tap on a push.
const isPush = ({ trigger }: Notifications.NotificationRequest) =>
  trigger && 'type' in trigger && trigger.type === 'push';

export async function ensureNoticeChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name: 'Driving Tracker', importance });
}

export const phoneNotifier: Notifier = {
  async show(kind, text) {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await ensureNoticeChannel();
    const trigger = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
    await Notifications.scheduleNotificationAsync({ identifier: kind, content: text, trigger });
  },
  dismiss: (kind) => Notifications.dismissNotificationAsync(kind),
  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null) {
      const request = response?.notification.request;
      if (!request || isPush(request) || !isNoticeKind(request.identifier)) return;
      // Otherwise the next listener would hear the same tap again.
      Notifications.clearLastNotificationResponse();
      listener(request.identifier);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
