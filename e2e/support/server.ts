export const PORT = process.env.E2E_PORT ?? '4010';
export const ORIGIN = `http://127.0.0.1:${PORT}`;
export const MODERATOR_TOKEN = 'moderator-token-for-browser-tests-only';
