import { z } from 'zod';
import { pageQuery, searchQuery } from './paging';
import {
  longestResourceLabel,
  resourceFields,
  resourceSchema,
  resourceTypes,
  type ResourceType,
} from './resources';
import { id, instant, localDate, requiredText, text, wallTime, type WallTime } from './values';
import { addWallMinutes } from './wall-clock';

export const reservationErrors = {
  reservation_overlap: { status: 409, message: '{{label}} is already booked at that time.' },
  reservation_move_refused: { status: 409, message: "This reservation's status no longer allows that." },
  reservation_not_started: { status: 409, message: "A guest can't be a no-show before the start." },
  reservation_closed: { status: 409, message: "This reservation is closed and can't be edited." },
  reservation_ends_first: { status: 422, message: 'The end must be after the start.' },
  reservation_too_long: { status: 422, message: 'A reservation can last a year at most.' },
  reservation_in_past: { status: 422, message: 'That time has already passed.' },
  time_skipped: {
    status: 422,
    message: "That time doesn't exist at this branch: the clocks go forward that night.",
  },
};

export const reservationStatuses = [
  'requested',
  'confirmed',
  'declined',
  'checked_in',
  'completed',
  'no_show',
  'cancelled',
] as const;
export type ReservationStatus = (typeof reservationStatuses)[number];
export type ReservationMove = Exclude<ReservationStatus, 'requested'>;

/** The usual move comes first. */
export const nextReservationStatuses: Record<ReservationStatus, ReservationMove[]> = {
  requested: ['confirmed', 'declined', 'cancelled'],
  confirmed: ['checked_in', 'no_show', 'cancelled'],
  checked_in: ['completed'],
  no_show: ['checked_in'],
  completed: [],
  declined: [],
  cancelled: [],
};

/** These keep their table, room or service from others. */
export const holdingStatuses: ReservationStatus[] = ['confirmed', 'checked_in'];
export const editableReservationStatuses: ReservationStatus[] = ['requested', ...holdingStatuses];
/** These are left out of every count. */
export const calledOffStatuses: ReservationStatus[] = ['declined', 'cancelled'];

/** Two hours at a table, an hour for a service, and a room until noon the next day. */
export function usualEnd(type: ResourceType, start: WallTime): WallTime {
  if (type === 'room') return addWallMinutes(`${start.slice(0, 10)}T12:00`, 24 * 60);
  return addWallMinutes(start, type === 'table' ? 120 : 60);
}

export const reservationFields = z.object({
  guestName: requiredText(120),
  guestPhone: text(30).nullish(),
  customerId: id.nullish(),
  resourceType: z.enum(resourceTypes),
  resourceLabel: text(longestResourceLabel).nullish(),
  partySize: resourceFields.shape.capacity,
  localStart: wallTime,
  localEnd: wallTime,
  note: text(1000).nullish(),
});
export type ReservationFields = z.infer<typeof reservationFields>;

const allowOverlap = z.boolean().optional();

export const createReservationInput = reservationFields.extend({
  branchId: id,
  status: z.enum(['requested', 'confirmed']).optional(),
  allowOverlap,
});
export type CreateReservationInput = z.infer<typeof createReservationInput>;

export const walkInInput = createReservationInput.omit({ localStart: true, localEnd: true, status: true });
export type WalkInInput = z.infer<typeof walkInInput>;

export const updateReservationInput = reservationFields.partial().extend({ allowOverlap });
export type UpdateReservationInput = z.infer<typeof updateReservationInput>;

export const reservationStatusInput = z.object({ status: z.enum(reservationStatuses), allowOverlap });
export type ReservationStatusInput = z.infer<typeof reservationStatusInput>;

export const platformReservationInput = reservationFields
  .partial({ guestName: true })
  .extend({ branchId: id, customerId: id });
export type PlatformReservationInput = z.infer<typeof platformReservationInput>;

export const platformReservationParams = z.object({ businessId: id, reservationId: id });
export const cancelReservationInput = z.object({ customerId: id });

export const platformReservationSchema = z.object({
  id,
  branchId: id,
  customerId: id.nullable(),
  source: z.enum(['online', 'onsite']),
  /** Empty once the customer has been erased. */
  guestName: z.string(),
  guestPhone: z.string().nullable(),
  resourceType: z.enum(resourceTypes),
  resourceLabel: z.string().nullable(),
  partySize: z.int(),
  start: instant,
  end: instant,
  localStart: z.string(),
  localEnd: z.string(),
  status: z.enum(reservationStatuses),
  note: z.string().nullable(),
  createdAt: instant,
});

export const reservationSchema = platformReservationSchema.extend({
  hasStarted: z.boolean(),
  earlierNoShows: z.int(),
});
export type Reservation = z.infer<typeof reservationSchema>;

/** The `details` of a `reservation_overlap` error. */
export const overlapSchema = z.object({ label: z.string(), clashes: z.array(reservationSchema) });
export type Overlap = z.infer<typeof overlapSchema>;

export const reservationsQuery = searchQuery.extend({
  branchId: id.optional(),
  date: localDate.optional(),
  status: z.enum(reservationStatuses).optional(),
});
export type ReservationsQuery = z.infer<typeof reservationsQuery>;

export const reservationRequestsQuery = pageQuery.extend({ branchId: id });
export type ReservationRequestsQuery = z.infer<typeof reservationRequestsQuery>;

export const reservationDayQuery = z.object({ branchId: id, date: localDate.optional() });
export type ReservationDayQuery = z.infer<typeof reservationDayQuery>;

export const reservationDaySchema = z.object({
  date: localDate,
  localNow: wallTime,
  reservations: z.array(reservationSchema),
  resources: z.array(resourceSchema),
});
export type ReservationDay = z.infer<typeof reservationDaySchema>;

/** Without times, it asks about a walk-in: from now, for the usual length. */
export const vacanciesQuery = z.object({
  branchId: id,
  resourceType: z.enum(resourceTypes),
  localStart: wallTime.optional(),
  localEnd: wallTime.optional(),
  /** The reservation being edited, which doesn't stand in its own way. */
  exceptId: id.optional(),
});
export type VacanciesQuery = z.infer<typeof vacanciesQuery>;

export const vacanciesSchema = z.object({
  resources: z.array(resourceSchema.extend({ isFree: z.boolean() })),
});
export type Vacancies = z.infer<typeof vacanciesSchema>;
