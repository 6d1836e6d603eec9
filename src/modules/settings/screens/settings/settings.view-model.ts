import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { useRuntime } from '../../../../store/runtime.context';
import type { UserProfile } from '../../../auth/store/account.slice';
import { selectUser } from '../../../auth/store/session.selector';
import { selectSettings } from '../../store/settings.selector';
import type { Settings } from '../../store/settings.slice';
import { updateSettings } from '../../store/settings.thunk';

type AccountSheet = 'displayName' | 'signOut' | 'deleteAccount';

interface SettingsViewModel {
  user: UserProfile | null;
  settings: Settings;
  visibleSheet: AccountSheet | null;
  isTestingAlert: boolean;
  changeSettings(changes: Partial<Settings>): void;
  sendTestAlert(): void;
  openSheet(sheet: AccountSheet): void;
  closeSheet(): void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const dispatch = useAppDispatch();
  const { alertMonitor } = useRuntime();
  const [visibleSheet, setVisibleSheet] = useState<AccountSheet | null>(null);
  const testAlert = useMutation({ mutationFn: alertMonitor.sendTestAlert });
  return {
    user: useAppSelector(selectUser),
    settings: useAppSelector(selectSettings),
    visibleSheet,
    isTestingAlert: testAlert.isPending,
    changeSettings: changes => dispatch(updateSettings(changes)),
    sendTestAlert: testAlert.mutate,
    openSheet: setVisibleSheet,
    closeSheet: () => setVisibleSheet(null),
  };
}
