const DEV_SERVER_PORT = 8000;

/** The API runs on the machine that serves the bundle, which a phone on the same network reaches. */
export function getApiUrl(bundleHost: string): string {
  const { hostname } = new URL(`http://${bundleHost}`);
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}
