import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isAxiosError } from 'axios';
import { runServerCommand } from '../server';
import { createAddress, type DriverSession, signUpDriver } from './demo-api';
import { DEMO_CONTRIBUTORS, DEMO_DRIVER, type DemoAddress } from './drivers';
import { createAddressCsv } from './town';

async function importTown(environment: NodeJS.ProcessEnv): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'gatecue-'));
  const csvPath = path.join(directory, 'larkfield.csv');
  await writeFile(csvPath, createAddressCsv());
  await runServerCommand(['gatecue', 'import-addresses', csvPath], environment);
  await rm(directory, { recursive: true });
}

async function createConfirmedAddresses(
  owner: DriverSession,
  addresses: DemoAddress[],
  confirmers: DriverSession[],
): Promise<void> {
  for (const { confirmationCount = 0, ...fields } of addresses) {
    const { sharedEntryId } = await createAddress(owner, fields);
    for (const { client } of confirmers.slice(0, confirmationCount)) {
      await client.post(`/entries/${sharedEntryId}/confirm`);
    }
  }
}

/** Does nothing when the demo contributors already have accounts. */
export async function loadDemoData(
  apiUrl: string,
  environment: NodeJS.ProcessEnv,
): Promise<void> {
  const contributors: DriverSession[] = [];
  try {
    for (const contributor of DEMO_CONTRIBUTORS) {
      contributors.push(await signUpDriver(apiUrl, contributor));
    }
  } catch (error) {
    if (isAxiosError(error) && error.response?.data.code === 'email_taken') {
      return;
    }
    throw error;
  }

  const driver = await signUpDriver(apiUrl, DEMO_DRIVER);
  await createConfirmedAddresses(driver, DEMO_DRIVER.addresses, contributors);
  for (const [index, { addresses }] of DEMO_CONTRIBUTORS.entries()) {
    await createConfirmedAddresses(
      contributors[index]!,
      addresses.map(address => ({ ...address, shared: true })),
      contributors.toSpliced(index, 1),
    );
  }
  await importTown(environment);
}
