import fc from 'fast-check';
import { InMemoryApi } from '../../../test/api/in-memory-api';
import { buildAddressFields } from '../../../test/builders';
import {
  getAddress,
  restoreNetwork,
  runSync,
} from '../../../test/phone-actions';
import {
  createTestRuntime,
  restartTestRuntime,
  type TestRuntime,
} from '../../../test/test-runtime';
import { selectAddressRecordById } from '../address/store/address.selector';
import { deleteAddresses, saveAddress } from '../address/store/address.thunk';
import { selectUnsyncedCount } from './store/sync.selector';

const ADDRESS_IDS = [
  '00000000-0000-4000-8000-000000000001',
  '00000000-0000-4000-8000-000000000002',
];
const DAY_MS = 86_400_000;
/** Small enough that no timestamp is clamped, which would change its order. */
const MAX_DRIFT_MS = 120_000;

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    ...['edit', 'edit', 'edit', 'delete', 'sync', 'restart', 'changeClock'],
  ),
  phoneIndex: fc.nat({ max: 2 }),
  addressId: fc.constantFrom(...ADDRESS_IDS),
  network: fc.constantFrom('online', 'offline', 'lostResponses', 'pullOnly'),
  elapsedMs: fc.constantFrom(0, 1, 500, 30_000),
  driftMs: fc.integer({ min: -MAX_DRIFT_MS, max: MAX_DRIFT_MS }),
});
const skewArbitrary = fc.integer({ min: -DAY_MS, max: DAY_MS });

type Operation =
  typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** `gateCode` is undefined for a delete. */
interface Write {
  addressId: string;
  updatedAt: string;
  gateCode: string | undefined;
}

class Simulation {
  api = new InMemoryApi();
  phones: TestRuntime[] = [];
  writes: Write[] = [];
  private serverTimeMs = Date.UTC(2027, 0, 1);
  private driftsMs = [0, 0, 0];

  constructor(private skewsMs: number[]) {
    this.api.state.getTimeMs = () => this.serverTimeMs;
    this.api.state.pageSize = 1;
  }

  async signInPhones() {
    for (const index of this.skewsMs.keys()) {
      this.setPhoneClock(index);
      this.phones.push(await createTestRuntime({ api: this.api }));
    }
  }

  async applyOperation(operation: Operation) {
    const { kind, phoneIndex, addressId, network } = operation;
    const phone = this.phones[phoneIndex]!;
    this.serverTimeMs += operation.elapsedMs;
    if (kind === 'changeClock') {
      this.driftsMs[phoneIndex] = operation.driftMs;
    }
    this.setPhoneClock(phoneIndex);
    this.setNetwork(phone, network);

    if (kind === 'edit') {
      const fields = buildAddressFields({ gateCode: `${this.writes.length}` });
      const thunk = saveAddress({ id: addressId, fields });
      await this.recordWrite(phone, addressId, phone.store.dispatch(thunk));
    } else if (kind === 'delete' && getAddress(phone, addressId)) {
      const thunk = deleteAddresses([addressId]);
      await this.recordWrite(phone, addressId, phone.store.dispatch(thunk));
    } else if (kind === 'restart') {
      this.phones[phoneIndex] = await restartTestRuntime(phone);
    }
    await runSync(this.phones[phoneIndex]!);
  }

  /** The first round pushes every write, and the second pulls it. */
  async syncAllPhones() {
    for (const index of [0, 1, 2, 0, 1, 2]) {
      this.setPhoneClock(index);
      this.setNetwork(this.phones[index]!, 'online');
      await restoreNetwork(this.phones[index]!);
    }
  }

  /** More than one code when writes tie. */
  getLatestCodes(addressId: string) {
    const writes = this.writes.filter(write => write.addressId === addressId);
    const latestTime = writes
      .map(write => write.updatedAt)
      .sort()
      .at(-1);
    const latestWrites = writes.filter(write => write.updatedAt === latestTime);
    return writes.length > 0
      ? latestWrites.map(write => write.gateCode)
      : [undefined];
  }

  private async recordWrite(
    phone: TestRuntime,
    addressId: string,
    whenSaved: Promise<unknown>,
  ) {
    const record = selectAddressRecordById(phone.store.getState(), addressId)!;
    const gateCode = record.isDeleted ? undefined : record.gateCode;
    this.writes.push({ addressId, updatedAt: record.updatedAt, gateCode });
    await whenSaved;
  }

  private setPhoneClock(index: number) {
    const errorMs = this.skewsMs[index]! + this.driftsMs[index]!;
    jest.setSystemTime(this.serverTimeMs + errorMs);
  }

  private setNetwork(phone: TestRuntime, network: Operation['network']) {
    phone.services.network.isOnline = network !== 'offline';
    phone.connection.intercept = (request, forward) => {
      if (network === 'pullOnly' && request.method !== 'GET') {
        return { status: 503 };
      }
      const response = forward();
      return network === 'lostResponses' ? null : response;
    };
  }
}

beforeEach(() => jest.useFakeTimers());

it('converges three phones on the write with the latest updatedAt', async () => {
  const property = fc.asyncProperty(
    fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary),
    fc.array(operationArbitrary, { maxLength: 30, size: 'max' }),
    async (skewsMs, operations) => {
      const simulation = new Simulation(skewsMs);
      await simulation.signInPhones();
      for (const operation of operations) {
        await simulation.applyOperation(operation);
      }

      await simulation.syncAllPhones();

      for (const id of ADDRESS_IDS) {
        const row = simulation.api.state.addressRows.get(id);
        const serverCode = row?.address?.gateCode;
        expect(simulation.getLatestCodes(id)).toContain(serverCode);
        for (const phone of simulation.phones) {
          expect(getAddress(phone, id)?.gateCode).toBe(serverCode);
          expect(selectUnsyncedCount(phone.store.getState())).toBe(0);
        }
      }
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 50 });
});
