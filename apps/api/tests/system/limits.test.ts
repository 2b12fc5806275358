import { businessLimits } from '@mohur/contract';
import { expect, it } from 'vitest';
import { documentedFields, examples } from '../examples';
import {
  bodyOf,
  campaignInput,
  changeCampaign,
  createCafe,
  createCampaign,
  formInput,
  onePixelPng,
  programInput,
  runSql,
  times,
  uniqueEmail,
  upload,
} from '../support';

/** Copies one of the business's rows until it has `total`. */
function fillTable(cafe, table, total) {
  return runSql(
    `insert into ${table}
     select copy.* from (select * from ${table} where business_id = $1 limit 1) sample,
       (select gen_random_uuid() as id from generate_series((select count(*) + 1 from ${table} where business_id = $1), $2)) fresh,
       jsonb_populate_record(sample::${table}, jsonb_build_object('id', fresh.id, 'email', fresh.id)) copy`,
    [cafe.business.id, total],
  );
}

it.each([
  ['campaigns', 'campaigns', (cafe) => cafe.owner.post('/campaigns', campaignInput(cafe))],
  ['forms', 'forms', (cafe) => cafe.owner.post('/forms', formInput())],
  ['groups', 'customer_groups', (cafe) => cafe.owner.post('/groups', { name: 'Regulars' })],
  ['images', 'images', (cafe) => upload(cafe.owner, '/images', 'pixel.png', onePixelPng)],
  [
    'members',
    'staff',
    (cafe) => cafe.owner.post('/staff', { email: uniqueEmail(), role: 'owner', branchIds: [] }),
  ],
  ['programs', 'programs', (cafe) => cafe.owner.post('/programs', programInput(cafe))],
])('gives the last place among %s to one of three requests', async (kind, table, add) => {
  const cafe = await createCafe();
  await bodyOf(add(cafe));
  await fillTable(cafe, table, businessLimits[kind] - 1);

  const responses = await times(3, () => add(cafe));

  expect(responses.map(({ body }) => body.code ?? 'added').sort()).toEqual([
    'added',
    `too_many_${kind}`,
    `too_many_${kind}`,
  ]);
});

it("frees a campaign's place when it ends", async () => {
  const cafe = await createCafe();
  const campaign = await createCampaign(cafe);
  await fillTable(cafe, 'campaigns', businessLimits.campaigns);

  await changeCampaign(cafe, campaign, { status: 'ended' });

  expect((await cafe.owner.post('/campaigns', campaignInput(cafe))).status).toBe(200);
});

const bounds = { string: ['maxLength', 'enum', 'pattern', 'format'], array: ['maxItems'] };

it('states in the OpenAPI document a limit for every string and list that it takes', () => {
  const unbounded = examples.flatMap((example) =>
    documentedFields(example)
      .filter(({ schema }) => bounds[schema.type]?.every((keyword) => !(keyword in schema)))
      .map(({ path }) => `${example.route} ${path.join('.')}`),
  );

  expect(unbounded).toEqual([]);
});
