import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Returns Playwright's `executablePath`. With `undefined`, Playwright uses its own browser. */
export function findChromium(): string | undefined {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;

  return EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
    (executablePath) => executablePath !== null,
  );
}
