import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  ListGroup,
  Notice,
  spellCode,
} from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { useAppSelector } from '../../../store/hooks';
import type { AddressFields } from '../../address/store/address.types';
import { selectUser } from '../../auth/store/session.selector';

export type PublishedFields = Pick<
  AddressFields,
  'street' | 'unitInfo' | 'gateCode' | 'extraCodes' | 'instructions'
>;

interface PreviewRow {
  label: string;
  value: string;
  isCode?: boolean;
}

/** Lists every value that sharing publishes, and names the ones that it does not. */
export function SharePreview({
  fields,
}: {
  fields: PublishedFields;
}): ReactNode {
  const { t } = useTranslation();
  const displayName = useAppSelector(
    state => selectUser(state)?.displayName ?? '',
  );
  const rows: PreviewRow[] = [
    {
      label: t('hub.share.location'),
      value: fields.street || t('hub.share.pinOnly'),
    },
    { label: t('hub.share.unitInfo'), value: fields.unitInfo },
    { label: t('common.gateCode'), value: fields.gateCode, isCode: true },
    ...fields.extraCodes.map(({ label, code }) => ({
      label: label || t('common.otherCode'),
      value: code,
      isCode: true,
    })),
    { label: t('common.instructions'), value: fields.instructions },
    { label: t('hub.share.displayName'), value: displayName },
  ];
  return (
    <>
      <ListGroup title={t('hub.share.visibleTitle')}>
        {rows
          .filter(row => row.value !== '')
          .map(({ label, value, isCode }, index) => (
            <View key={index} style={styles.row}>
              <AppText
                variant="secondary"
                color="textMuted"
                style={styles.text}
              >
                {label}
              </AppText>
              <AppText
                variant={isCode ? 'code' : 'action'}
                aria-label={isCode ? spellCode(value) : undefined}
                style={styles.text}
              >
                {value}
              </AppText>
            </View>
          ))}
      </ListGroup>
      <Notice
        icon="lock-closed-outline"
        tone="success"
        message={t('hub.share.private')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { maxWidth: '100%' },
});
