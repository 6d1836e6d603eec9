import type { Alert } from '../alert.types';
import { createSpeechQueue } from './speech-queue.service';

beforeEach(() => jest.useFakeTimers());

function buildAlert(label: string, overrides: Partial<Alert> = {}): Alert {
  return {
    type: 'approach',
    addressId: label,
    label,
    gateCode: label,
    distanceFt: 500,
    ...overrides,
  };
}

/** Each utterance lasts until `endUtterance` or `stopSpeaking`. */
function setUpQueue() {
  const spokenLabels: string[] = [];
  let resolveUtterance = (_wasSpoken: boolean) => {};
  const queue = createSpeechQueue({
    speakAlert(alert) {
      spokenLabels.push(alert.label);
      return new Promise(resolve => {
        resolveUtterance = resolve;
      });
    },
    stopSpeaking: async () => resolveUtterance(true),
  });
  async function endUtterance({ wasSpoken = true } = {}) {
    resolveUtterance(wasSpoken);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { queue, spokenLabels, endUtterance };
}

it('starts no utterance while another is in progress', () => {
  const { queue, spokenLabels } = setUpQueue();

  queue.enqueue([buildAlert('first')]);
  queue.enqueue([buildAlert('second')]);

  expect(spokenLabels).toEqual(['first']);
});

it('speaks the nearest queued alert first', async () => {
  const { queue, spokenLabels, endUtterance } = setUpQueue();
  queue.enqueue([buildAlert('current')]);
  queue.enqueue([buildAlert('far', { distanceFt: 500 })]);
  queue.enqueue([buildAlert('near', { distanceFt: 200 })]);

  await endUtterance();
  await endUtterance();

  expect(spokenLabels).toEqual(['current', 'near', 'far']);
});

it.each([
  [19_999, ['current', 'queued']],
  [20_000, ['current']],
])('after a wait of %p ms speaks %p', async (waitMs, expectedLabels) => {
  const { queue, spokenLabels, endUtterance } = setUpQueue();
  queue.enqueue([buildAlert('current'), buildAlert('queued')]);

  jest.advanceTimersByTime(waitMs);
  await endUtterance();

  expect(spokenLabels).toEqual(expectedLabels);
});

it.each([
  [59_999, ['first']],
  [60_000, ['first', 'second']],
])(
  'for approaches with one code %p ms apart speaks %p',
  async (intervalMs, expectedLabels) => {
    const { queue, spokenLabels, endUtterance } = setUpQueue();
    queue.enqueue([buildAlert('first', { gateCode: '1' })]);
    await endUtterance();

    jest.advanceTimersByTime(intervalMs);
    queue.enqueue([buildAlert('second', { gateCode: '1' })]);

    expect(spokenLabels).toEqual(expectedLabels);
  },
);

it('speaks a code again when its utterance failed', async () => {
  const { queue, spokenLabels, endUtterance } = setUpQueue();
  queue.enqueue([
    buildAlert('first', { gateCode: '1' }),
    buildAlert('second', { gateCode: '1' }),
  ]);

  await endUtterance({ wasSpoken: false });

  expect(spokenLabels).toEqual(['first', 'second']);
});

it('speaks every approach that has no code', async () => {
  const { queue, spokenLabels, endUtterance } = setUpQueue();
  queue.enqueue([
    buildAlert('first', { gateCode: '' }),
    buildAlert('second', { gateCode: '' }),
  ]);

  await endUtterance();

  expect(spokenLabels).toEqual(['first', 'second']);
});

it('replaces a queued approach with the arrival at the same address', async () => {
  const { queue, spokenLabels, endUtterance } = setUpQueue();
  const stop = { addressId: 'maple', gateCode: '' };
  queue.enqueue([buildAlert('current'), buildAlert('approach', stop)]);
  queue.enqueue([buildAlert('arrival', { ...stop, type: 'arrival' })]);

  await endUtterance();
  await endUtterance();

  expect(spokenLabels).toEqual(['current', 'arrival']);
});

it('stops an utterance that never ends when the next alert arrives', async () => {
  const { queue, spokenLabels } = setUpQueue();
  queue.enqueue([buildAlert('interrupted')]);

  jest.advanceTimersByTime(60_000);
  queue.enqueue([buildAlert('next')]);
  await jest.advanceTimersByTimeAsync(0);

  expect(spokenLabels).toEqual(['interrupted', 'next']);
});

it('interrupts the current utterance for a requested one', async () => {
  const { queue, spokenLabels } = setUpQueue();
  queue.enqueue([buildAlert('maple')]);

  queue.speakImmediately(buildAlert('maple'));
  await jest.advanceTimersByTimeAsync(0);

  expect(spokenLabels).toEqual(['maple', 'maple']);
});

it('discards queued alerts when cleared', async () => {
  const { queue, spokenLabels } = setUpQueue();
  const completion = queue.enqueue([
    buildAlert('current'),
    buildAlert('queued'),
  ]);

  await queue.clear();
  await completion;

  expect(spokenLabels).toEqual(['current']);
});
