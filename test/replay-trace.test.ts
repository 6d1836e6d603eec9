import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readStops, readTrace } from '../dev/replay/csv-input';

const TRACE_HEADER = 'timestamp,lat,lng,accuracy_ft';
const STOPS_HEADER = 'label,lat,lng,gate_code,alert_distance_ft';

const directory = mkdtempSync(join(tmpdir(), 'replay-trace-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeCsv(name: string, lines: string[]) {
  const path = join(directory, name);
  writeFileSync(path, lines.join('\n'));
  return path;
}

function runReplay(...paths: string[]) {
  return spawnSync('npm', ['run', '-s', 'replay-trace', '--', ...paths], {
    encoding: 'utf8',
  });
}

test('prints one JSON line per notification, on the clock of the trace', () => {
  const tracePath = writeCsv('trace.csv', [
    TRACE_HEADER,
    '2025-03-01T14:00:00Z,40.001,-83,30',
    '2025-03-01T14:01:00Z,40.01,-83,30',
    '2025-03-01T14:11:00Z,40.001,-83,30',
  ]);
  const stopsPath = writeCsv('stops.csv', [STOPS_HEADER, 'Gate,40,-83,#07,']);

  const { stdout } = runReplay(tracePath, stopsPath);

  const approach = {
    label: 'Gate',
    alertType: 'approach',
    distanceFt: 365,
    spokenText: 'Approaching Gate, 360 feet. Gate code: pound, 0, 7',
  };
  expect(
    stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toEqual([
    { timestamp: '2025-03-01T14:00:00Z', ...approach },
    { timestamp: '2025-03-01T14:11:00Z', ...approach },
  ]);
});

test('exits with the usage on stderr when a path is missing', () => {
  expect(runReplay('trace.csv')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Usage:'),
  });
});

test.each([
  ['a missing column', ['timestamp,lat,lng'], 'the header lacks accuracy_ft'],
  ['no rows', [TRACE_HEADER], 'no data rows'],
  [
    'an empty latitude',
    [TRACE_HEADER, '2025-03-01T14:00:00Z,,-83,30'],
    'line 2: lat "": expected a number',
  ],
  [
    'an invalid timestamp',
    [TRACE_HEADER, 'noon,40,-83,30'],
    'line 2: timestamp "noon": expected an ISO 8601 time',
  ],
  [
    'timestamps out of order',
    [
      TRACE_HEADER,
      '2025-03-02T00:00:00Z,40,-83,30',
      '2025-03-01T00:00:00Z,40,-83,30',
    ],
    'follows the later',
  ],
])('rejects a trace with %s', (_description, lines, expectedMessage) => {
  const path = writeCsv('invalid.csv', lines);

  expect(() => readTrace(path)).toThrow(expectedMessage);
});

test('keeps the leading zeros of a gate code', () => {
  const path = writeCsv('stops.csv', [STOPS_HEADER, 'Gate,40,-83,0071,528']);

  expect(readStops(path)[0]?.gate_code).toBe('0071');
});
