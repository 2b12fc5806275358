import type { Analytics } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes, space } from '../../theme';
import { Caption, Icon, Panel, Text, Touchable } from '../ui';
import { figureNames, noValue, useFigureLooks, type FigureName } from './figures';

export interface Sorting {
  by: FigureName;
  order: 'highestFirst' | 'lowestFirst';
}

interface Props {
  branches: Analytics['branches'];
  sorting: Sorting;
  onSort: (sorting: Sorting) => void;
}

/** A branch without a value comes last in either order. */
function sortBranches(branches: Analytics['branches'], { by, order }: Sorting) {
  const sign = order === 'highestFirst' ? -1 : 1;
  const ranked = branches
    .filter((branch) => branch[by] !== null)
    .sort((first, second) => sign * ((first[by] ?? 0) - (second[by] ?? 0)));
  return [...ranked, ...branches.filter((branch) => branch[by] === null)];
}

/** The names stay put while the figures scroll sideways, so every row has one fixed height. */
export function BranchTable({ branches, sorting, onSort }: Props) {
  const { t } = useTranslation();
  const looks = useFigureLooks();
  const { fontScale } = useWindowDimensions();
  const cell = [styles.cell, { height: sizes.control * Math.max(1, fontScale) }];
  const rows = sortBranches(branches, sorting);

  function sortBy(by: FigureName) {
    const isReversing = sorting.by === by && sorting.order === 'highestFirst';
    onSort({ by, order: isReversing ? 'lowestFirst' : 'highestFirst' });
  }

  function column(name: FigureName) {
    const label = t(`analytics.figures.${name}`);
    const isSorted = name === sorting.by;
    return (
      <View key={name} style={isSorted && styles.sorted}>
        <Touchable
          aria-label={t(`analytics.sorting.${isSorted ? sorting.order : 'sortBy'}`, { label })}
          onPress={() => sortBy(name)}
          style={[cell, styles.figure]}
        >
          {isSorted && <Icon name={sorting.order === 'highestFirst' ? 'arrow-down' : 'arrow-up'} size={14} />}
          <Caption
            color={isSorted ? 'navy' : 'secondary'}
            numberOfLines={2}
            style={[styles.heading, { maxWidth: 84 * fontScale }]}
          >
            {label}
          </Caption>
        </Touchable>
        {rows.map((branch) => {
          const value = branch[name];
          const shown = value === null ? noValue : looks[name].formatShort(value);
          return (
            <View
              key={branch.branchId}
              accessible
              aria-label={`${branch.name}, ${label}: ${shown}`}
              style={[cell, styles.figure, styles.ruled]}
            >
              <Text variant={isSorted ? 'strong' : 'body'}>{shown}</Text>
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <Panel style={styles.table}>
      <View style={styles.names}>
        <View style={cell}>
          <Caption>{t('common.branch')}</Caption>
        </View>
        {rows.map(({ branchId, name }) => (
          <View key={branchId} style={[cell, styles.ruled]}>
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView horizontal>{figureNames.map(column)}</ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden' },
  names: { width: '34%', borderRightWidth: 1, borderColor: colors.hairline },
  cell: { flexDirection: 'row', alignItems: 'center', gap: space.tight, paddingHorizontal: space.gap },
  figure: { justifyContent: 'flex-end' },
  heading: { textAlign: 'right' },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  sorted: { backgroundColor: colors.recessed },
});
