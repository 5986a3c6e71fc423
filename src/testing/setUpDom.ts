import '@testing-library/jest-dom/vitest';
import '../../node_modules/expo-modules-core/src/polyfill/index.web';
import { cleanup } from '@testing-library/react';
import { afterEach, vi } from 'vitest';

const ignore = () => {};

window.matchMedia = () => ({
  matches: false,
  addListener: ignore,
  removeListener: ignore,
  addEventListener: ignore,
  removeEventListener: ignore,
});

window.ResizeObserver = class {
  observe = ignore;
  unobserve = ignore;
  disconnect = ignore;
};

// jsdom has the rule, but not the global that expo-font tests it against.
window.CSSFontFaceRule = class {};

afterEach(() => {
  cleanup();
  vi.clearAllMocks();
});
