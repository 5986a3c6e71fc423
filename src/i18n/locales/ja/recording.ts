import type { Dictionary } from '../en';

export const recording: Dictionary['recording'] = {};
