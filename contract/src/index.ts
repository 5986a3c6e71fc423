export * from './account';
export * from './errors';
export * from './friends';
export * from './league';
export * from './safety';
export * from './summary';
export * from './week';
