import { describe, expect, it } from 'vitest';
import {
  callerOf,
  createFurnishedCafe,
  examples,
  examplesFor,
  furnishOtherBranch,
  operationOf,
  placesIn,
  prepare,
  send,
  withValueAt,
} from '../examples';
import { createGroup } from '../support';

const cafe = await createFurnishedCafe();
const elsewhere = { business: await createFurnishedCafe(), branch: await furnishOtherBranch(cafe) };

/** An owner and the platform have every branch. */
const boundBy = { business: examples, branch: examplesFor('manager') };

const referencesIn = (example, scope) => placesIn(example).filter(({ value }) => value?.refusals?.[scope]);

function withoutFilters(example) {
  const required = (operationOf(example).parameters ?? []).filter((parameter) => parameter.required);
  const isRequired = ([field]) => required.some(({ name }) => name === field);
  return { ...example, query: Object.fromEntries(Object.entries(example.query ?? {}).filter(isRequired)) };
}

async function readEverything(role) {
  const reads = examplesFor(role).filter(({ route }) => route.startsWith('GET'));
  const answers = [];
  for (const example of reads) {
    const { body } = await send(
      await callerOf(example, cafe, role),
      await prepare(withoutFilters(example), cafe),
    );
    answers.push({ route: example.route, text: JSON.stringify(body) });
  }
  return answers;
}

/** Makes one record of every kind, and returns what identifies each. */
async function makeEverything(scope) {
  const makers = new Set(
    examples.flatMap((example) => referencesIn(example, scope)).map(({ value }) => value),
  );
  const ids = [elsewhere[scope].responses[0].id, elsewhere[scope].staff.id];
  for (const maker of makers) ids.push(await maker(elsewhere[scope]));
  return ids;
}

describe.each([
  ['business', ['owner', 'platform']],
  ['branch', ['manager']],
])("another %s's records", (scope, readers) => {
  it('are refused wherever a path, query or body names one', async () => {
    for (const example of boundBy[scope]) {
      for (const { path, value: maker } of referencesIn(example, scope)) {
        const request = await prepare(withValueAt(example, path, await maker(elsewhere[scope])), cafe);
        const response = await send(await callerOf(example, cafe), request);
        expect.soft(response, `${example.route} ${path.join('.')}`).toMatchObject(maker.refusals[scope]);
      }
    }
  });

  it.each(readers)('are in nothing that the %s reads', async (role) => {
    const ids = await makeEverything(scope);

    for (const { route, text } of await readEverything(role))
      expect
        .soft(
          ids.filter((id) => text.includes(id)),
          route,
        )
        .toEqual([]);
  });
});

describe("a group that holds another branch's customers", () => {
  const createSharedGroup = () =>
    createGroup(cafe, { customerIds: [cafe.customer.id, elsewhere.branch.customer.id] });

  it("can't be deleted by a manager", async () => {
    const group = await createSharedGroup();

    expect((await cafe.manager.delete(`/groups/${group.id}`)).status).toBe(403);
  });

  it("can't be given a rule in their place by a manager", async () => {
    const group = await createSharedGroup();

    expect((await cafe.manager.patch(`/groups/${group.id}`, { rule: { minStamps: 1 } })).status).toBe(403);
  });
});
