import type { Dictionary } from '../en';

export const league: Dictionary['league'] = {};
