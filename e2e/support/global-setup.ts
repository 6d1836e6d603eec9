import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'vite';
import { loadDemoData } from '../../dev/demo/load-demo-data';
import { loadServerEnvFile, prepareDatabase } from '../../dev/server';
import { startBackend } from './backend';
import { dropDatabase, getProcessDatabaseUrl } from './databases';

async function loadDatabase(databaseUrl: string): Promise<void> {
  const backend = await startBackend(databaseUrl);
  try {
    await loadDemoData(backend.apiUrl, backend.environment);
  } finally {
    await backend.stop();
  }
}

/** Creates the template database and the preview build. Workers find them through the E2E_* variables. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  loadServerEnvFile();
  const templateUrl = getProcessDatabaseUrl();
  await prepareDatabase({ ...process.env, DATABASE_URL: templateUrl });
  const previewDirectory = await mkdtemp(
    path.join(tmpdir(), 'gatecue-preview-'),
  );
  process.env.E2E_TEMPLATE_DATABASE_URL = templateUrl;
  process.env.E2E_PREVIEW_DIRECTORY = previewDirectory;

  async function tearDownRun(): Promise<void> {
    await rm(previewDirectory, { recursive: true });
    await dropDatabase(templateUrl);
  }

  try {
    await build({
      configFile: path.join(__dirname, '../../dev/vite.config.mts'),
      logLevel: 'error',
      build: { outDir: previewDirectory },
    });
    await loadDatabase(templateUrl);
  } catch (error) {
    await tearDownRun();
    throw error;
  }
  return tearDownRun;
}
