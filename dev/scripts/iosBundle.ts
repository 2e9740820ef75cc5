import { readFileSync } from 'node:fs';
import { relative } from 'node:path';

export const BUNDLE_DIRECTORY = 'build/ios';
export const BUNDLE_PATH = `${BUNDLE_DIRECTORY}/main.jsbundle`;
export const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;

/** Returns the files in the latest release bundle, relative to the project's root. */
export function readBundledFiles(): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8'));
  return sources.map(source => relative('.', source));
}
