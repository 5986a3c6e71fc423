// Draws the app's icons from assets/mark.svg: node --import tsx scripts/draw-icons.ts
import sharp from 'sharp';
import { palettes } from '@/theme';

const mark = (side: number) => sharp('assets/mark.svg').resize(side, side);
const onAccent = (side: number) => mark(side).flatten({ background: palettes.dark.accent });

void Promise.all([
  onAccent(1024).toFile('assets/icon.png'),
  onAccent(64).toFile('assets/favicon.png'),
  mark(1024).toFile('assets/mark.png'),
]);
