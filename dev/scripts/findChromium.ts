import which from 'which';

/** Returns the path in `CHROMIUM_PATH`, or that of `chromium` on PATH. Throws when neither exists. */
export function findChromium(): string {
  return which.sync(process.env.CHROMIUM_PATH ?? 'chromium');
}
