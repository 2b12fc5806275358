import {
  contentLanguages,
  programStatuses,
  roles,
  type ActivityChange,
  type ActivityField,
} from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useMoney, usePlaceOfZone } from '../../hooks/wording';
import { formatPhone } from '../../lib/format';
import { Caption } from '../ui';

type Value = ActivityChange['from'];

const isOneOf = <Option extends string>(options: readonly Option[], value: Value): value is Option =>
  options.some((option) => option === value);

function useValueWording(field: ActivityField) {
  const { t } = useTranslation();
  const money = useMoney();
  const placeOf = usePlaceOfZone();

  return (value: Value): string => {
    if (value === null) return t('activity.nothing');
    if (field === 'price') return money(Number(value));
    if (field === 'phone') return formatPhone(String(value));
    if (field === 'timezone') return placeOf(String(value)).city;
    if (field === 'active') return t(value ? 'branches.active' : 'branches.states.deactivated');
    if (field === 'rewardValidityDays')
      return value ? t('common.dayCount', { count: Number(value) }) : t('activity.noExpiry');
    if (field === 'role' && isOneOf(roles, value)) return t(`common.roles.${value}`);
    if (field === 'status' && isOneOf(programStatuses, value)) return t(`programs.statuses.${value}`);
    if (field === 'defaultLanguage' && isOneOf(contentLanguages, value))
      return t(`common.languages.${value}`);
    return String(value);
  };
}

export function ChangeLine({ field, from, to }: ActivityChange) {
  const { t } = useTranslation();
  const word = useValueWording(field);
  const withoutEarlierValue = to === null ? 'activity.updated' : 'activity.set';

  return (
    <Caption color="navy">
      {t(from === null ? withoutEarlierValue : 'activity.changed', {
        field: t(`activity.fields.${field}`),
        from: word(from),
        to: word(to),
      })}
    </Caption>
  );
}
