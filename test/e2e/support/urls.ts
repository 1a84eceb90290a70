// Set both variables to test against servers that are already running, such as `npm run dev`.
export const WEB_URL = process.env.E2E_WEB_URL ?? 'http://127.0.0.1:8181';
export const API_URL = process.env.E2E_API_URL ?? 'http://127.0.0.1:8100';
