import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { AppProviders } from '@/contexts/AppProviders';
import { getServices } from '@/services/appServices';
import type { Services } from '@/services/createServices';
import { fontAssets } from '@/theme/fonts';
import { StartFailure } from './StartFailure';

type Outcome = { services: Services } | { error: unknown };

/** Holds the splash screen until the fonts and services are ready. */
export function StartUp({ children }: { children: ReactNode }) {
  const [hasFonts, fontError] = useFonts(fontAssets);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const isSettled = outcome !== null && (hasFonts || fontError !== null);

  useEffect(() => {
    if (outcome) return;
    getServices().then(
      (services) => setOutcome({ services }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [outcome]);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if ('error' in outcome) return <StartFailure error={outcome.error} retry={() => setOutcome(null)} />;
  return <AppProviders services={outcome.services}>{children}</AppProviders>;
}
