import { oldestFirst } from '../../support/paging';
import { addTime } from '../../support/time';
import { atBranchTime, eachPage, type ExportScope, type Sheet } from './sheet';

function selectReservations({ context, days }: ExportScope, branchId: string) {
  const reservations = context.database
    .selectFrom('reservations')
    .innerJoin('branches', 'branches.id', 'reservations.branchId')
    .select([
      'guestName',
      'guestPhone',
      'partySize',
      'resourceType',
      'resourceLabel',
      'status',
      'source',
      'note',
    ])
    .select(['branches.name as branch', atBranchTime('startAt').as('start'), atBranchTime('endAt').as('end')])
    .where('branchId', '=', branchId);
  return days ? reservations.where('startAt', '>', addTime(context.clock(), { days: -days })) : reservations;
}

/** Branch by branch, in order of their start. A period leaves out older ones, and keeps all that are to come. */
export async function* reservationSheet(scope: ExportScope): Sheet {
  const { branchIds, words } = scope;
  const byStart = oldestFirst('reservations.startAt');

  yield [words.headings.reservations];
  for (const branchId of branchIds) {
    const reservations = selectReservations(scope, branchId);
    for await (const page of eachPage(reservations, byStart)) {
      yield page.map((reservation) => [
        reservation.branch,
        reservation.start,
        reservation.end,
        reservation.guestName,
        reservation.guestPhone,
        reservation.partySize,
        words.resourceTypes[reservation.resourceType],
        reservation.resourceLabel,
        words.reservationStatuses[reservation.status],
        words.sources[reservation.source],
        reservation.note,
      ]);
    }
  }
}
