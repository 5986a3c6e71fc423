import type { Dictionary } from '../en';

export const premium: Dictionary['premium'] = {};
