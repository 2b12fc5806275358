import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { Icon } from '../ui';

/** Even rows of at most six, so eight slots are two rows of four. Long cards take ten to a row. */
function columnsFor(slots: number) {
  if (slots > 18) return 10;
  return Math.ceil(slots / Math.ceil(slots / 6));
}

export function StampSlots({ stamps, stampsRequired }: { stamps: number; stampsRequired: number }) {
  const columns = columnsFor(stampsRequired);
  const iconSize = columns > 6 ? 12 : 20;
  // Rounded down, because a sum a hair over 100% would wrap the row.
  const width = `${Math.floor(1000 / columns) / 10}%` as const;

  return (
    <View style={styles.slots} aria-hidden>
      {Array.from({ length: stampsRequired }, (_, slot) => {
        const isStamped = slot < stamps;
        const isGift = slot === stampsRequired - 1;
        return (
          <View key={slot} style={[styles.cell, { width }]}>
            <View style={[styles.slot, isGift && styles.gift, isStamped && styles.stamped]}>
              {isGift && <Icon name="gift" size={iconSize} color={isStamped ? 'navy' : 'gold'} />}
              {isStamped && !isGift && <Icon name="checkmark-sharp" size={iconSize} />}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, marginHorizontal: -2 },
  cell: { alignItems: 'center', paddingHorizontal: 2 },
  slot: {
    width: '100%',
    maxWidth: 44,
    maxHeight: 44,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.hairlineOnNavy,
  },
  gift: { borderColor: colors.gold },
  stamped: { borderColor: colors.gold, backgroundColor: colors.gold },
});
