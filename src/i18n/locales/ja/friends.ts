import type { Dictionary } from '../en';

export const friends: Dictionary['friends'] = {};
