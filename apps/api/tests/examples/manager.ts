import { onePixelPng } from '../support';
import {
  analysis,
  branch,
  campaign,
  category,
  customer,
  form,
  freshId,
  group,
  image,
  newCategory,
  newProduct,
  newProgram,
  program,
  pushedCampaign,
  resource,
} from './records';

const period = { branchId: branch, days: 30 };
const responseFilters = { ...period, formId: form, lowRating: true };
const rule = { branchId: branch, minStamps: 3, inactiveDays: 30 };
const categoryFields = { name: { en: 'Tea' }, sortIndex: 1 };
const resourceFields = { type: 'table', label: freshId, capacity: 4 };

const programFields = {
  name: 'Tea card',
  terms: 'One a day',
  stampsRequired: 4,
  rewardText: 'Free tea',
  rewardValidityDays: 30,
  branchIds: [branch],
  status: 'draft',
};

const sizes = [{ id: freshId, name: { en: 'Pot' }, priceDifference: 100 }];
const productFields = {
  categoryId: category,
  name: { en: 'Black tea' },
  description: { en: 'From Lankaran' },
  price: 300,
  currency: 'AZN',
  imageUrl: image,
  available: true,
  branchIds: [branch],
  optionGroups: [{ id: freshId, name: { en: 'Size' }, kind: 'one', choices: sizes }],
};

const campaignFields = {
  type: 'discount',
  title: { en: 'Spring sale' },
  body: { en: 'A tenth off.' },
  coverUrl: image,
  startAt: '2027-03-01T00:00:00Z',
  endAt: '2027-04-01T00:00:00Z',
  branchIds: [branch],
  audienceType: 'group',
  groupId: group,
  multiplier: 2,
  percentOff: 10,
  weekdays: [3],
  hours: { open: '09:00', close: '18:00' },
  status: 'active',
};

/** What managers and owners may call. */
export const managerExamples = {
  'POST /images': { upload: { file: onePixelPng } },
  'GET /exports/:kind': { params: { kind: 'customers' }, query: { ...period, language: 'az' } },
  'GET /analytics': { query: period },
  'GET /analytics/customers': { query: period },
  'GET /analytics/sales': { query: period },
  'GET /analytics/team': { query: period },

  'POST /programs': { body: programFields },
  'PATCH /programs/:id': { params: { id: newProgram }, body: programFields },
  'GET /programs/:id/target-impact': { params: { id: program }, query: { stampsRequired: 3 } },

  'POST /menu/categories': { body: categoryFields },
  'POST /menu/categories/order': { body: { categoryIds: [category] } },
  'PATCH /menu/categories/:id': { params: { id: newCategory }, body: categoryFields },
  'DELETE /menu/categories/:id': { params: { id: newCategory }, query: { withProducts: true } },
  'POST /menu/products': { body: productFields },
  'PATCH /menu/products/:id': { params: { id: newProduct }, body: productFields },
  'POST /menu/products/:id/sold-out': {
    params: { id: newProduct },
    body: { branchId: branch, soldOut: true },
  },
  'DELETE /menu/products/:id': { params: { id: newProduct } },
  'PATCH /branches/:id/ordering': {
    params: { id: branch },
    body: { enabled: true, preparationMinutes: 10, pause: null },
  },
  'POST /resources': { body: { ...resourceFields, branchId: branch } },
  'PATCH /resources/:id': { params: { id: resource }, body: resourceFields },
  'DELETE /resources/:id': { params: { id: resource } },

  'GET /groups': {},
  'POST /groups': {
    body: { name: 'Regulars', rule },
    otherBody: { name: 'Friends', customerIds: [customer] },
  },
  'POST /groups/find-or-create': { body: { name: 'Regulars', rule } },
  'GET /groups/preview': { query: rule },
  'GET /groups/:id': { params: { id: group } },
  'PATCH /groups/:id': {
    params: { id: group },
    body: { name: 'Regulars', rule },
    otherBody: { customerIds: [customer] },
  },
  'DELETE /groups/:id': { params: { id: group } },
  'GET /campaigns': { query: { status: 'active' } },
  'POST /campaigns': { body: campaignFields },
  'GET /campaigns/reach': { query: { branchIds: branch, groupId: group } },
  'GET /campaigns/:id': { params: { id: campaign } },
  'PATCH /campaigns/:id': { params: { id: campaign }, body: campaignFields },
  'DELETE /campaigns/:id': { params: { id: campaign } },
  'GET /campaigns/:id/push-preview': { params: { id: campaign } },
  // `groupId` is only compared with the campaign's own.
  'POST /campaigns/:id/push': {
    params: { id: campaign },
    body: { audienceType: 'all', groupId: () => null },
  },
  'GET /campaigns/:id/deliveries': { params: { id: pushedCampaign } },
  'GET /campaigns/:id/results': { params: { id: pushedCampaign } },

  'GET /forms': {},
  'GET /forms/:id': { params: { id: form } },
  'GET /responses': { query: responseFilters },
  'GET /responses/summary': { query: responseFilters },
  'POST /forms/:id/analyse': {
    params: { id: form },
    body: { periodDays: 30, branchId: branch, language: 'az' },
  },
  'GET /analyses': { query: { formId: form, language: 'az' } },
  'GET /analyses/:id': { params: { id: analysis }, query: { language: 'az' } },
  'GET /analyses/:id/responses': { params: { id: analysis }, query: { key: 'service', sentiment: 'neg' } },
};
