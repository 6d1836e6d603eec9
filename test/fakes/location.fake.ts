import type {
  BackgroundTrackingOptions,
  LocationFix,
  LocationPermission,
  LocationProvider,
  LocationStatus,
} from '../../src/core/services';
import type { Coordinates } from '../../src/shared/geo';
import { createEmitter } from './emitter';

export class FakeLocationProvider implements LocationProvider {
  status: LocationStatus = {
    permission: 'background',
    isPrecise: true,
    isEnabled: true,
  };
  /** The permission after the user answers each prompt. */
  promptResults: Record<'foreground' | 'background', LocationPermission> = {
    foreground: 'foreground',
    background: 'background',
  };
  permissionRequests: ('foreground' | 'background')[] = [];
  trackingMode: 'off' | 'foreground' | 'background' = 'off';
  backgroundOptions: BackgroundTrackingOptions | null = null;
  currentFix: LocationFix | null = null;

  private fixes = createEmitter<[LocationFix]>();
  private trackingEnds = createEmitter<[]>();
  private statusChanges = createEmitter<[]>();
  onFix = this.fixes.subscribe;
  onBackgroundTrackingEnd = this.trackingEnds.subscribe;
  onStatusChange = this.statusChanges.subscribe;

  async getStatus() {
    return this.status;
  }

  async requestForegroundPermission() {
    this.answerPrompt('foreground');
  }

  async requestBackgroundPermission() {
    this.answerPrompt('background');
  }

  async getCurrentFix() {
    if (!this.currentFix) {
      throw new Error('getCurrentFix timed out');
    }
    return this.currentFix;
  }

  async startForegroundTracking() {
    this.trackingMode = 'foreground';
  }

  async startBackgroundTracking(options: BackgroundTrackingOptions) {
    this.trackingMode = 'background';
    this.backgroundOptions = options;
  }

  async stopTracking() {
    this.trackingMode = 'off';
  }

  /** As on a phone, listeners receive the fix only while tracking. */
  async emitFix(fix: Coordinates & Partial<LocationFix>) {
    this.currentFix = { accuracyFt: 30, ageMs: 0, ...fix };
    if (this.trackingMode !== 'off') {
      await this.fixes.emit(this.currentFix);
    }
  }

  async endBackgroundTracking() {
    this.trackingMode = 'off';
    await this.trackingEnds.emit();
  }

  async setStatus(changes: Partial<LocationStatus>) {
    this.status = { ...this.status, ...changes };
    await this.statusChanges.emit();
  }

  private answerPrompt(prompt: 'foreground' | 'background') {
    this.permissionRequests.push(prompt);
    this.status = { ...this.status, permission: this.promptResults[prompt] };
  }
}
