import { execFile } from 'node:child_process';
import { cp, mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = resolve(__dirname, '../..');

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'src/theme'];

async function runScript(scriptPath, commandArguments, workingDirectory) {
  const { stdout } = await promisify(execFile)(process.execPath, [scriptPath, ...commandArguments], {
    cwd: workingDirectory,
    env: { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return stdout;
}

export function runExpo(commandArguments, workingDirectory) {
  return runScript(require.resolve('expo/bin/cli'), commandArguments, workingDirectory);
}

/** Returns what the Podfile or Gradle receives when it runs `command` in the generated project. */
export async function runAutolinking(command, platform, projectDirectory) {
  const output = await runScript(
    require.resolve('expo/bin/autolinking'),
    [command, '--platform', platform, '--json'],
    join(projectDirectory, platform),
  );
  return JSON.parse(output);
}

/** Generates the native project in a temporary copy, because prebuild writes to its project directory. */
export async function prebuildTemporaryCopy(platform) {
  const projectDirectory = await mkdtemp(join(tmpdir(), 'takemix-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    await cp(join(PROJECT_ROOT, input), join(projectDirectory, input), { recursive: true });
  }
  await symlink(join(PROJECT_ROOT, 'node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install', '--platform', platform], projectDirectory);
  return projectDirectory;
}
