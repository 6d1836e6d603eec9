import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const SERVER_DIRECTORY = path.join(__dirname, '../server');

const ENV_FILE = path.join(SERVER_DIRECTORY, '.env');
const RATE_LIMIT_NAMES = [
  'SIGNIN',
  'SIGNUP',
  'LINKS',
  'REPORTS',
  'IMPORTS',
  'HUB_READS',
];

/** A failure whose message says what to do, and needs no stack trace. */
export class SetupError extends Error {}

/** Variables of the shell take precedence, as they do in the server. */
export function loadServerEnvFile(): void {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
}

export function createServerEnvironment(
  apiPort: number,
  smtpPort: number,
): NodeJS.ProcessEnv {
  return {
    ...process.env,
    ...Object.fromEntries(
      RATE_LIMIT_NAMES.map(name => [`RATE_LIMIT_${name}`, '10000/minute']),
    ),
    ENVIRONMENT: 'development',
    PUBLIC_URL: process.env.PUBLIC_URL || `http://localhost:${apiPort}`,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpPort),
    SMTP_SECURITY: 'none',
  };
}

export async function runServerCommand(
  command: string[],
  environment: NodeJS.ProcessEnv,
): Promise<void> {
  await promisify(execFile)('poetry', ['run', ...command], {
    cwd: SERVER_DIRECTORY,
    env: environment,
  }).catch((error: Error & { stderr: string }) => {
    throw new SetupError(error.stderr.trim() || error.message);
  });
}

/** Creates the database of `environment.DATABASE_URL` if it is missing, and migrates it. */
export async function prepareDatabase(
  environment: NodeJS.ProcessEnv,
): Promise<void> {
  await runServerCommand(['python', '-c', 'import fastapi'], environment).catch(
    () => {
      throw new SetupError(
        "The server's packages are missing. Install Poetry, then run `poetry -C server install`.",
      );
    },
  );
  await runServerCommand(
    ['gatecue', 'migrate', '--create-database'],
    environment,
  );
}
