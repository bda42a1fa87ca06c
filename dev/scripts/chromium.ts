import { chromium, type Browser } from 'playwright-core';
import which from 'which';

/** Launches the Chromium at `CHROMIUM_PATH` or on `PATH`, or else an installed Google Chrome. */
export function launchChromium(args: string[] = []): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    which.sync('chromium', { nothrow: true }) ??
    which.sync('chromium-browser', { nothrow: true });
  return chromium.launch({ ...(executablePath ? { executablePath } : { channel: 'chrome' }), args });
}
