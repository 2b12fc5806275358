import { between, password } from '../support';
import {
  branch,
  card,
  cardCode,
  category,
  choice,
  customer,
  freshId,
  freshPhone,
  newCustomer,
  nothingListed,
  order,
  product,
  program,
  refusedAs,
  reservation,
  resource,
  reward,
  stamp,
  usedReward,
  withRefusals,
} from './records';

const atBranch = { branchId: branch };
const notRunHere = { branch: refusedAs('program_not_at_branch') };
const soldProduct = withRefusals(product, { branch: { status: 409 } });
const customerFilter = withRefusals(customer, { business: nothingListed, branch: nothingListed });
const categoryFilter = withRefusals(category, { business: nothingListed });

export const orderFields = {
  customerId: customer,
  tableLabel: 'T1',
  note: 'To share',
  items: [{ productId: soldProduct, qty: 2, choiceIds: [choice], note: 'Hot' }],
};

const guestFields = {
  customerId: customer,
  guestName: 'Rəşad',
  guestPhone: freshPhone,
  resourceType: 'table',
  resourceLabel: freshId,
  partySize: 2,
  note: 'By the window',
};
export const reservationFields = { ...guestFields, ...between('18:00', '20:00') };

/** What every member may call. */
export const staffExamples = {
  'GET /me': {},
  'PATCH /me': { body: { displayName: 'Lalə' } },
  'POST /me/password': { body: { currentPassword: password, newPassword: password }, spendsCaller: true },
  'POST /me/delete': { body: { currentPassword: password }, spendsCaller: true },
  'GET /business': {},
  'GET /branches': {},
  'GET /branches/:id': { params: { id: branch } },
  'GET /branches/:id/ordering': { params: { id: branch } },
  'GET /home': { query: atBranch },
  'GET /waiting': { query: atBranch },

  'GET /programs': { query: { ...atBranch, status: 'active' } },
  'GET /programs/:id': { params: { id: program } },
  'GET /customers': { query: { search: 'leyla' } },
  'GET /customers/:id': { params: { id: customer } },
  'PATCH /customers/:id': { params: { id: newCustomer }, body: { displayName: 'Aysel', phone: freshPhone } },
  'GET /cards': { query: { ...atBranch, search: 'leyla', customerId: customerFilter } },
  'POST /cards': { body: { ...atBranch, programId: program, displayName: 'Aysel', phone: freshPhone } },
  'POST /cards/lookup': { body: { ...atBranch, code: cardCode } },
  'GET /cards/:id': { params: { id: card } },
  'GET /cards/:id/history': { params: { id: card } },
  'POST /stamps': { body: { ...atBranch, cardId: withRefusals(card, notRunHere), count: 1 } },
  'POST /stamps/:id/undo': { params: { id: stamp } },
  'GET /rewards': { query: { ...atBranch, status: 'available' } },
  'POST /rewards/:id/redeem': { params: { id: withRefusals(reward, notRunHere) }, body: atBranch },
  'POST /rewards/:id/undo': { params: { id: usedReward } },

  'GET /menu': { query: atBranch },
  'GET /menu/categories': {},
  'GET /menu/categories/order': {},
  'GET /menu/categories/:id': { params: { id: category } },
  'GET /menu/products': { query: { ...atBranch, categoryId: categoryFilter } },
  'GET /menu/products/:id': { params: { id: product } },
  'GET /campaigns/discount': {
    query: { ...atBranch, customerId: customer, placedAt: '2027-03-10T08:00:00Z' },
  },
  'GET /orders': { query: { ...atBranch, status: 'new' } },
  'GET /orders/counts': { query: atBranch },
  'POST /orders': { body: { ...atBranch, ...orderFields } },
  'GET /orders/:id': { params: { id: order } },
  'PATCH /orders/:id': { params: { id: order }, body: { ...orderFields, version: 1 } },
  'POST /orders/:id/status': { params: { id: order }, body: { status: 'cancelled', reason: 'Left' } },

  'GET /resources': { query: atBranch },
  'GET /resources/:id': { params: { id: resource } },
  'GET /reservations': { query: { ...atBranch, date: '2027-03-10', status: 'requested', search: 'leyla' } },
  'GET /reservations/day': { query: { ...atBranch, date: '2027-03-10' } },
  'GET /reservations/requests': { query: atBranch },
  'GET /reservations/vacancies': {
    // `exceptId` only leaves one of the branch's own reservations out, so it needn't name anything.
    query: { ...atBranch, resourceType: 'table', ...between('18:00', '20:00'), exceptId: freshId },
  },
  'POST /reservations': {
    body: { ...atBranch, ...reservationFields, status: 'confirmed', allowOverlap: false },
  },
  'POST /reservations/walk-ins': { body: { ...atBranch, ...guestFields, allowOverlap: false } },
  'GET /reservations/:id': { params: { id: reservation } },
  'PATCH /reservations/:id': {
    params: { id: reservation },
    body: { ...reservationFields, allowOverlap: false },
  },
  'POST /reservations/:id/status': {
    params: { id: reservation },
    body: { status: 'confirmed', allowOverlap: false },
  },
};
