import type {
  AppLifecycle,
  Clipboard,
  DeviceLocale,
  FileService,
  Links,
  NetworkMonitor,
  OutputFile,
  PickedFile,
  ScreenWakeLock,
} from '../../src/core/services';
import type { Coordinates } from '../../src/shared/geo';
import { createBufferedEmitter, createEmitter } from './emitter';

export class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true;
  private changes = createEmitter<[boolean]>();

  onChange(listener: (isOnline: boolean) => void) {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}

export class FakeLifecycle implements AppLifecycle {
  private isInForeground = true;
  private changes = createEmitter<[boolean]>();
  onChange = this.changes.subscribe;

  isForeground() {
    return this.isInForeground;
  }

  setForeground(isForeground: boolean) {
    this.isInForeground = isForeground;
    this.changes.emit(isForeground);
  }
}

export class FakeLocale implements DeviceLocale {
  languageCodes = ['en'];

  getLanguageCodes() {
    return this.languageCodes;
  }
}

export class FakeClipboard implements Clipboard {
  copiedTexts: string[] = [];

  copyText(text: string) {
    this.copiedTexts.push(text);
  }
}

export class FakeWakeLock implements ScreenWakeLock {
  isHeld = false;

  acquire() {
    this.isHeld = true;
  }

  release() {
    this.isHeld = false;
  }
}

export class FakeLinks implements Links {
  destinations: Coordinates[] = [];
  settingsOpenCount = 0;
  private urls = createBufferedEmitter<string>();
  onOpen = this.urls.subscribe;
  emitUrl = this.urls.emit;

  async openDirections(destination: Coordinates) {
    this.destinations.push(destination);
  }

  async openSystemSettings() {
    this.settingsOpenCount += 1;
  }
}

export class FakeFileService implements FileService {
  fileToPick: PickedFile | null = null;
  savedFiles: OutputFile[] = [];

  async pickSpreadsheet() {
    return this.fileToPick;
  }

  async saveFile(file: OutputFile) {
    this.savedFiles.push(file);
    return true;
  }
}
