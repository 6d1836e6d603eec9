import type { PhoneProcess } from './phone-process';

const IOS_EVENT_NAMES = ['tts-start', 'tts-finish', 'tts-cancel'];
const NORMAL_RINGER_MODE = 2;

/** Follows TextToSpeechModule.java, TextToSpeech.m and react-native-volume-manager. */
export function installSpeechDouble(phone: PhoneProcess) {
  let isEngineReady = phone.os === 'ios';
  let language = '';
  let isDucking = false;

  const double = {
    hasEngine: true,
    hasAudioFocus: true,
    /** An engine whose process has ended sends no event. */
    hasEngineCrashed: false,
    installedLanguages: ['en-US', 'es-MX'],
    ringerMode: NORMAL_RINGER_MODE,
    silentSwitchBehavior: 'inherit',
    listenerCount: 0,
    utterances: [] as { text: string; language: string; isDucking: boolean }[],

    endUtterance(eventName: string, utteranceId?: number) {
      phone.emitNativeEvent(eventName, {
        utteranceId: utteranceId ?? double.utterances.length,
      });
    },

    setSilentSwitch(isMuted: boolean) {
      phone.emitNativeEvent('RNVMSilentEvent', { isMuted });
    },
  };

  function assertState(condition: boolean, code: string) {
    if (!condition) {
      throw Object.assign(new Error(code), { code });
    }
  }

  phone.registerNativeModule('TextToSpeech', {
    addListener(eventName: string) {
      assertState(
        phone.os === 'android' || IOS_EVENT_NAMES.includes(eventName),
        'unsupported_event',
      );
      double.listenerCount += 1;
    },
    removeListeners(count: number) {
      double.listenerCount -= count;
    },
    async getInitStatus() {
      assertState(double.hasEngine, 'no_engine');
      isEngineReady = true;
    },
    async setDefaultLanguage(locale: string) {
      assertState(isEngineReady, 'not_ready');
      assertState(
        double.installedLanguages.includes(locale),
        'lang_missing_data',
      );
      language = locale;
    },
    async setDucking(value: boolean) {
      assertState(isEngineReady, 'not_ready');
      isDucking = value;
    },
    async setIgnoreSilentSwitch(behavior: string) {
      double.silentSwitchBehavior = behavior;
    },
    async speak(text: string) {
      assertState(double.hasAudioFocus, 'audio_focus_refused');
      return double.utterances.push({ text, language, isDucking });
    },
    async stop() {
      assertState(isEngineReady, 'not_ready');
      if (!double.hasEngineCrashed) {
        double.endUtterance('tts-cancel');
      }
    },
  });
  phone.registerNativeModule('VolumeManager', {
    getRingerMode: async () => double.ringerMode,
  });
  phone.registerNativeModule('VolumeManagerSilentListener', {});

  return double;
}
