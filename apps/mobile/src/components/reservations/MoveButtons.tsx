import { nextReservationStatuses, type Reservation, type ReservationMove } from '@mohur/contract';
import { useReservationMoves } from '../../hooks/reservations';
import { describeMove } from '../../lib/reservations/wording';
import { Button, Inline } from '../ui';

function useMoveButtonProps(reservation: Reservation) {
  const { make, underWay } = useReservationMoves(reservation);
  return (move: ReservationMove) => ({
    label: describeMove(move, reservation.resourceType),
    busy: underWay === move,
    disabled: underWay !== undefined,
    onPress: () => make(move),
  });
}

/** Small buttons for a row in a list. */
export function QuickMoves({ reservation, moves }: { reservation: Reservation; moves: ReservationMove[] }) {
  const propsFor = useMoveButtonProps(reservation);
  return moves.map((move) => (
    <Button
      key={move}
      compact
      fill
      variant={move === 'confirmed' ? 'primary' : 'secondary'}
      {...propsFor(move)}
    />
  ));
}

/** Every move that is allowed now, with the usual one nearest the thumb. */
export function AllowedMoves({ reservation }: { reservation: Reservation }) {
  const propsFor = useMoveButtonProps(reservation);
  const [usual, ...others] = nextReservationStatuses[reservation.status].filter(
    (move) => move !== 'no_show' || reservation.hasStarted,
  );
  return (
    <>
      {others.length > 0 && (
        <Inline gap="small">
          {others.map((move) => (
            <Button key={move} compact fill variant="secondary" {...propsFor(move)} />
          ))}
        </Inline>
      )}
      {usual && <Button {...propsFor(usual)} />}
    </>
  );
}
