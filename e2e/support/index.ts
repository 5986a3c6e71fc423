export { expect } from '@playwright/test';
export * from './audit';
export * from './driver';
export * from './phone';
export * from './server';
