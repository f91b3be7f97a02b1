import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.join(__dirname, '../..');
export const EXPORT_FOLDER = path.join(ROOT, '.cache/phone');

/** Runs one of Expo's commands offline. None of those used here needs a platform's SDK. */
export async function run(command: string, args: string[], cwd = ROOT) {
  const env = {
    ...process.env,
    NODE_ENV: 'production' as const,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  return (
    await promisify(execFile)(path.join(ROOT, 'node_modules/.bin', command), args, { cwd, env })
  ).stdout;
}

export function exportBundles(...platforms: string[]) {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  return run('expo', [
    'export',
    ...targets,
    '--output-dir',
    EXPORT_FOLDER,
    '--source-maps',
    ...bytecode,
  ]);
}
