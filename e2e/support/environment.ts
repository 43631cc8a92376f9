export const HOST = '127.0.0.1';
/** E2E_PORT moves both ports, so that two runs can share a machine. */
export const API_PORT = Number(process.env.E2E_PORT ?? 8200);
export const APP_PORT = API_PORT + 1;
export const API_URL = `http://${HOST}:${API_PORT}`;
export const APP_URL = `http://${HOST}:${APP_PORT}`;

export const TODAY = '2027-01-08';

export function formatInstant(time: string, date = TODAY): string {
  return `${date}T${time}:00+08:00`;
}

/** The server's clock, and the app's until a test moves it. */
export const FROZEN_TIME = formatInstant('09:00');
