import type {
  NotificationOptions,
  NotificationPermission,
  Notifier,
  SpeechSynthesizer,
} from '../../src/core/services';
import type { Language } from '../../src/shared/i18n';
import { createBufferedEmitter } from './emitter';

export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'granted';
  notifications: ({ title: string; body: string } & NotificationOptions)[] = [];
  private presses = createBufferedEmitter<string>();
  onPress = this.presses.subscribe;
  emitPress = this.presses.emit;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = 'granted';
    return this.permission;
  }

  async notify(title: string, body: string, options: NotificationOptions) {
    this.notifications.push({ title, body, ...options });
  }
}

export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  isDeviceSilenced = false;
  utterances: { text: string; language: Language }[] = [];
  stopCount = 0;

  async speak(text: string, language: Language) {
    this.utterances.push({ text, language });
  }

  async stop() {
    this.stopCount += 1;
  }

  async isSilenced() {
    return this.isDeviceSilenced;
  }
}
