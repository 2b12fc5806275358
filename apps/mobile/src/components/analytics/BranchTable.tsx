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
function useCellStyle() {
  const { fontScale } = useWindowDimensions();
  return [styles.cell, { height: sizes.control * Math.max(1, fontScale) }];
}

function FigureColumn({ name, branches, sorting, onSort }: Props & { name: FigureName }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const look = useFigureLooks()[name];
  const cell = useCellStyle();
  const label = t(`analytics.figures.${name}`);
  const isSorted = name === sorting.by;
  const nextOrder = isSorted && sorting.order === 'highestFirst' ? 'lowestFirst' : 'highestFirst';
  return (
    <View style={isSorted && styles.sorted}>
      <Touchable
        aria-label={t(`analytics.sorting.${isSorted ? sorting.order : 'sortBy'}`, { label })}
        onPress={() => onSort({ by: name, order: nextOrder })}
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
      {branches.map((branch) => {
        const value = branch[name];
        const shown = value === null ? noValue : look.formatShort(value);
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

export function BranchTable({ branches, sorting, onSort }: Props) {
  const { t } = useTranslation();
  const cell = useCellStyle();
  const rows = sortBranches(branches, sorting);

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
      <ScrollView horizontal>
        {figureNames.map((name) => (
          <FigureColumn key={name} name={name} branches={rows} sorting={sorting} onSort={onSort} />
        ))}
      </ScrollView>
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
