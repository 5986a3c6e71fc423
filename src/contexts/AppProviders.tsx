import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useObservable } from '@/hooks/useObservable';
import type { Services } from '@/services/createServices';
import { AppearanceProvider } from './AppearanceContext';
import { ServicesContext } from './ServicesContext';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const { theme, language, units } = useObservable(services.settings);
  const { locale } = services.device;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <AppearanceProvider theme={theme} language={language ?? locale.language} units={units ?? locale.units}>
          {children}
        </AppearanceProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
