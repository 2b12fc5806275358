import { businessInput } from '../support';
import {
  branch,
  businessId,
  customer,
  form,
  freshEmail,
  freshId,
  freshPhone,
  newCustomer,
  order,
  program,
  reservation,
  subscriptionFields,
} from './records';
import { orderFields, reservationFields } from './staff';

const under = '/platform/businesses/:businessId';
const params = { businessId };
const customerParams = { businessId, customerId: customer };

const customerFields = {
  externalId: freshId,
  displayName: 'Leyla',
  language: 'az',
  phone: freshPhone,
  pushToken: freshId,
  pushOptOut: false,
};

const answers = [
  { questionId: 'rating', value: 4 },
  { questionId: 'comment', value: 'Lovely tea' },
  { questionId: 'vote', value: 'Tea' },
];

export const platformExamples = {
  'POST /platform/businesses': { body: businessInput({ ownerEmail: freshEmail }), whileInactive: true },
  [`GET ${under}`]: { params, whileInactive: true },
  [`PATCH ${under}`]: { params, body: { active: true }, whileInactive: true },
  [`PUT ${under}/subscription`]: { params, body: subscriptionFields, whileInactive: true },
  [`DELETE ${under}/customers/:customerId`]: {
    params: { businessId, customerId: newCustomer },
    whileInactive: true,
  },
  [`GET ${under}/branches`]: { params },
  [`GET ${under}/storefront`]: { params, query: { branchId: branch } },
  [`POST ${under}/customers`]: { params, body: customerFields },
  [`POST ${under}/cards`]: { params, body: { customerId: customer, programId: program } },
  [`GET ${under}/customers/:customerId/cards`]: { params: customerParams },
  [`POST ${under}/orders`]: { params, body: { ...orderFields, branchId: branch } },
  [`GET ${under}/customers/:customerId/orders`]: { params: customerParams },
  [`GET ${under}/customers/:customerId/orders/:orderId`]: { params: { ...customerParams, orderId: order } },
  [`POST ${under}/reservations`]: { params, body: { ...reservationFields, branchId: branch } },
  [`GET ${under}/customers/:customerId/reservations`]: { params: customerParams },
  [`POST ${under}/reservations/:reservationId/cancel`]: {
    params: { businessId, reservationId: reservation },
    body: { customerId: customer },
  },
  [`GET ${under}/forms`]: { params },
  [`POST ${under}/responses`]: { params, body: { formId: form, branchId: branch, language: 'en', answers } },
};
