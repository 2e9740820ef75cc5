import { execFileSync } from 'node:child_process';

/** Returns the standard output of `command`. Throws when its exit status is not 0. */
export function runCommand(
  command: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
