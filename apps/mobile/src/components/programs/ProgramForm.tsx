import {
  programFields,
  programStatuses,
  stampsRequiredRange,
  type Program,
  type ProgramFields,
} from '@mohur/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/forms';
import { useActiveBranchIds } from '../../hooks/membership';
import { useSaveProgram } from '../../hooks/programs';
import { confirm } from '../../stores/confirmation';
import { BranchesField } from '../branches/BranchesField';
import { StampCard } from '../cards/StampCard';
import { ChoiceField, FormScreen, NumberField, StepperField, TextField } from '../forms';
import { TargetImpactNotice } from './TargetImpactNotice';

const blankProgram = {
  name: '',
  terms: '',
  stampsRequired: 8,
  rewardText: '',
  rewardValidityDays: 30,
  status: 'active',
} as const;

export function ProgramForm({ program }: { program?: Program }) {
  const { t } = useTranslation();
  const branchIds = useActiveBranchIds();
  const form = useSchemaForm(programFields, program ?? { ...blankProgram, branchIds });
  const save = useSaveProgram(program?.id);
  const [name, rewardText, stampsRequired, status] = useWatch({
    control: form.control,
    name: ['name', 'rewardText', 'stampsRequired', 'status'],
  });

  async function confirmLowerTarget(fields: ProgramFields) {
    if (!program || fields.stampsRequired >= program.stampsRequired) return true;
    return confirm({
      title: t('programs.lowerTitle'),
      message: t('programs.lowerMessage', { stampsRequired: fields.stampsRequired }),
      action: t('programs.lower'),
    });
  }

  return (
    <FormScreen
      title={t(program ? 'programs.edit' : 'programs.add')}
      form={form}
      save={save}
      shouldSave={confirmLowerTarget}
    >
      <StampCard
        program={{
          name: name || t('programs.previewName'),
          rewardText: rewardText || t('programs.previewReward'),
          stampsRequired,
        }}
        stamps={Math.ceil(stampsRequired / 3)}
      />
      <TextField form={form} name="name" label={t('programs.name')} next="rewardText" />
      <TextField
        form={form}
        name="rewardText"
        label={t('programs.reward')}
        hint={t('programs.rewardHint')}
        next="rewardValidityDays"
      />
      <StepperField
        form={form}
        name="stampsRequired"
        label={t('programs.stampsRequired')}
        {...stampsRequiredRange}
      />
      {program && stampsRequired !== program.stampsRequired && (
        <TargetImpactNotice programId={program.id} stampsRequired={stampsRequired} />
      )}
      <NumberField
        form={form}
        name="rewardValidityDays"
        label={t('programs.validity')}
        hint={t('programs.validityHint')}
        next="terms"
      />
      <TextField
        form={form}
        name="terms"
        label={t('programs.terms')}
        hint={t('programs.termsHint')}
        multiline
      />
      <BranchesField form={form} name="branchIds" label={t('common.branches')} />
      <ChoiceField
        form={form}
        name="status"
        label={t('common.status')}
        hint={t(`programs.statusHints.${status}`)}
        choices={programStatuses.map((value) => ({ value, label: t(`programs.statuses.${value}`) }))}
      />
    </FormScreen>
  );
}
