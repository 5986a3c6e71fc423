import { vi } from 'vitest';

export const router = {
  push: vi.fn(),
  navigate: vi.fn(),
  replace: vi.fn(),
  dismissTo: vi.fn(),
  back: vi.fn(),
  canGoBack: () => true,
};

export const route = { pathname: '/', params: {} };

export const useRouter = () => router;
export const usePathname = () => route.pathname;
export const useLocalSearchParams = () => route.params;
export const useIsFocused = () => true;
