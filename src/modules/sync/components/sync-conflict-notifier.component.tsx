import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListGroup,
  RowLayout,
  Sheet,
} from '../../../shared/components';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectConflicts } from '../store/sync.selector';
import { conflictsAcknowledged } from '../store/sync.slice';

/** A sheet and not a toast, because a driver who misses it would trust a code that was replaced. */
export function SyncConflictNotifier(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const conflicts = useAppSelector(selectConflicts);

  function acknowledgeConflicts(): void {
    dispatch(conflictsAcknowledged());
  }

  return (
    <Sheet
      isVisible={conflicts.length > 0}
      icon="phone-portrait-outline"
      tone="warning"
      title={t('sync.conflict.title')}
      message={t('sync.conflict.message')}
      onClose={acknowledgeConflicts}
    >
      <ListGroup>
        {conflicts.map(({ label, kind }, index) => (
          <RowLayout
            key={index}
            label={label}
            description={t(`sync.conflict.${kind}`)}
          />
        ))}
      </ListGroup>
      <Button label={t('sync.conflict.close')} onPress={acknowledgeConflicts} />
    </Sheet>
  );
}
