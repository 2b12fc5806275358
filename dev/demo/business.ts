import { randomUUID } from 'node:crypto';
import { everyWeekday, type Instant, type Role } from '@mohur/contract';
import type { Database } from '../../apps/api/src/database/connection';
import { toJson } from '../../apps/api/src/database/expressions';
import { hashPassword } from '../../apps/api/src/services/auth/passwords';
import { demoLogins, demoPassword } from './logins';
import { bakuTime, daysOfHistory, demoTimezone, insertAll, type DemoBranch, type Stage } from './stage';

export const demoBusinessId = '6f1d3c52-8a47-4b0e-9c35-2d7e51a9b804';

type Founding = Pick<Stage, 'database' | 'now' | 'businessId'>;

const openingDay = (now: Instant, hour = 9) => bakuTime(now, daysOfHistory + 1, hour);
const inAzerbaijan = { country: 'AZ', currency: 'AZN', defaultLanguage: 'az' } as const;

const branchProfiles = [
  { name: 'İçərişəhər', address: 'Kiçik Qala küçəsi 14, Bakı', weekendClose: '23:30' },
  { name: 'Sahil', address: 'Neftçilər prospekti 67, Bakı', weekendClose: '02:00' },
  { name: 'Gənclik', address: 'Fətəli xan Xoyski prospekti 102, Bakı', weekendClose: '22:00' },
] as const;

async function addBranch({ database, now, businessId }: Founding, position: 0 | 1 | 2): Promise<DemoBranch> {
  const { weekendClose, ...profile } = branchProfiles[position];
  const hours = everyWeekday.map((day) => ({
    day,
    open: '08:00',
    close: day === 5 || day === 6 ? weekendClose : '22:00',
  }));
  const id = randomUUID();
  await insertAll(database, 'branches', [
    {
      ...profile,
      id,
      businessId,
      timezone: demoTimezone,
      hours: toJson(hours),
      createdAt: openingDay(now, 9 + position),
    },
  ]);
  return { id, staffIds: [] };
}

async function hire(
  { database, now, businessId }: Founding,
  role: Role,
  displayName: string,
  email: string,
  branches: DemoBranch[] = [],
) {
  const id = randomUUID();
  const passwordHash = await hashPassword(demoPassword);
  await insertAll(database, 'staff', [
    { id, businessId, role, displayName, email, passwordHash, status: 'active', createdAt: openingDay(now) },
  ]);
  await insertAll(
    database,
    'staffBranches',
    branches.map((branch) => ({ businessId, staffId: id, branchId: branch.id })),
  );
  for (const branch of branches) branch.staffIds.push(id);
  return id;
}

export async function seedBusiness(database: Database, now: Instant): Promise<Stage> {
  const founding = { database, now, businessId: demoBusinessId };
  await insertAll(database, 'businesses', [
    {
      ...inAzerbaijan,
      id: demoBusinessId,
      name: 'Xəzri Coffee',
      categories: ['cafe', 'bakery'],
      phone: '+994125550142',
      email: 'salam@example.com',
      website: 'https://example.com',
      languages: ['az', 'en'],
      createdAt: openingDay(now),
    },
  ]);
  const oldCity = await addBranch(founding, 0);
  const seaside = await addBranch(founding, 1);
  const uptown = await addBranch(founding, 2);

  const ownerId = await hire(founding, 'owner', 'Nigar Həsənova', demoLogins.owner.email);
  await hire(founding, 'manager', 'Rəşad Kərimov', demoLogins.manager.email, [oldCity, seaside]);
  await hire(founding, 'staff', 'Aytən Səfərova', demoLogins.staff.email, [oldCity]);
  await hire(founding, 'staff', 'Tural Abbasov', 'tural@example.com', [seaside]);
  await hire(founding, 'staff', 'Fidan Orucova', 'fidan@example.com', [uptown]);
  return { ...founding, ownerId, branches: [oldCity, seaside, uptown] };
}

export async function seedInactiveBusiness({ database, now }: Stage) {
  const businessId = randomUUID();
  const { email } = demoLogins.inactive;
  await insertAll(database, 'businesses', [
    {
      ...inAzerbaijan,
      id: businessId,
      name: 'Köhnə Çayxana',
      phone: '+994125550199',
      email,
      languages: ['az'],
      active: false,
      createdAt: openingDay(now),
    },
  ]);
  await hire({ database, now, businessId }, 'owner', 'Vüqar Nəbiyev', email);
}
