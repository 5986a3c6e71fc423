import { buildIfStale, CONSOLE, PREVIEW } from './preview/sites';

void buildIfStale(PREVIEW).then(() => buildIfStale(CONSOLE));
