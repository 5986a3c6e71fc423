import { createEmitter } from '@/utils/observable';
import { os } from '../../sensing/testing/fakeOs';

const localTrigger = () => (os.platform === 'android' ? { type: 'channel' } : null);
const responseTo = (identifier: string, trigger = localTrigger()) => ({
  notification: { request: { identifier, trigger } },
});
const taps = createEmitter<ReturnType<typeof responseTo>>();

export const AndroidImportance = { HIGH: 6 };
export const setNotificationChannelAsync = async (id: string) => void os.channels.push(id);

export async function getPermissionsAsync() {
  const status = !os.prompts.includes('notifications') ? 'undetermined' : os.agrees ? 'granted' : 'denied';
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export async function requestPermissionsAsync() {
  if (os.platform === 'ios' || os.channels.length > 0) os.prompts.push('notifications');
}

export async function scheduleNotificationAsync({ identifier, content }: { identifier: string; content: object }) {
  if (!(await getPermissionsAsync()).granted) throw new Error('Notifications are not allowed.');
  os.notices.set(identifier, content);
}

export const dismissNotificationAsync = async (identifier: string) => void os.notices.delete(identifier);
export const getLastNotificationResponse = () => (os.lastTapped === null ? null : responseTo(os.lastTapped));
export const clearLastNotificationResponse = () => void (os.lastTapped = null);
export const addNotificationResponseReceivedListener: (...args: Parameters<typeof taps.subscribe>) => object = (
  listener,
) => ({ remove: taps.subscribe(listener) });

export function tapNotice(identifier: string) {
  os.lastTapped = identifier;
  taps.emit(responseTo(identifier));
}

/** What Expo reports when another app opens ours with a `google.message_id` extra. */
export const openWithPushExtras = (messageId: string) => taps.emit(responseTo(messageId, { type: 'push' }));
