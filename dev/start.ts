import path from 'node:path';
import { concurrently } from 'concurrently';
import getPort from 'get-port';
import { createServer } from 'vite';
import waitOn from 'wait-on';
import { DEMO_DRIVER, DEMO_PASSWORD } from './demo/drivers';
import { loadDemoData } from './demo/load-demo-data';
import { createProxy } from './preview/proxy';
import {
  createServerEnvironment,
  loadServerEnvFile,
  prepareDatabase,
  SERVER_DIRECTORY,
  SetupError,
} from './server';

const STARTUP_TIMEOUT_MS = 60_000;
/** 0.0.0.0 lets a phone on the same network connect. */
const API_HOST = process.env.API_HOST ?? '127.0.0.1';

async function resolvePort(
  variable: string,
  defaultPort: number,
): Promise<number> {
  const port = Number(process.env[variable] ?? defaultPort);
  if ((await getPort({ port })) !== port) {
    throw new SetupError(
      `Port ${port} is in use. Stop the process that listens on it, or set ${variable}.`,
    );
  }
  return port;
}

async function startDevelopment(): Promise<void> {
  loadServerEnvFile();
  const apiPort = await resolvePort('API_PORT', 8000);
  const metroPort = await resolvePort('METRO_PORT', 8081);
  const previewPort = await resolvePort('PREVIEW_PORT', 5173);
  const smtpPort = await resolvePort('MAILDEV_SMTP_PORT', 1025);
  const inboxPort = await resolvePort('MAILDEV_WEB_PORT', 1080);
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const inboxUrl = `http://127.0.0.1:${inboxPort}`;
  const environment = createServerEnvironment(apiPort, smtpPort);

  await prepareDatabase(environment);

  const { commands, result } = concurrently(
    [
      {
        name: 'api',
        command: `poetry run gatecue serve --host ${API_HOST} --port ${apiPort} --reload`,
        cwd: SERVER_DIRECTORY,
        env: environment,
      },
      {
        name: 'metro',
        command: `react-native start --port ${metroPort} --no-interactive`,
      },
      {
        name: 'mail',
        command: `maildev --ip 127.0.0.1 --smtp ${smtpPort} --web ${inboxPort} --silent`,
      },
      // Without Redis, jobs run inside the API process.
      ...(environment.REDIS_URL
        ? [
            {
              name: 'worker',
              command: 'poetry run celery -A gatecue.worker worker --pool solo',
              cwd: SERVER_DIRECTORY,
              env: environment,
            },
          ]
        : []),
    ],
    { prefix: 'name', killOthersOn: ['success', 'failure'] },
  );
  // The preview runs in this process and ends with the commands.
  result.then(
    () => process.exit(),
    () => process.exit(1),
  );

  try {
    const preview = await createServer({
      configFile: path.join(__dirname, 'vite.config.mts'),
      server: {
        host: '127.0.0.1',
        port: previewPort,
        proxy: createProxy(apiUrl, inboxUrl),
      },
    });
    await preview.listen();
    await waitOn({
      resources: [`${apiUrl}/health`],
      timeout: STARTUP_TIMEOUT_MS,
    });
    await loadDemoData(apiUrl, environment);
  } catch (error) {
    commands.forEach(command => command.kill());
    throw error;
  }

  console.log(`
GateCue is running. Press Ctrl-C to stop it.

  Preview     http://127.0.0.1:${previewPort}
  Demo login  ${DEMO_DRIVER.email} / ${DEMO_PASSWORD}
  Mail inbox  ${inboxUrl}
  API         ${apiUrl}
  Metro       http://127.0.0.1:${metroPort} (npm run ios, npm run android)
`);
}

startDevelopment().catch(error => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
