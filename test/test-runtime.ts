import { selectUser } from '../src/modules/auth/store/session.selector';
import { createRuntime, type Runtime } from '../src/runtime';
import { ApiConnection } from './api/api-connection';
import { InMemoryApi } from './api/in-memory-api';
import { createFakeServices, type FakeServices } from './fakes';

export const TEST_EMAIL = 'dana@example.com';

export interface TestRuntimeOptions {
  api?: InMemoryApi;
  services?: FakeServices;
  /** The account to sign in to. Null leaves the stored session, or none, in place. */
  email?: string | null;
}

export type TestRuntime = Awaited<ReturnType<typeof createTestRuntime>>;

const activeRuntimes: Runtime[] = [];

// Undefined when a benchmark or the trace replay imports this module.
declare const afterEach: unknown;
if (typeof afterEach === 'function') {
  afterEach(() => activeRuntimes.splice(0).forEach(runtime => runtime.stop()));
}

/** The real runtime on fakes and the in-memory API, after its first sync run. */
export async function createTestRuntime({
  api = new InMemoryApi(),
  services = createFakeServices(),
  email = TEST_EMAIL,
}: TestRuntimeOptions = {}) {
  const connection = new ApiConnection(api, services.network);
  const runtime = createRuntime(services, {
    apiUrl: 'https://api.gatecue.test',
    httpAdapter: connection.httpAdapter,
    openSocket: connection.openSocket,
  });
  activeRuntimes.push(runtime);
  // Cache expiry timers would keep the process alive.
  runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });

  await runtime.whenReady;
  if (email !== null) {
    await runtime.session.start(api.createSession(email));
  }
  await runtime.syncEngine.synchronize();

  const { store } = runtime;
  const userId = selectUser(store.getState())?.id ?? '';
  return { runtime, store, services, api, connection, userId };
}

/** Starts a new process on the same phone. Unflushed state is lost. */
export function restartTestRuntime({ runtime, api, services }: TestRuntime) {
  runtime.stop();
  return createTestRuntime({ api, services, email: null });
}
