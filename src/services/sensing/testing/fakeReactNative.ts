import { os } from './fakeOs';

export const Platform = {
  get OS() {
    return os.platform;
  },
  get Version() {
    return os.apiLevel;
  },
};

export const AppState = {
  get currentState() {
    return os.isOnScreen ? 'active' : 'background';
  },
};

export const Linking = {
  openSettings: async () => void (os.settingsPage = 'app'),
  async sendIntent(action: string) {
    if (os.platform === 'ios') throw new Error('Unsupported');
    os.settingsPage = action;
  },
};

export const PermissionsAndroid = {
  // A permission that this Android has never heard of is refused.
  request: async () => (os.agrees && os.apiLevel >= 31 ? 'granted' : 'denied'),
};
