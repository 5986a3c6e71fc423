import { fileURLToPath, URL } from 'node:url';

// The bundle (dist/bin/) lies as deep in the package as this file, so one relative path serves both.
const inPackage = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = inPackage('migrations');
export const PACKED_CONSOLE_DIR = inPackage('dist/console');
