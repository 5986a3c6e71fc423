export { expect } from '@playwright/test';
export * from './driver';
export * from './phone';
export * from './server';
