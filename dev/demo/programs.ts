import { randomUUID } from 'node:crypto';
import type { Program, ProgramFields } from '@mohur/contract';
import { bakuTime, daysOfHistory, insertAll, type Stage } from './stage';

async function addProgram(
  { database, businessId, now }: Stage,
  hour: number,
  { branchIds, ...fields }: ProgramFields,
): Promise<Program> {
  const program = {
    ...fields,
    id: randomUUID(),
    businessId,
    createdAt: bakuTime(now, daysOfHistory + 1, hour),
  };
  await insertAll(database, 'programs', [program]);
  await insertAll(
    database,
    'programBranches',
    branchIds.map((branchId) => ({ businessId, programId: program.id, branchId })),
  );
  return { ...program, branchIds };
}

export async function seedPrograms(stage: Stage) {
  const branchIds = stage.branches.map((branch) => branch.id);
  const coffee = await addProgram(stage, 12, {
    name: 'Qəhvə kartı',
    terms: 'Hər isti və ya soyuq içkiyə bir möhür. Başqa endirimlərlə birləşmir.',
    stampsRequired: 8,
    rewardText: 'İstənilən qəhvə pulsuz',
    rewardValidityDays: 30,
    status: 'active',
    branchIds,
  });
  const breakfast = await addProgram(stage, 13, {
    name: 'Səhər yeməyi klubu',
    terms: 'Hər səhər yeməyi setinə bir möhür.',
    stampsRequired: 5,
    rewardText: 'Çay dəstgahı və paxlava',
    rewardValidityDays: 14,
    status: 'active',
    branchIds: branchIds.slice(0, 2),
  });
  await addProgram(stage, 14, {
    name: 'Yay limonadları',
    terms: '',
    stampsRequired: 6,
    rewardText: 'Bir qrafin tərxun limonadı',
    rewardValidityDays: 0,
    status: 'draft',
    branchIds,
  });
  return { coffee, breakfast };
}
