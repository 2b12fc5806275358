import { menuLimits, optionKinds } from '@mohur/contract';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProductFormState } from '../../hooks/product-form';
import { confirm } from '../../stores/confirmation';
import { ChoiceField, LocalizedTextField } from '../forms';
import { Button, Caption, Column, IconButton, Inline, Panel, Section } from '../ui';
import { OptionChoiceField } from './OptionChoiceField';

const blankChoice = { name: {}, priceDifference: '' };

function OptionGroupField({
  form,
  index,
  onRemove,
}: {
  form: ProductFormState;
  index: number;
  onRemove: () => void;
}) {
  const { t } = useTranslation();
  const path = `optionGroups.${index}` as const;
  const choices = useFieldArray({ control: form.control, name: `${path}.choices`, keyName: 'key' });

  return (
    <Panel>
      <LocalizedTextField form={form} name={`${path}.name`} label={t('menuOptions.groupName')} />
      <ChoiceField
        form={form}
        name={`${path}.kind`}
        label={t('menuOptions.kind')}
        choices={optionKinds.map((value) => ({ value, label: t(`menuOptions.kinds.${value}`) }))}
      />
      <Column gap="none">
        {choices.fields.map(({ key }, position) => (
          <OptionChoiceField
            key={key}
            form={form}
            path={`${path}.choices.${position}`}
            number={position + 1}
            onRemove={choices.fields.length > 1 ? () => choices.remove(position) : undefined}
          />
        ))}
      </Column>
      <Inline gap="small">
        <Button
          compact
          fill
          variant="secondary"
          icon="add"
          label={t('menuOptions.addChoice')}
          disabled={choices.fields.length >= menuLimits.choices}
          onPress={() => choices.append(blankChoice)}
        />
        <IconButton icon="trash-outline" label={t('menuOptions.removeGroup')} onPress={onRemove} />
      </Inline>
    </Panel>
  );
}

export function OptionGroupsField({ form }: { form: ProductFormState }) {
  const { t } = useTranslation();
  const groups = useFieldArray({ control: form.control, name: 'optionGroups', keyName: 'key' });

  async function askAndRemove(index: number) {
    const agreed = await confirm({
      title: t('menuOptions.removeGroupTitle'),
      message: t('menuOptions.removeGroupMessage'),
      action: t('common.remove'),
      destructive: true,
    });
    if (agreed) groups.remove(index);
  }

  return (
    <Section title={t('menuOptions.title')}>
      <Caption>{t('menuOptions.hint')}</Caption>
      {groups.fields.map(({ key }, index) => (
        <OptionGroupField key={key} form={form} index={index} onRemove={() => askAndRemove(index)} />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('menuOptions.addGroup')}
        disabled={groups.fields.length >= menuLimits.optionGroups}
        onPress={() => groups.append({ name: {}, kind: 'one', choices: [blankChoice] })}
      />
    </Section>
  );
}
