import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { systemClock } from '@/services/clock';
import type { Observable } from '@/utils/observable';
import { createSimulatedPhone } from '../createSimulatedPhone';
import { SAMPLE_ORIGIN } from '../drives';
import { afterProcessEnds, freshInstall, systemSettingsSchema } from '../phone/systemSettings';
import { TICK_MS } from '../phone/timeline';
import { openBrowserDatabase } from './browserDatabase';
import { createPlayer } from './player';

const positionSchema = z.object({ lat: z.number(), lon: z.number() });

function recall<T>(name: string, schema: z.ZodType<T>): T | undefined {
  return schema.safeParse(JSON.parse(localStorage.getItem(`simulator.${name}`) ?? 'null')).data;
}

function remember(name: string, value: Observable<unknown>) {
  value.subscribe(() => localStorage.setItem(`simulator.${name}`, JSON.stringify(value.get())));
}

/** Reloading the page ends the app's process, and leaves the phone as it was. */
function createPreview() {
  const phone = createSimulatedPhone({
    clock: systemClock,
    system: afterProcessEnds(recall('system', systemSettingsSchema) ?? freshInstall('ios')),
    position: recall('position', positionSchema) ?? SAMPLE_ORIGIN,
    locale: {
      language: navigator.language.startsWith('ja') ? 'ja' : 'en',
      units: 'km',
    },
    keyValue: AsyncStorage,
    secrets: AsyncStorage,
    openDatabase: openBrowserDatabase,
    apiUrl: location.origin,
    fetch: (input, init) => fetch(input, init),
  });
  phone.isOnline.set(recall('isOnline', z.boolean()) ?? true);
  remember('system', phone.system);
  remember('position', phone.position);
  remember('isOnline', phone.isOnline);
  setInterval(() => void phone.tick(), TICK_MS);
  return { phone, player: createPlayer(phone) };
}

type Preview = ReturnType<typeof createPreview>;

let preview: Preview | undefined;

export const getPreview = (): Preview => (preview ??= createPreview());
