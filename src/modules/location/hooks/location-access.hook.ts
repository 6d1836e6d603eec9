import { useTranslation } from 'react-i18next';
import type { Coordinates } from '../../../shared/geo';
import { useAppSelector } from '../../../store/hooks';
import { useRuntime } from '../../../store/runtime.context';
import {
  selectHasLocationAccess,
  selectLocationIssue,
} from '../store/location.selector';
import { usePermissionRequest } from './permission-request.hook';

export interface LocationAccess {
  /** Location is permitted, precise and switched on. */
  hasAccess: boolean;
  /** Resolves to `hasAccess` after the explanation sheet and the system prompt, if either is needed. */
  requestAccess(): Promise<boolean>;
  /** Requests access first. Resolves to null without access or without a usable fix. */
  getCurrentPosition(): Promise<Coordinates | null>;
}

export function useLocationAccess(): LocationAccess {
  const { t } = useTranslation();
  const { store, services, alertMonitor } = useRuntime();
  const requestPermission = usePermissionRequest();
  const hasAccess = useAppSelector(selectHasLocationAccess);

  async function requestAccess(): Promise<boolean> {
    await alertMonitor.refreshStatus();
    const issue = selectLocationIssue(store.getState());
    if (issue) {
      const canPrompt = issue === 'notAsked' || issue === 'denied';
      const textGroup = canPrompt ? 'request' : issue;
      await requestPermission({
        icon: 'location-outline',
        title: t(`location.sheet.${textGroup}.title`),
        message: t(`location.sheet.${textGroup}.message`),
        showSystemPrompt: canPrompt
          ? () => services.location.requestForegroundPermission()
          : undefined,
      });
    }
    return selectHasLocationAccess(store.getState());
  }

  async function getCurrentPosition(): Promise<Coordinates | null> {
    return (await requestAccess()) ? alertMonitor.getCurrentPosition() : null;
  }

  return { hasAccess, requestAccess, getCurrentPosition };
}
