import type {
  CreateReservationInput,
  LocalDate,
  Reservation,
  ReservationDay,
  ReservationMove,
  Vacancies,
  VacanciesQuery,
  WalkInInput,
} from '@mohur/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { announceSuccess } from '../lib/announcements';
import { api } from '../lib/api/client';
import { agreesToMove, askingAboutOverlap } from '../lib/reservations/questions';
import { describeOutcome } from '../lib/reservations/wording';
import { useIsOffline } from '../stores/offline';
import { keepRecord, markPathsStale, useAction, useList, usePostOnce, useRecord } from './requests';

const reservationPath = ({ id }: { id: string }) => `/reservations/${id}`;
const keepReservation = (reservation: Reservation) => keepRecord(reservationPath(reservation), reservation);

/** Without a date, the branch's today. */
export const useReservationDay = (branchId: string, date?: LocalDate) =>
  useRecord<ReservationDay>('/reservations/day', { params: { branchId, date } });

export const useReservationRequests = (branchId: string) =>
  useList<Reservation>('/reservations/requests', { params: { branchId } });

export const useReservationSearch = (branchId: string, search: string) =>
  useList<Reservation>('/reservations', { params: { branchId, search }, keepsPrevious: true });

export const useReservation = (id: string) => useRecord<Reservation>(reservationPath({ id }));

export const useVacancies = (params: VacanciesQuery) =>
  useRecord<Vacancies>('/reservations/vacancies', { params, keepsPrevious: true });

/** The branch's time comes with the server's answers, so a screen left open reads again each minute. */
export function useMinuteRefresh() {
  const isOffline = useIsOffline();
  useFocusEffect(
    useCallback(() => {
      if (isOffline) return;
      const timer = setInterval(() => markPathsStale(['/reservations/']), 60_000);
      return () => clearInterval(timer);
    }, [isOffline]),
  );
}

export function useSaveReservation(id?: string) {
  const postOnce = usePostOnce();
  const send = (body: CreateReservationInput) =>
    id ? api.patch<Reservation>(reservationPath({ id }), body) : postOnce<Reservation>('/reservations', body);

  return useAction(
    (input: CreateReservationInput) =>
      askingAboutOverlap((allowOverlap) => send({ ...input, allowOverlap })).then(keepReservation),
    { spares: reservationPath, handles: ['reservation_overlap'] },
  );
}

export function useSeatWalkIn() {
  const postOnce = usePostOnce();
  return useAction(
    (input: WalkInInput) =>
      askingAboutOverlap((allowOverlap) => postOnce('/reservations/walk-ins', { ...input, allowOverlap })),
    { handles: ['reservation_overlap'] },
  );
}

export function useReservationMoves(reservation: Reservation) {
  const action = useAction(
    async (status: ReservationMove) => {
      const path = `${reservationPath(reservation)}/status`;
      const moved = await askingAboutOverlap((allowOverlap) => api.post(path, { status, allowOverlap }));
      announceSuccess(describeOutcome(moved));
      return keepReservation(moved);
    },
    { spares: reservationPath, handles: ['reservation_overlap'] },
  );

  async function make(move: ReservationMove) {
    if (await agreesToMove(reservation, move)) action.mutate(move);
  }
  return { make, underWay: action.isPending ? action.variables : undefined };
}
