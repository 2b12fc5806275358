import type { Reservation, ReservationStatus } from '@mohur/contract';
import { describeStatus } from '../../lib/reservations/wording';
import type { Tone } from '../../theme';
import { Tag, type IconName } from '../ui';

export const statusLooks: Record<ReservationStatus, { tone: Tone; icon: IconName }> = {
  requested: { tone: 'neutral', icon: 'hourglass-outline' },
  confirmed: { tone: 'success', icon: 'checkmark' },
  checked_in: { tone: 'strong', icon: 'person' },
  completed: { tone: 'neutral', icon: 'checkmark-done' },
  no_show: { tone: 'danger', icon: 'alert-circle-outline' },
  declined: { tone: 'danger', icon: 'close' },
  cancelled: { tone: 'danger', icon: 'close' },
};

export function ReservationStatusTag({ reservation }: { reservation: Reservation }) {
  return <Tag label={describeStatus(reservation)} {...statusLooks[reservation.status]} />;
}
