import type { CarArtId } from '@driving-tracker/contract';

export interface CarDrawing {
  paint: string;
  body: string;
  glass: string;
  /** The x of the rear and front wheels, on a canvas 120 wide and 64 high. */
  wheels: [number, number];
  lamp: { x: number; y: number };
}

export const TRIM = { glass: '#dbeafe', tyre: '#1e2235', hub: '#cbd5e1', lamp: '#fef3c7', unpainted: '#8492a6' };

export const CAR_DRAWINGS: Record<CarArtId, CarDrawing> = {
  hatchback: {
    paint: '#6366f1',
    body: 'M15 48V35Q15 31 17 28L23 18Q25 15 30 15H62Q67 15 70 18L82 30L99 33Q106 35 106 41V48Z',
    glass: 'M23 30L28 20H45V30ZM49 20H62Q65 20 67 22L75 30H49Z',
    wheels: [33, 87],
    lamp: { x: 99, y: 36 },
  },
  sedan: {
    paint: '#0ea5e9',
    body: 'M6 48V36Q6 32 11 31L25 30L37 19Q40 17 44 17H68Q72 17 75 19L87 30L108 33Q114 34 114 40V48Z',
    glass: 'M33 30L42 21H55V30ZM59 21H70L80 30H59Z',
    wheels: [29, 92],
    lamp: { x: 107, y: 36 },
  },
  coupe: {
    paint: '#f43f5e',
    body: 'M6 48V34L4 29H12L16 32Q36 21 52 21H62Q68 21 72 24L84 32Q104 33 112 38Q115 40 115 44V48Z',
    glass: 'M32 32Q40 26 47 25V32ZM51 25H63Q66 25 69 27L76 32H51Z',
    wheels: [28, 92],
    lamp: { x: 105, y: 38 },
  },
  wagon: {
    paint: '#10b981',
    body: 'M6 48V33L12 20Q13 17 18 17H22V13H62V17H68Q72 17 75 19L87 30L108 33Q114 34 114 40V48Z',
    glass: 'M13 30L17 21H33V30ZM37 21H55V30H37ZM59 21H70L80 30H59Z',
    wheels: [29, 92],
    lamp: { x: 107, y: 36 },
  },
  pickup: {
    paint: '#f59e0b',
    body: 'M5 48V28H48V16Q48 12 52 12H74Q78 12 80 15L89 27L109 29Q115 30 115 36V48Z',
    glass: 'M53 17H64V27H53ZM68 17H75L82 27H68Z',
    wheels: [27, 94],
    lamp: { x: 108, y: 33 },
  },
  van: {
    paint: '#a855f7',
    body: 'M9 48V14Q9 8 15 8H82Q87 8 90 12L101 28L107 31Q111 33 111 38V48Z',
    glass: 'M16 14H38V27H16ZM42 14H66V27H42ZM70 14H85L94 27H70Z',
    wheels: [30, 89],
    lamp: { x: 104, y: 35 },
  },
};
