import { chromium, type Browser, type LaunchOptions } from 'playwright-core';
import which from 'which';

/** Selects the Chromium at `CHROMIUM_PATH` or on `PATH`, or else an installed Google Chrome. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    which.sync('chromium', { nothrow: true }) ??
    which.sync('chromium-browser', { nothrow: true });
  return executablePath ? { executablePath } : { channel: 'chrome' };
}

export function launchChromium(args: string[] = []): Promise<Browser> {
  return chromium.launch({ ...getChromiumLaunchOptions(), args });
}
