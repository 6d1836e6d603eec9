import type { Language } from '../../shared/i18n';

export interface SpeechSynthesizer {
  /** Resolves when the utterance ends. Rejects when the device cannot speak it. */
  speak(text: string, language: Language): Promise<void>;
  /** Resolves the pending `speak`. */
  stop(): Promise<void>;
  isSilenced(): Promise<boolean>;
}
