import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/membership';
import { ChoiceField, NumberField } from '../forms';
import type { GroupFormState } from '../../lib/groups/form-values';

export function RuleFields({ form }: { form: GroupFormState }) {
  const { t } = useTranslation();
  const branches = useMembership().branches.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      <NumberField
        form={form}
        name="rule.inactiveDays"
        label={t('groups.inactiveDays')}
        placeholder={t('groups.any')}
        next="rule.minStamps"
      />
      <NumberField
        form={form}
        name="rule.minStamps"
        label={t('groups.minStamps')}
        placeholder={t('groups.any')}
      />
      <ChoiceField
        form={form}
        name="rule.branchId"
        label={t('groups.branchVisited')}
        choices={[{ value: null, label: t('groups.any') }, ...branches]}
      />
    </>
  );
}
