import type { OptionGroup } from '@mohur/contract';
import { StyleSheet } from 'react-native';
import { useLocalize } from '../../hooks/wording';
import { haptics } from '../../lib/announcements';
import { formatPriceDifference } from '../../lib/format';
import { colors, radius, sizes, space } from '../../theme';
import { Field } from '../forms';
import { Caption, Inline, Text, Touchable } from '../ui';

function afterTapping(choiceId: string, group: OptionGroup, chosenIds: string[]) {
  if (group.kind === 'one')
    return [...chosenIds.filter((id) => !group.choices.some((choice) => choice.id === id)), choiceId];
  return chosenIds.includes(choiceId) ? chosenIds.filter((id) => id !== choiceId) : [...chosenIds, choiceId];
}

interface Props {
  group: OptionGroup;
  currency: string;
  /** Of all the product's groups. */
  chosenIds: string[];
  onChange: (chosenIds: string[]) => void;
}

export function OptionTiles({ group, currency, chosenIds, onChange }: Props) {
  const localize = useLocalize();

  function tap(choiceId: string) {
    haptics.tick();
    onChange(afterTapping(choiceId, group, chosenIds));
  }

  return (
    <Field label={localize(group.name)}>
      <Inline gap="small" wrap role={group.kind === 'one' ? 'radiogroup' : undefined} style={styles.tiles}>
        {group.choices.map(({ id, name, priceDifference }) => {
          const isChosen = chosenIds.includes(id);
          return (
            <Touchable
              key={id}
              role={group.kind === 'one' ? 'radio' : 'checkbox'}
              aria-checked={isChosen}
              onPress={() => tap(id)}
              style={[styles.tile, group.choices.length === 3 && styles.third, isChosen && styles.chosen]}
            >
              <Text variant="label" color={isChosen ? 'onNavy' : 'navy'} centered>
                {localize(name)}
              </Text>
              {priceDifference !== 0 && (
                <Caption color={isChosen ? 'secondaryOnNavy' : 'secondary'} centered>
                  {formatPriceDifference(priceDifference, currency)}
                </Caption>
              )}
            </Touchable>
          );
        })}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'center',
    minHeight: sizes.control,
    padding: space.small,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  third: { flexBasis: '28%' },
  chosen: { borderColor: colors.navy, backgroundColor: colors.navy },
});
