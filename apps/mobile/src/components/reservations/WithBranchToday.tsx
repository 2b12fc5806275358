import type { ReservationDay } from '@mohur/contract';
import { useState, type ReactNode } from 'react';
import { useReservationDay } from '../../hooks/reservations';
import { QueryScreen } from '../ui';

interface Props {
  title: string;
  branchId: string;
  children: (today: ReservationDay) => ReactNode;
}

/**
 * Gives a form the branch's day to take its defaults from. It waits out a cached answer, whose time may
 * be days old, and then holds still, so that no default changes under the person's hands.
 */
export function WithBranchToday({ title, branchId, children }: Props) {
  const { data, error, isFetching, refetch } = useReservationDay(branchId);
  const [today, setToday] = useState<ReservationDay>();
  if (!today && data && !isFetching) setToday(data);

  return (
    <QueryScreen title={title} query={{ data: today, error, refetch }}>
      {children}
    </QueryScreen>
  );
}
