import type { Dictionary } from '../en';
import { account } from './account';
import { car } from './car';
import { common } from './common';
import { drive } from './drive';
import { friends } from './friends';
import { history } from './history';
import { home } from './home';
import { league } from './league';
import { onboarding } from './onboarding';
import { photo } from './photo';
import { premium } from './premium';
import { recording } from './recording';
import { settings } from './settings';

export const ja: Dictionary = {
  account,
  car,
  common,
  drive,
  friends,
  history,
  home,
  league,
  onboarding,
  photo,
  premium,
  recording,
  settings,
};
