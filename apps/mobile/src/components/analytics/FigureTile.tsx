import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import { Caption, Inline, Panel, Tag, Text } from '../ui';
import { describeChange } from './change';
import { noValue, type FigureLook } from './figures';

interface Props {
  label: string;
  look: FigureLook;
  total: number | null;
  previous: number | null;
  selected: boolean;
  onPress: () => void;
}

export function FigureTile({ label, look, total, previous, selected, onPress }: Props) {
  const value = total === null ? noValue : look.formatShort(total);
  const change = describeChange(total, previous, look);
  return (
    <Panel
      role="radio"
      aria-checked={selected}
      aria-label={change ? `${label}: ${value}, ${change.spoken}` : `${label}: ${value}`}
      onPress={onPress}
      style={[styles.tile, selected && styles.selected]}
    >
      <Caption style={styles.label}>{label}</Caption>
      <Text variant="section" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Inline style={styles.change}>
        {change && <Tag label={change.label} tone={change.tone} icon={change.icon} />}
      </Inline>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, gap: space.tight, padding: 14 },
  selected: { borderColor: colors.navy, borderWidth: 2, padding: 13 },
  label: { flexGrow: 1 },
  change: { minHeight: space.section },
});
