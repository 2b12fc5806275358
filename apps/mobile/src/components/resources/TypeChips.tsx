import { resourceTypes, type ResourceType } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { Field } from '../forms';
import { ChipGroup } from '../ui';

export function TypeChips({
  value,
  onChange,
}: {
  value: ResourceType;
  onChange: (type: ResourceType) => void;
}) {
  const { t } = useTranslation();
  return (
    <Field label={t('resources.type')}>
      <ChipGroup
        choices={resourceTypes.map((type) => ({ value: type, label: t(`resources.types.${type}`) }))}
        value={value}
        onChange={(type) => type !== value && onChange(type)}
      />
    </Field>
  );
}
