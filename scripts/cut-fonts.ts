// Cuts Noto Sans down to Latin in assets/fonts: node --import tsx scripts/cut-fonts.ts
// The system's font draws any other script.
import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const WEIGHTS = ['400Regular', '500Medium', '600SemiBold', '700Bold'];
// Latin letters; punctuation; currency signs; the minus sign.
const RANGES = [
  [0x20, 0x17f],
  [0x2000, 0x206f],
  [0x20a0, 0x20bf],
  [0x2212, 0x2212],
] as const;

const characters = RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
).join('');

async function cut(weight: string) {
  const file = `NotoSans_${weight}.ttf`;
  const whole = await readFile(`node_modules/@expo-google-fonts/noto-sans/${weight}/${file}`);
  await writeFile(`assets/fonts/${file}`, await subsetFont(whole, characters, { targetFormat: 'sfnt' }));
}

void Promise.all(WEIGHTS.map(cut));
