import {
  createReservationInput,
  idParams,
  optionalKeyHeaders,
  pageOf,
  reservationDayQuery,
  reservationDaySchema,
  reservationRequestsQuery,
  reservationSchema,
  reservationsQuery,
  reservationStatusInput,
  updateReservationInput,
  vacanciesQuery,
  vacanciesSchema,
  walkInInput,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { moveReservation, updateReservation } from '../services/reservations/change';
import { createReservation, seatWalkIn } from '../services/reservations/create';
import { readVacancies } from '../services/reservations/overlap';
import { listRequests, listReservations, readDay, readReservation } from '../services/reservations/read';

export function reservationRoutes(api: Api, context: Context) {
  api.get('/reservations', {
    config: { permission: 'reservations.serve' },
    schema: {
      summary: 'List or search reservations',
      querystring: reservationsQuery,
      response: { 200: pageOf(reservationSchema) },
    },
    handler: ({ member, query }) => listReservations(context, member, query),
  });

  api.get('/reservations/day', {
    config: { permission: 'reservations.serve' },
    schema: {
      summary: "Read a branch's whole day, with its tables, rooms and services",
      querystring: reservationDayQuery,
      response: { 200: reservationDaySchema },
    },
    handler: ({ member, query }) => readDay(context, member, query),
  });

  api.get('/reservations/requests', {
    config: { permission: 'reservations.serve' },
    schema: {
      summary: 'List the requests that wait for an answer',
      querystring: reservationRequestsQuery,
      response: { 200: pageOf(reservationSchema) },
    },
    handler: ({ member, query }) => listRequests(context, member, query),
  });

  api.get('/reservations/vacancies', {
    config: { permission: 'reservations.serve' },
    schema: {
      summary: 'Read which tables, rooms or services are free at a time',
      querystring: vacanciesQuery,
      response: { 200: vacanciesSchema },
    },
    handler: ({ member, query }) => readVacancies(context, member, query),
  });

  api.post('/reservations', {
    config: { permission: 'reservations.serve' },
    schema: {
      summary: 'Add a reservation',
      headers: optionalKeyHeaders,
      body: createReservationInput,
      response: { 200: reservationSchema },
    },
    handler: ({ member, body, headers }) =>
      createReservation(context, member, body, headers['idempotency-key']),
  });

  api.post('/reservations/walk-ins', {
    config: { permission: 'reservations.serve' },
    schema: {
      summary: 'Check in a guest who has no reservation',
      headers: optionalKeyHeaders,
      body: walkInInput,
      response: { 200: reservationSchema },
    },
    handler: ({ member, body, headers }) => seatWalkIn(context, member, body, headers['idempotency-key']),
  });

  api.get('/reservations/:id', {
    config: { permission: 'reservations.serve' },
    schema: { summary: 'Read a reservation', params: idParams, response: { 200: reservationSchema } },
    handler: ({ member, params }) => readReservation(context.database, member, params.id, context.clock()),
  });

  api.patch('/reservations/:id', {
    config: { permission: 'reservations.serve' },
    schema: {
      summary: 'Change a reservation',
      params: idParams,
      body: updateReservationInput,
      response: { 200: reservationSchema },
    },
    handler: ({ member, params, body }) => updateReservation(context, member, params.id, body),
  });

  api.post('/reservations/:id/status', {
    config: { permission: 'reservations.serve' },
    schema: {
      summary: 'Confirm, decline, check in or close a reservation',
      params: idParams,
      body: reservationStatusInput,
      response: { 200: reservationSchema },
    },
    handler: ({ member, params, body }) => moveReservation(context, member, params.id, body),
  });
}
