import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useActiveBranches, useCurrentBranch } from '../../hooks/membership';
import { usePreferences } from '../../stores/preferences';
import { colors, radius, sizes, space } from '../../theme';
import { Icon, OptionRow, RowGroup, Sheet, Text, Touchable } from '../ui';

export function BranchPicker() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const branches = useActiveBranches();
  const current = useCurrentBranch();
  if (!current) return null;

  function choose(branchId: string) {
    usePreferences.setState({ branchId });
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={t('navigation.currentBranch', { name: current.name })}
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      >
        <Text variant="label" numberOfLines={1}>
          {current.name}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <Sheet title={t('navigation.chooseBranch')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {branches.map(({ id, name }) => (
            <OptionRow
              key={id}
              icon="location-outline"
              label={name}
              selected={id === current.id}
              onPress={() => choose(id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    maxWidth: '46%',
    minHeight: sizes.target,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.recessed,
  },
});
