import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'vite';
import { loadDemoData } from '../../dev/demo/load-demo-data';
import {
  loadServerEnvFile,
  prepareDatabase,
  runServerCommand,
} from '../../dev/server';
import { startBackend } from './backend';

async function loadDatabase(): Promise<void> {
  const backend = await startBackend();
  try {
    await loadDemoData(backend.apiUrl, backend.environment);
  } finally {
    await backend.stop();
  }
}

/** Creates this run's database and preview build. Workers find them through the E2E_* variables. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  loadServerEnvFile();
  const databaseUrl = new URL(
    process.env.DATABASE_URL || 'postgresql://localhost',
  );
  databaseUrl.pathname = `/gatecue_e2e_${process.pid}`;
  const environment = { ...process.env, DATABASE_URL: databaseUrl.href };
  await prepareDatabase(environment);
  const outDir = await mkdtemp(path.join(tmpdir(), 'gatecue-preview-'));
  process.env.E2E_DATABASE_URL = databaseUrl.href;
  process.env.E2E_PREVIEW_DIRECTORY = outDir;

  async function tearDownRun(): Promise<void> {
    await rm(outDir, { recursive: true });
    await runServerCommand(
      ['python', path.join(__dirname, 'drop_database.py')],
      environment,
    );
  }

  try {
    await build({
      configFile: path.join(__dirname, '../../dev/vite.config.mts'),
      logLevel: 'error',
      build: { outDir },
    });
    await loadDatabase();
  } catch (error) {
    await tearDownRun();
    throw error;
  }
  return tearDownRun;
}
