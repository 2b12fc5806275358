import { resourceTypes, type ResourceType } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { Field } from '../forms';
import { Chip, Inline } from '../ui';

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
      <Inline gap="small" wrap role="radiogroup">
        {resourceTypes.map((type) => (
          <Chip
            key={type}
            label={t(`resources.types.${type}`)}
            selected={type === value}
            onPress={() => type !== value && onChange(type)}
          />
        ))}
      </Inline>
    </Field>
  );
}
