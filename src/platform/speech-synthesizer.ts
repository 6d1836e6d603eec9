import { Platform } from 'react-native';
import Tts, { type TtsEvent } from 'react-native-tts';
import {
  addSilentListener,
  getRingerMode,
  RINGER_MODE,
} from 'react-native-volume-manager';
import type { SpeechSynthesizer } from '../core/services';
import type { Language } from '../shared/i18n';

const VOICE_LOCALES: Record<Language, string> = { en: 'en-US', es: 'es-MX' };

/** iOS sends no end event for an utterance that a phone call interrupts. */
const UTTERANCE_TIMEOUT_MS = 60_000;

async function stopSpeech(): Promise<void> {
  await Tts.getInitStatus();
  await Tts.stop(false);
}

/** `Tts.speak` resolves when the utterance is queued; only an event reports its end. */
async function speakToEnd(
  text: string,
  stopSignal: AbortSignal,
): Promise<void> {
  // The declared return type omits the promise.
  const queuedUtteranceId = Promise.resolve(Tts.speak(text));
  const subscriptions: { remove(): void }[] = [];
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  try {
    await new Promise<void>((resolve, reject) => {
      function listenForEnd(eventName: string, settle: () => void): void {
        const subscription = Tts.addListener(eventName, (event: TtsEvent) => {
          queuedUtteranceId.then(utteranceId => {
            if (event.utteranceId === utteranceId) {
              settle();
            }
          }, reject);
        });
        subscriptions.push(subscription);
      }

      queuedUtteranceId.catch(reject);
      // An engine whose process has ended sends no `tts-cancel` event.
      stopSignal.addEventListener('abort', () => resolve());
      listenForEnd('tts-finish', resolve);
      listenForEnd('tts-cancel', resolve);
      // The iOS module does not declare this event and logs an error for it.
      if (Platform.OS === 'android') {
        listenForEnd('tts-error', () =>
          reject(new Error('The speech engine reported tts-error')),
        );
      }
      timeoutId = setTimeout(() => {
        reject(new Error(`No end event within ${UTTERANCE_TIMEOUT_MS} ms`));
        stopSpeech().catch(reject);
      }, UTTERANCE_TIMEOUT_MS);
    });
  } finally {
    clearTimeout(timeoutId);
    subscriptions.forEach(subscription => subscription.remove());
  }
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  let stopController = new AbortController();
  // iOS has no query for the switch, and reports it only in the foreground.
  let isSilentSwitchOn = false;
  addSilentListener(({ isMuted }) => {
    isSilentSwitchOn = isMuted;
  });

  return {
    async speak(text, language) {
      stopController = new AbortController();
      const { signal } = stopController;
      await Tts.getInitStatus();
      await Tts.setDefaultLanguage(VOICE_LOCALES[language]);
      // 'obey' would also silence a locked iPhone, so callers use isSilenced.
      await Tts.setIgnoreSilentSwitch('ignore');
      await Tts.setDucking(true);
      if (!signal.aborted) {
        await speakToEnd(text, signal);
      }
    },

    async stop() {
      stopController.abort();
      await stopSpeech();
    },

    async isSilenced() {
      return Platform.OS === 'ios'
        ? isSilentSwitchOn
        : (await getRingerMode()) !== RINGER_MODE.normal;
    },
  };
}
