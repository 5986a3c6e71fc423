import type { ReactNode } from 'react';
import { AppearanceProvider } from '@/contexts/AppearanceContext';
import { getDevice } from '@/services/device';
import { Stage } from '@/simulator/panel/Stage';

/** The simulated phone belongs to the system, so it follows the browser's theme and language and not the app's. */
export function PreviewFrame({ children }: { children: ReactNode }) {
  return (
    <AppearanceProvider theme="system" {...getDevice().locale}>
      <Stage>{children}</Stage>
    </AppearanceProvider>
  );
}
