import {
  flushPromises,
  startPhoneProcess,
  type OperatingSystem,
} from '../../test/doubles/phone-process';
import { installSpeechDouble } from '../../test/doubles/speech.double';
import type { SpeechSynthesizer } from '../core/services';

function launchApp(os: OperatingSystem) {
  const engine = installSpeechDouble(startPhoneProcess(os));
  const speech: SpeechSynthesizer =
    require('./speech-synthesizer').createSpeechSynthesizer();
  return { speech, engine };
}

async function startSpeaking(os: OperatingSystem) {
  const { speech, engine } = launchApp(os);
  const result = speech.speak('Llegaste', 'es');
  await flushPromises();
  return { speech, engine, result };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));

describe.each(['ios', 'android'] as const)('on %s', os => {
  it('speaks in the given language and ducks other audio', async () => {
    const { engine } = await startSpeaking(os);
    expect(engine.utterances).toEqual([
      { text: 'Llegaste', language: 'es-MX', isDucking: true },
    ]);
  });

  it('resolves when the utterance finishes', async () => {
    const { engine, result } = await startSpeaking(os);
    engine.endUtterance('tts-finish');
    await expect(result).resolves.toBeUndefined();
  });

  it('stays pending when another utterance finishes', async () => {
    const { engine, result } = await startSpeaking(os);
    engine.endUtterance('tts-finish', 99);
    const timeout = flushPromises().then(() => 'pending');
    expect(await Promise.race([result, timeout])).toBe('pending');
  });

  it('stop resolves the pending utterance', async () => {
    const { speech, result } = await startSpeaking(os);
    await speech.stop();
    await expect(result).resolves.toBeUndefined();
  });

  it('removes its listeners after the utterance', async () => {
    const { engine, result } = await startSpeaking(os);
    engine.endUtterance('tts-finish');
    await result;
    expect(engine.listenerCount).toBe(0);
  });
});

it('stop resolves an utterance whose engine has crashed', async () => {
  const { speech, engine, result } = await startSpeaking('android');
  engine.hasEngineCrashed = true;
  await speech.stop();
  const timeout = flushPromises().then(() => 'pending');
  expect(await Promise.race([result, timeout])).toBeUndefined();
});

it('stop cancels an utterance that has not reached the engine', async () => {
  const { speech, engine } = launchApp('android');
  speech.speak('Llegaste', 'es');
  await speech.stop();
  await flushPromises();
  expect(engine.utterances).toEqual([]);
});

it('rejects when the Android engine reports an error', async () => {
  const { engine, result } = await startSpeaking('android');
  engine.endUtterance('tts-error');
  await expect(result).rejects.toThrow('tts-error');
});

it.each([
  ['no_engine', { hasEngine: false }],
  ['lang_missing_data', { installedLanguages: ['en-US'] }],
  ['audio_focus_refused', { hasAudioFocus: false }],
])('rejects with %s', async (code, engineState) => {
  const { speech, engine } = launchApp('android');
  Object.assign(engine, engineState);
  await expect(speech.speak('Llegaste', 'es')).rejects.toThrow(code);
});

it('rejects when no end event arrives within a minute', async () => {
  const { result } = await startSpeaking('ios');
  jest.advanceTimersByTime(60_000);
  await expect(result).rejects.toThrow('No end event');
});

it('uses the audio category that plays on a locked iPhone', async () => {
  const { engine } = await startSpeaking('ios');
  expect(engine.silentSwitchBehavior).toBe('ignore');
});

it.each([
  ['silent', 0, true],
  ['vibrate', 1, true],
  ['normal', 2, false],
])('Android ringer mode %s (%i): silenced is %s', async (_, mode, expected) => {
  const { speech, engine } = launchApp('android');
  engine.ringerMode = mode;
  expect(await speech.isSilenced()).toBe(expected);
});

it.each([true, false])(
  'an iPhone whose switch last reported %s has that silenced state',
  async isMuted => {
    const { speech, engine } = launchApp('ios');
    engine.setSilentSwitch(!isMuted);
    engine.setSilentSwitch(isMuted);
    expect(await speech.isSilenced()).toBe(isMuted);
  },
);
