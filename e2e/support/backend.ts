import getPort from 'get-port';
import { createServerEnvironment, SERVER_DIRECTORY } from '../../dev/server';
import { ServiceProcess } from './service-process';
import { TcpProxy } from './tcp-proxy';

export interface Backend {
  apiUrl: string;
  inboxUrl: string;
  environment: NodeJS.ProcessEnv;
  api: ServiceProcess;
  mail: ServiceProcess;
  /** The API reaches PostgreSQL through this proxy. */
  database: TcpProxy;
  stop(): Promise<void>;
}

/** Starts the API and an SMTP catcher on free ports. Without `redisUrl`, jobs run inside the API. */
export async function startBackend(
  databaseUrl: string,
  redisUrl = '',
): Promise<Backend> {
  const apiPort = await getPort();
  const smtpPort = await getPort();
  const inboxPort = await getPort();
  const apiUrl = `http://127.0.0.1:${apiPort}`;

  const proxiedUrl = new URL(databaseUrl);
  const database = new TcpProxy(await getPort(), {
    host: proxiedUrl.hostname || 'localhost',
    port: Number(proxiedUrl.port || 5432),
  });
  proxiedUrl.host = `127.0.0.1:${database.port}`;

  const environment = {
    ...createServerEnvironment(apiPort, smtpPort),
    DATABASE_URL: proxiedUrl.href,
    PUBLIC_URL: apiUrl,
    REDIS_URL: redisUrl,
  };
  const api = new ServiceProcess(
    [
      'poetry',
      `--project=${SERVER_DIRECTORY}`,
      'run',
      // `poetry -C server install` writes scripts that run only from that directory.
      'python',
      '-c',
      'from gatecue.cli import cli; cli()',
      'serve',
      '--host=127.0.0.1',
      `--port=${apiPort}`,
    ],
    `${apiUrl}/health`,
    // Outside its own directory, the server reads no .env file.
    { cwd: __dirname, env: environment },
  );
  const mail = new ServiceProcess(
    [
      process.execPath,
      require.resolve('maildev/bin/maildev'),
      '--ip=127.0.0.1',
      `--smtp=${smtpPort}`,
      `--web=${inboxPort}`,
    ],
    `tcp:127.0.0.1:${smtpPort}`,
  );
  await database.start();
  await api.start();
  await mail.start();

  return {
    apiUrl,
    inboxUrl: `http://127.0.0.1:${inboxPort}`,
    environment,
    api,
    mail,
    database,
    async stop() {
      await Promise.all([api.kill(), mail.kill()]);
      database.stop();
    },
  };
}
