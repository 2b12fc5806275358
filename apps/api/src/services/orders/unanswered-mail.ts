import type { Context } from '../../context';
import { unansweredOrdersMail } from '../../mail/unanswered-orders';
import { wordingIn } from '../../support/languages';
import { fromUnansweredOrders } from './unanswered';

/** Sends nothing if the orders have been answered, or the reader has left, since the job was queued. */
export async function mailUnansweredOrders(
  { database, clock, mailer }: Context,
  { branchId, staffId }: { branchId: string; staffId: string },
): Promise<void> {
  const [orders, reader] = await Promise.all([
    fromUnansweredOrders(database, clock())
      .select('number')
      .where('branchId', '=', branchId)
      .orderBy('localDate')
      .orderBy('number')
      .execute(),
    database
      .selectFrom('staff')
      .innerJoin('businesses', 'businesses.id', 'staff.businessId')
      .innerJoin('branches', 'branches.businessId', 'businesses.id')
      .select(['staff.email', 'businesses.defaultLanguage', 'branches.name as branchName'])
      .where('staff.id', '=', staffId)
      .where('staff.status', '=', 'active')
      .where('businesses.active', '=', true)
      .where('branches.id', '=', branchId)
      .executeTakeFirst(),
  ]);
  if (!reader || orders.length === 0) return;

  const write = wordingIn(reader.defaultLanguage, unansweredOrdersMail);
  const numbers = orders.map((order) => `#${order.number}`).join(', ');
  await mailer.send({ to: reader.email, ...write({ branchName: reader.branchName, numbers }) });
}
