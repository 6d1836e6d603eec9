import { selectAddressById } from '../src/modules/address/store/address.selector';
import { addAddresses } from '../src/modules/address/store/address.thunk';
import type { AlertDistanceFt } from '../src/modules/alert/utils/alert-distance.util';
import { getSpeechText } from '../src/modules/alert/utils/alert-text.util';
import type { Alert } from '../src/modules/alert/alert.types';
import { selectAlertStates } from '../src/modules/alert/store/alert.selector';
import { getDistanceFt } from '../src/shared/geo';
import { buildAddressFields } from '../test/builders';
import { createTestRuntime, type TestRuntime } from '../test/test-runtime';
import {
  readStops,
  readTrace,
  type StopRow,
  type TraceRow,
} from './replay/csv-input';

const USAGE = `Usage: npm run -s replay-trace -- TRACE.csv STOPS.csv
  TRACE columns: timestamp,lat,lng,accuracy_ft
  STOPS columns: label,lat,lng,gate_code,alert_distance_ft`;

async function replayTrace(trace: TraceRow[], stops: StopRow[]): Promise<void> {
  // The monitor reads its clock from Date.now, which follows the trace from here on.
  let traceTimeMs = Date.parse(trace[0]!.timestamp);
  Date.now = () => traceTimeMs;

  const app = await startMonitoring(stops);
  for (const row of trace) {
    traceTimeMs = Date.parse(row.timestamp);
    await app.services.location.emitFix({
      lat: row.lat,
      lng: row.lng,
      accuracyFt: row.accuracy_ft,
    });
    printNotifications(app, row);
  }
  app.runtime.stop();
}

async function startMonitoring(stops: StopRow[]): Promise<TestRuntime> {
  const app = await createTestRuntime();
  app.services.network.setOnline(false);
  const fieldsList = stops.map(stop =>
    buildAddressFields({
      label: stop.label,
      lat: stop.lat,
      lng: stop.lng,
      gateCode: stop.gate_code,
      // The monitor accepts any distance; only the API restricts it to the app's options.
      alertDistanceFt: stop.alert_distance_ft as AlertDistanceFt | null,
    }),
  );
  await app.store.dispatch(addAddresses(fieldsList));
  await app.runtime.alertMonitor.startMonitoring();
  return app;
}

/** Prints and removes what the notifier and the synthesizer recorded for the fix in `row`. */
function printNotifications(app: TestRuntime, row: TraceRow): void {
  const { notifier, speech } = app.services;
  const spokenTexts = new Set(
    speech.utterances.splice(0).map(({ text }) => text),
  );
  for (const { addressId, title, body } of notifier.notifications.splice(0)) {
    if (addressId === undefined) {
      console.error(`${row.timestamp} ${title}. ${body}`);
      continue;
    }
    const alert = getAlert(app, addressId, row);
    const speechText = getSpeechText(alert, 'imperial', app.runtime.i18n.t);
    const outputLine = {
      timestamp: row.timestamp,
      label: alert.label,
      alertType: alert.type,
      distanceFt: Math.round(alert.distanceFt),
      spokenText: spokenTexts.delete(speechText) ? speechText : null,
    };
    console.log(JSON.stringify(outputLine));
  }
}

function getAlert(app: TestRuntime, addressId: string, row: TraceRow): Alert {
  const state = app.store.getState();
  const address = selectAddressById(state, addressId)!;
  const hasArrived = selectAlertStates(state)[addressId]?.phase === 'arrived';
  return {
    type: hasArrived ? 'arrival' : 'approach',
    addressId,
    label: address.label,
    gateCode: address.gateCode,
    distanceFt: getDistanceFt(row, address),
  };
}

async function main(): Promise<void> {
  const [tracePath, stopsPath, ...extraArguments] = process.argv.slice(2);
  if (!tracePath || !stopsPath || extraArguments.length > 0) {
    throw new Error(USAGE);
  }
  await replayTrace(readTrace(tracePath), readStops(stopsPath));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
