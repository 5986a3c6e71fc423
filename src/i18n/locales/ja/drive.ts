import type { Dictionary } from '../en';

export const drive: Dictionary['drive'] = {};
