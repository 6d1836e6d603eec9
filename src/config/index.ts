import { TurboModuleRegistry, type TurboModule } from 'react-native';
import BuildSettings from 'react-native-config';

export interface PhoneConfig {
  apiUrl: string;
  hasGoogleMapsKey: boolean;
}

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

const DEVELOPMENT_API_PORT = 8000;

/** The host that serves the bundle also runs the development API. */
function getDevelopmentApiUrl(): string {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEVELOPMENT_API_PORT}`;
}

function getApiUrl(isDebugBuild: boolean): string {
  const apiUrl = (BuildSettings.API_URL ?? '').replace(/\/+$/, '');
  if (isDebugBuild) {
    return apiUrl || getDevelopmentApiUrl();
  }
  if (!apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL must start with https:// in a release build, received "${apiUrl}"`,
    );
  }
  return apiUrl;
}

/** Reads the values that the native build compiled in from `.env`. */
export function loadConfig(isDebugBuild: boolean): PhoneConfig {
  return {
    apiUrl: getApiUrl(isDebugBuild),
    hasGoogleMapsKey: Boolean(BuildSettings.GOOGLE_MAPS_API_KEY),
  };
}
