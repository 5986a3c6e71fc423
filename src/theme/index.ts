export * from './palettes';
export * from './scales';
