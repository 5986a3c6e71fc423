import type { Dictionary } from '../en';

export const onboarding: Dictionary['onboarding'] = {};
