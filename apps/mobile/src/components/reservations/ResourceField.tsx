import { labelKeyOf, longestResourceLabel, type Vacancies, type VacanciesQuery } from '@mohur/contract';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useVacancies } from '../../hooks/reservations';
import { dotted } from '../../lib/format';
import { colors, radius, space } from '../../theme';
import { Field, useField, type FieldProps } from '../forms';
import { Caption, Icon, Inline, Notice, Text, TextBox, Touchable } from '../ui';

interface OptionProps {
  resource: Vacancies['resources'][number];
  selected: boolean;
  onPress: () => void;
}

function ResourceOption({ resource: { label, capacity, isFree }, selected, onPress }: OptionProps) {
  const { t } = useTranslation();
  const vacancy = t(isFree ? 'reservations.free' : 'reservations.taken');
  const vacancyColor = isFree ? 'success' : 'danger';
  const quietColor = selected ? 'secondaryOnNavy' : 'secondary';

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={dotted(label, t('resources.holds', { capacity }), vacancy)}
      onPress={onPress}
      style={[styles.option, !isFree && styles.taken, selected && styles.selected]}
    >
      <Inline gap="tight">
        <Text variant="label" color={selected ? 'onNavy' : 'navy'}>
          {label}
        </Text>
        <Icon name="person-outline" size={11} color={quietColor} />
        <Caption color={quietColor}>{capacity}</Caption>
      </Inline>
      <Caption color={selected ? 'onNavy' : vacancyColor}>{vacancy}</Caption>
    </Touchable>
  );
}

interface Props<Values extends FieldValues, Output> extends Omit<FieldProps<Values, Output>, 'label'> {
  slot: VacanciesQuery;
  partySize: number;
}

/** The branch's tables, rooms or services as they stand in the slot, above a box for any other label. */
export function ResourceField<Values extends FieldValues, Output>({
  slot,
  partySize,
  ...props
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const label = t(`resources.types.${slot.resourceType}`);
  const { value, onChange, onBlur, attachInput, frame } = useField({ ...props, label });
  const resources = useVacancies(slot).data?.resources.filter(({ type }) => type === slot.resourceType) ?? [];
  const chosen = resources.find((resource) => labelKeyOf(resource.label) === labelKeyOf(value ?? ''));

  return (
    <Field {...frame}>
      {resources.length > 0 && (
        <Inline gap="small" wrap role="radiogroup">
          {resources.map((resource) => (
            <ResourceOption
              key={resource.id}
              resource={resource}
              selected={resource === chosen}
              onPress={() => onChange(resource === chosen ? '' : resource.label)}
            />
          ))}
        </Inline>
      )}
      {chosen && partySize > chosen.capacity && (
        <Notice
          tone="danger"
          icon="people-outline"
          message={t('reservations.tooLarge', { label: chosen.label, capacity: chosen.capacity, partySize })}
        />
      )}
      <TextBox
        ref={attachInput}
        placeholder={t(resources.length > 0 ? 'reservations.labelHintWithChoices' : 'reservations.labelHint')}
        label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={frame.problem !== undefined}
        maxLength={longestResourceLabel}
        autoCorrect={false}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    minWidth: 82,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.small,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  taken: { backgroundColor: colors.recessed },
  selected: { borderColor: colors.navy, backgroundColor: colors.navy },
});
