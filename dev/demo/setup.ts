import { randomUUID } from 'node:crypto';
import type { ActivityAction, ActivityChange } from '@mohur/contract';
import { toJson } from '../../apps/api/src/database/expressions';
import { addTime } from '../../apps/api/src/support/time';
import { coverDrawing, logoDrawing } from './brand';
import { addPicture } from './pictures';
import { bakuTime, insertAll, type Stage } from './stage';

async function completeProfile(stage: Stage) {
  const [, seaside] = stage.branches;
  await stage.database
    .updateTable('businesses')
    .set({
      logoImageId: await addPicture(stage, logoDrawing),
      coverImageId: await addPicture(stage, coverDrawing),
      profileSaved: true,
    })
    .where('id', '=', stage.businessId)
    .execute();
  await stage.database
    .updateTable('branches')
    .set({
      openingNote: { az: 'Küləkli günlərdə terras bağlıdır.', en: 'The terrace closes on windy days.' },
    })
    .where('id', '=', seaside.id)
    .execute();
}

async function inviteBarista({ database, businessId, now, ownerId, branches: [, seaside] }: Stage) {
  const staffId = randomUUID();
  const createdAt = bakuTime(now, 1, 16, 40);
  await insertAll(database, 'staff', [
    { id: staffId, businessId, email: 'lale@example.com', role: 'staff', status: 'invited', createdAt },
  ]);
  await insertAll(database, 'staffBranches', [{ businessId, staffId, branchId: seaside.id }]);
  await insertAll(database, 'invitations', [{ staffId, expiresAt: addTime(createdAt, { days: 7 }) }]);

  const changes = toJson<ActivityChange[]>([
    { field: 'role', from: null, to: 'staff' },
    { field: 'branches', from: null, to: 'Sahil' },
  ]);
  await insertAll(database, 'activity', [
    {
      businessId,
      staffId: ownerId,
      action: 'member_invited',
      subject: '',
      subjectStaffId: staffId,
      changes,
      createdAt,
    },
  ]);
}

const pastActivity: [daysAgo: number, ActivityAction, subject: string, ActivityChange[]][] = [
  [2, 'stamp_undone', 'Qəhvə kartı', []],
  [4, 'price_changed', 'Kapuçino', [{ field: 'price', from: 500, to: 550 }]],
  [6, 'branch_changed', 'Sahil', [{ field: 'hours', from: null, to: null }]],
  [9, 'redemption_undone', 'İstənilən qəhvə pulsuz', []],
  [
    13,
    'program_changed',
    'Yay limonadları',
    [
      { field: 'stampsRequired', from: 8, to: 6 },
      { field: 'rewardValidityDays', from: 30, to: 0 },
      { field: 'branches', from: 'Sahil', to: 'İçərişəhər, Sahil, Gənclik' },
    ],
  ],
];

export async function seedSetup(stage: Stage) {
  const { database, businessId, now, ownerId } = stage;
  await completeProfile(stage);
  await inviteBarista(stage);
  await insertAll(database, 'subscriptions', [
    {
      businessId,
      plan: 'Mohur Plus',
      status: 'active',
      currentPeriodEnd: addTime(now, { days: 19 }),
      cardBrand: 'Visa',
      last4: '4417',
    },
  ]);
  await insertAll(
    database,
    'activity',
    pastActivity.map(([daysAgo, action, subject, changes]) => ({
      businessId,
      staffId: ownerId,
      action,
      subject,
      changes: toJson(changes),
      createdAt: bakuTime(now, daysAgo, 9 + daysAgo, daysAgo * 4),
    })),
  );
}
