import { expect, it } from 'vitest';
import { findUnansweredOrders } from '../../src/services/orders/unanswered';
import {
  addMember,
  clock,
  createCafeWithMenu,
  createOnlineOrder,
  createOrder,
  mailTo,
  moveOrder,
  runQueuedJobs,
  server,
  times,
} from '../support';

async function checkAfter(duration) {
  clock.advance(duration);
  await findUnansweredOrders(server.context);
  await runQueuedJobs();
}

const countMail = async (member) => (await mailTo(member.email)).length;

it('mails once an online order has waited five minutes', async () => {
  const cafe = await createCafeWithMenu();
  await createOnlineOrder(cafe);

  await checkAfter({ minutes: 4, seconds: 59 });
  expect(await countMail(cafe.owner)).toBe(0);
  await checkAfter({ seconds: 1 });
  expect(await mailTo(cafe.owner.email)).toMatchObject([
    { subject: 'Online orders are waiting at Branch A', text: expect.stringContaining('#1') },
  ]);
});

it("mails the owners and the branch's managers, and nobody else", async () => {
  const cafe = await createCafeWithMenu();
  const otherManager = await addMember(cafe.business, 'manager', [cafe.otherBranch]);
  await createOnlineOrder(cafe);

  await checkAfter({ minutes: 5 });

  const members = [cafe.owner, cafe.manager, cafe.staff, otherManager];
  expect(await Promise.all(members.map(countMail))).toEqual([1, 1, 0, 0]);
});

it('says nothing of answered or on-site orders', async () => {
  const cafe = await createCafeWithMenu();
  await createOrder(cafe);
  await moveOrder(cafe, await createOnlineOrder(cafe), 'in_progress');

  await checkAfter({ minutes: 10 });

  expect(await countMail(cafe.owner)).toBe(0);
});

it('waits an hour before mailing about the next order', async () => {
  const cafe = await createCafeWithMenu();
  await createOnlineOrder(cafe);
  await checkAfter({ minutes: 5 });
  await createOnlineOrder(cafe);

  await checkAfter({ minutes: 59 });
  expect(await countMail(cafe.owner)).toBe(1);
  await checkAfter({ minutes: 1 });
  expect(await countMail(cafe.owner)).toBe(2);
});

it("doesn't mail all night about one forgotten order", async () => {
  const cafe = await createCafeWithMenu();
  await createOnlineOrder(cafe);

  await checkAfter({ minutes: 5 });
  await checkAfter({ hours: 2 });

  expect(await countMail(cafe.owner)).toBe(1);
});

it('mails once when two servers look together', async () => {
  const cafe = await createCafeWithMenu();
  await createOnlineOrder(cafe);
  clock.advance({ minutes: 5 });

  await times(2, () => findUnansweredOrders(server.context));
  await runQueuedJobs();

  expect(await countMail(cafe.owner)).toBe(1);
});
