import { formInput } from '../support';
import { branch, freshEmail, image, member, newForm, program } from './records';

const access = { role: 'manager', branchIds: [branch] };
const menuFile = Buffer.from('Name,Price,Size,Description\nAyran,1.50,Large,Cold\n');
const customerFile = Buffer.from('Name,Phone,Stamps\nAysel,+994552000001,7\n');
const importOptions = { mapping: '{"name": "Name"}', dryRun: false };

const allDayOnWednesday = { day: 3, open: '00:00', close: '00:00' };
const branchFields = {
  name: 'Sahil',
  address: 'Bulvar 1',
  timezone: 'Asia/Baku',
  hours: [allDayOnWednesday],
  openingNote: { en: 'Closed at Novruz' },
  active: true,
};

const businessFields = {
  name: 'Nar',
  logoUrl: image,
  coverUrl: image,
  categories: ['cafe'],
  phone: '+994125550100',
  email: freshEmail,
  website: 'example.com',
  defaultLanguage: 'en',
  languages: ['en'],
};

/** What only owners may call. */
export const ownerExamples = {
  'PATCH /business': { body: businessFields },
  'GET /setup': {},
  'POST /setup/dismiss': {},
  'GET /subscription': {},
  'GET /activity': {},
  'GET /time-zones': {},
  'POST /branches': { body: branchFields },
  'PATCH /branches/:id': { params: { id: branch }, body: branchFields },

  'GET /staff': { query: { status: 'active' } },
  'POST /staff': { body: { ...access, email: freshEmail } },
  'GET /staff/:id': { params: { id: member } },
  'PATCH /staff/:id': { params: { id: member }, body: access },
  'POST /staff/:id/resend': { params: { id: member } },
  'POST /staff/:id/revoke': { params: { id: member } },

  'POST /forms': { body: formInput() },
  'PATCH /forms/:id': { params: { id: newForm }, body: formInput() },
  'DELETE /forms/:id': { params: { id: newForm } },

  'POST /imports/:kind/columns': { params: { kind: 'menu' }, upload: { file: menuFile } },
  'POST /imports/menu': { upload: { ...importOptions, file: menuFile } },
  'POST /imports/customers': { upload: { ...importOptions, programId: program, file: customerFile } },
};
