import {
  addWallMinutes,
  nextReservationStatuses,
  resourceTypes,
  usualEnd,
  type Customer,
  type Page,
  type Reservation,
} from '@mohur/contract';
import { localDateAt, systemClock } from '../../apps/api/src/support/time';
import { findBranch } from './branches';
import { platform, type Command } from './platform';

function summarise({ localStart, localEnd, resourceType, partySize, status }: Reservation) {
  return `${localStart} to ${localEnd}, a ${resourceType} for ${partySize}: ${status}`;
}

async function reservationsOf(customer: Customer) {
  return (await platform.get<Page<Reservation>>(`/customers/${customer.id}/reservations`)).items;
}

export const reservationCommands: Command[] = [
  {
    name: 'reserve',
    help: '[branch] [table|room|service]   asks for tomorrow at 19:00',
    async run(customer, words) {
      const resourceType = resourceTypes.find((type) => words.includes(type)) ?? 'table';
      const branch = await findBranch(words.find((word) => word !== resourceType));
      const localStart = addWallMinutes(`${localDateAt(systemClock(), branch.timezone)}T19:00`, 24 * 60);
      const request = await platform.post<Reservation>('/reservations', {
        customerId: customer.id,
        branchId: branch.id,
        resourceType,
        partySize: 2,
        localStart,
        localEnd: usualEnd(resourceType, localStart),
      });
      console.log(`${branch.name}, ${summarise(request)}`);
    },
  },
  {
    name: 'reservations',
    help: '  shows the answers to those requests',
    async run(customer) {
      console.log((await reservationsOf(customer)).map(summarise).join('\n') || 'No reservations yet.');
    },
  },
  {
    name: 'cancel-reservation',
    help: '  cancels the latest one that is still open',
    async run(customer) {
      const open = (await reservationsOf(customer)).find(({ status }) =>
        nextReservationStatuses[status].includes('cancelled'),
      );
      if (!open) return console.log('There is nothing to cancel.');
      console.log(
        summarise(await platform.post(`/reservations/${open.id}/cancel`, { customerId: customer.id })),
      );
    },
  },
];
