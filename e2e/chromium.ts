import { existsSync } from 'node:fs';
import path from 'node:path';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the Chromium on PATH, so that Playwright needs no browser download. */
export function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const executablePath = searchPath
    .split(path.delimiter)
    .flatMap((directory) => executableNames.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));

  if (!executablePath) {
    throw new Error(`PATH contains none of: ${executableNames.join(', ')}`);
  }
  return executablePath;
}
