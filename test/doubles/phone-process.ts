export type OperatingSystem = 'ios' | 'android';
type AppStatus = 'active' | 'inactive' | 'background';

export interface PhoneProcess {
  os: OperatingSystem;
  reactNative: typeof import('react-native');
  registerNativeModule(name: string, nativeModule: object): void;
  emitNativeEvent(name: string, payload: unknown): void;
  setAppState(state: AppStatus): void;
  runHeadlessTask(name: string, payload: object): Promise<void>;
}

/**
 * Resets the module registry, as a new process does. The doubles replace native
 * modules only, so a later `require` runs each library's real JavaScript.
 */
export function startPhoneProcess(
  os: OperatingSystem,
  initialAppState: AppStatus = 'active',
): PhoneProcess {
  jest.resetModules();
  const reactNative = require('react-native');
  const { AppRegistry, AppState, DeviceEventEmitter } = reactNative;
  const headlessTasks = new Map();

  reactNative.Platform.OS = os;
  AppState.currentState = initialAppState;
  AppState.addEventListener = (_type: string, listener: () => void) =>
    DeviceEventEmitter.addListener('appStateChange', listener);
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));

  return {
    os,
    reactNative,
    registerNativeModule(name, nativeModule) {
      reactNative.NativeModules[name] = {
        addListener() {},
        removeListeners() {},
        ...nativeModule,
      };
    },
    emitNativeEvent: (name, payload) => DeviceEventEmitter.emit(name, payload),
    setAppState(state) {
      AppState.currentState = state;
      DeviceEventEmitter.emit('appStateChange', state);
    },
    runHeadlessTask: (name, payload) => headlessTasks.get(name)()(payload),
  };
}

export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}
