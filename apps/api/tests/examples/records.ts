import { randomUUID } from 'node:crypto';
import { mailedCodeLength } from '@mohur/contract';
import { digest, randomCode } from '../../src/support/secrets';
import * as make from '../support';

// A function in an example stands for a value that is made afresh, in a given café, for each request.
// `refusals` holds the answer that it must get when it comes from another business or branch.

const notFound = { status: 404 };
const forbidden = { status: 403, body: { code: 'branch_forbidden' } };
export const refusedAs = (code) => ({ body: { code } });
export const nothingListed = { status: 200, body: { items: [] } };

export const withRefusals = (maker, refusals) =>
  Object.assign((cafe) => maker(cafe), { refusals: { ...maker.refusals, ...refusals } });

const ofBusiness = (create) => withRefusals(async (cafe) => (await create(cafe)).id, { business: notFound });
const ofBranch = (create) => withRefusals(ofBusiness(create), { branch: forbidden });

export const branch = ofBranch((cafe) => cafe.branch);
export const program = ofBranch((cafe) => cafe.program);
export const newProgram = ofBranch((cafe) => make.createProgram(cafe, { status: 'draft' }));
export const customer = ofBranch((cafe) => cafe.customer);
export const newCustomer = ofBranch(async (cafe) => (await make.createCard(cafe)).customer);
export const card = ofBranch(make.createCard);
export const stamp = ofBranch(async (cafe) => (await make.earnReward(cafe)).stamp);
export const reward = ofBranch(async (cafe) => (await make.earnReward(cafe)).reward);
export const usedReward = ofBranch(async (cafe) =>
  make.bodyOf(make.redeem(cafe, { id: await reward(cafe) })),
);
export const category = ofBusiness((cafe) => ({ id: cafe.latte.categoryId }));
export const newCategory = ofBusiness(make.createCategory);
export const product = ofBranch((cafe) => cafe.latte);
export const newProduct = ofBranch((cafe) => make.createProduct(cafe, { categoryId: cafe.latte.categoryId }));
export const order = ofBranch((cafe) => make.createOrder(cafe, { customerId: cafe.customer.id }));
export const resource = ofBranch((cafe) => make.createResource(cafe, { label: randomUUID() }));
export const reservation = ofBranch((cafe) =>
  make.bodyOf(make.requestReservation(cafe, cafe.customer, { resourceLabel: null })),
);
export const group = ofBusiness((cafe) => make.createGroup(cafe, { customerIds: [cafe.customer.id] }));
export const campaign = ofBranch((cafe) => make.createCampaign(cafe, { status: 'draft' }));
export const pushedCampaign = ofBranch(async (cafe) => {
  const pushed = await make.createCampaign(cafe);
  await make.bodyOf(make.pushCampaign(cafe, pushed));
  return pushed;
});
export const form = ofBusiness((cafe) => cafe.form);
export const newForm = ofBusiness(make.createForm);
export const analysis = ofBranch((cafe) =>
  make.bodyOf(cafe.manager.post(`/forms/${cafe.form.id}/analyse`, { periodDays: 30 })),
);
export const member = ofBusiness((cafe) =>
  make.bodyOf(
    cafe.owner.post('/staff', { email: make.uniqueEmail(), role: 'staff', branchIds: [cafe.branch.id] }),
  ),
);

export const cardCode = withRefusals((cafe) => cafe.customer.card.code, {
  business: notFound,
  branch: refusedAs('program_not_at_branch'),
});
export const image = withRefusals((cafe) => cafe.image.url, { business: refusedAs('image_unknown') });
export const choice = withRefusals((cafe) => make.choiceIdsOf(cafe.latte, 'Large')[0], {
  business: refusedAs('options_invalid'),
});

export const businessId = (cafe) => cafe.business.id;
export const freshId = () => randomUUID();
export const freshEmail = () => make.uniqueEmail();
export const freshPhone = () => make.uniquePhone();
export const staffEmail = (cafe) => cafe.staff.email;

export async function refreshToken({ staff }) {
  const login = make.visitor.post('/auth/login', { email: staff.email, password: make.password });
  return (await make.bodyOf(login)).refreshToken;
}

export async function invitationCode(cafe) {
  const code = randomCode(mailedCodeLength);
  const giveCode = "update invitations set code_hash = $2, expires_at = '2090-01-01' where staff_id = $1";
  await make.runSql(giveCode, [await member(cafe), digest(code)]);
  return code;
}

export async function resetCode(cafe) {
  const code = randomCode(mailedCodeLength);
  const { id } = await make.addMember(cafe.business, 'staff', [cafe.branch]);
  await make.runSql("insert into password_resets values ($1, $2, '2090-01-01')", [id, digest(code)]);
  return code;
}

export const subscriptionFields = {
  plan: 'Standard',
  status: 'active',
  currentPeriodEnd: '2027-04-01T00:00:00Z',
  cardBrand: 'Visa',
  last4: '4242',
};

async function furnish(cafe) {
  await make.bodyOf(cafe.platform.put('/subscription', subscriptionFields));
  const feedbackForm = await make.createForm(cafe);
  return {
    ...cafe,
    form: feedbackForm,
    responses: await make.addResponses(
      cafe,
      feedbackForm,
      Array(5).fill({ rating: 2, comment: 'Rude waiter' }),
    ),
    latte: await make.createProduct(cafe, { optionGroups: [make.sizeOptions] }),
    customer: await make.createRecipient(cafe),
    image: await make.createImage(cafe),
  };
}

/** A café with what the examples take for granted, all of it at `branch`. */
export const createFurnishedCafe = async () => furnish(await make.createCafe());

/** The same business, seen from its other branch, with people and records of that branch's own. */
export async function furnishOtherBranch(cafe) {
  const moved = { ...cafe, branch: cafe.otherBranch, otherBranch: cafe.branch };
  return furnish({
    ...moved,
    manager: await make.addMember(cafe.business, 'manager', [moved.branch]),
    staff: await make.addMember(cafe.business, 'staff', [moved.branch]),
    program: await make.createProgram(moved),
  });
}
