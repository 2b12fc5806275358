import { importLimits, type ImportResult, type SkippedRow } from '@mohur/contract';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dotted, formatNumber } from '../../lib/format';
import { space } from '../../theme';
import { bodyPadding, Caption, Column, Divider, Text } from '../ui';

export type Outcome = 'created' | 'updated' | 'skipped';

function SkippedLine({ row, reason, value }: SkippedRow) {
  const { t } = useTranslation();
  return (
    <Column gap="none" style={styles.line}>
      <Text variant="label">{dotted(t('importing.row', { row }), value)}</Text>
      <Caption>{t(`importing.reasons.${reason}`, { mostStamps: importLimits.openingStamps })}</Caption>
    </Column>
  );
}

interface Props {
  result: ImportResult;
  outcome: Outcome;
  /** Scrolls away above the list. */
  children: ReactNode;
}

/** Every skipped row, or the first names of what is created or updated. */
export function OutcomeList({ result, outcome, children }: Props) {
  const { t } = useTranslation();
  const lines = outcome === 'skipped' ? result.skipped : (result.examples?.[outcome] ?? []);
  const unlisted = outcome === 'skipped' ? 0 : result[outcome] - lines.length;

  return (
    <FlashList<SkippedRow | string>
      data={lines}
      renderItem={({ item }) =>
        typeof item === 'string' ? <Text style={styles.line}>{item}</Text> : <SkippedLine {...item} />
      }
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<Column gap="margin">{children}</Column>}
      ListFooterComponent={
        unlisted > 0 ? <Caption>{t('importing.more', { number: formatNumber(unlisted) })}</Caption> : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={bodyPadding}
    />
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.gap },
});
