import Toast from 'react-native-toast-message';

export type ToastTone = 'accent' | 'good' | 'bad';

export function showToast(message: string, tone: ToastTone = 'accent') {
  Toast.show({ type: tone, text1: message });
}
