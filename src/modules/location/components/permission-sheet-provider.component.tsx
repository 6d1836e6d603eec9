import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useContext,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, type IconName } from '../../../shared/components';

export interface PermissionExplanation {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
}

/** Shows the sheet and resolves to whether the user confirmed it. */
type ExplainPermission = (
  explanation: PermissionExplanation,
) => Promise<boolean>;

interface PendingExplanation {
  explanation: PermissionExplanation;
  resolve: (isConfirmed: boolean) => void;
}

const PermissionSheetContext = createContext<ExplainPermission | null>(null);

/** Hosts the sheet that precedes each system permission prompt. */
export function PermissionSheetProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingExplanation | null>(null);

  const explainPermission = useCallback<ExplainPermission>(
    explanation => new Promise(resolve => setPending({ explanation, resolve })),
    [],
  );

  function closeSheet(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <PermissionSheetContext value={explainPermission}>
      {children}
      {pending && (
        <ConfirmSheet
          key={pending.explanation.title}
          isVisible
          {...pending.explanation}
          cancelLabel={t('location.notNow')}
          onConfirm={() => closeSheet(true)}
          onClose={() => closeSheet(false)}
        />
      )}
    </PermissionSheetContext>
  );
}

export function usePermissionSheet(): ExplainPermission {
  const explainPermission = useContext(PermissionSheetContext);
  if (!explainPermission) {
    throw new Error('usePermissionSheet requires a PermissionSheetProvider');
  }
  return explainPermission;
}
