import type { Dictionary } from '../en';

export const photo: Dictionary['photo'] = {};
