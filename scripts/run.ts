import { spawnSync } from 'node:child_process';

/** Runs a shell command, and exits with its status if it fails. Expo is kept off its online services. */
export function run(command: string): void {
  console.log(`\n> ${command}`);
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', env });
  if (status !== 0) process.exit(status ?? 1);
}
