import path from 'node:path';
import { runServerCommand } from '../../dev/server';

const SCRIPT_PATH = path.join(__dirname, 'manage_database.py');

/** The URL of a database for this process, on the server in DATABASE_URL. */
export function getProcessDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgresql://localhost');
  url.pathname = `/gatecue_e2e_${process.pid}`;
  return url.href;
}

export function copyDatabase(templateUrl: string, url: string): Promise<void> {
  const templateName = new URL(templateUrl).pathname.slice(1);
  return runServerCommand(['python', SCRIPT_PATH, 'copy', templateName], {
    ...process.env,
    DATABASE_URL: url,
  });
}

export function dropDatabase(url: string): Promise<void> {
  return runServerCommand(['python', SCRIPT_PATH, 'drop'], {
    ...process.env,
    DATABASE_URL: url,
  });
}
