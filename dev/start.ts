// `npm run dev`: starts the dev server, then Metro on the dev entry. Arguments are passed to `expo start`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import which from 'which';

import { PREVIEW_PORT, PREVIEW_URL } from './previewAddress';
import { startDevServer } from './server/devServer';
import { DATA_DIRECTORY, PROJECT_DIRECTORY } from './server/directories';

async function main(): Promise<void> {
  const hasFfmpeg = ['ffmpeg', 'ffprobe'].every((program) => which.sync(program, { nothrow: true }));
  const server = await startDevServer({
    dataDirectory: DATA_DIRECTORY,
    previewPort: PREVIEW_PORT,
    hasFfmpeg,
  });

  console.log(`\nTakemix preview: open ${PREVIEW_URL}\n`);
  if (!hasFfmpeg) {
    console.warn(
      'ffmpeg or ffprobe is not on PATH. The preview uses the fake media processor, whose exports do not play.\n',
    );
  }

  const expoArguments = [
    'start',
    'dev',
    '--dev-client',
    '--port',
    String(PREVIEW_PORT),
    ...process.argv.slice(2),
  ];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_DEV_SERVER_PORT: String(server.port),
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  await once(expo, 'exit');
  await server.close();
  process.exitCode = expo.exitCode ?? 0;
}

void main();
