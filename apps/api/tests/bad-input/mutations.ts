import { inspect } from 'node:util';
import fc from 'fast-check';
import { addressOf, callerOf, documentedFields, placesIn, prepare, send, withValueAt } from '../examples';
import { runSql } from '../support';
import { badValuesFor } from './values';

const seed = Number(process.env.SEED ?? 1);

function withPaging(request) {
  const isPaged = documentedFields(request).some(({ path }) => path.at(-1) === 'cursor');
  return isPaged ? { ...request, query: { ...request.query, limit: 50, cursor: '' } } : request;
}

/** Every way to spoil one field of a valid request, so that the rest gets it past the first check. */
export function mutationsOf(request) {
  const fields = placesIn(withPaging(request)).filter(({ path }) => path.length > 1 || path[0] === 'body');
  return fields.flatMap(({ path, value }) => {
    const name = path.findLast((key) => !/^\d+$/.test(key));
    return badValuesFor(value, name).map((bad) => ({ path, value: bad }));
  });
}

/** Sets of up to `size` mutations each. The same `SEED` gives the same sets. */
export function sampleSets(mutations, count, size) {
  if (mutations.length === 0) return [];
  const set = fc.array(fc.constantFrom(...mutations), { minLength: 1, maxLength: size });
  return fc.sample(set, { numRuns: count, seed, unbiased: true });
}

const spoil = (request, set) =>
  set.reduce((whole, { path, value }) => withValueAt(whole, path, value), request);

// Node itself turns away an address over 16 KB, and hangs up.
const longestAddress = 15_000;

const isProperAnswer = ({ status, body }) => status < 300 || (status < 500 && body.code && body.message);

/** Sends the example once with each set of mutations, and describes each answer that is a fault of ours. */
export async function findFaults(example, cafe, sets) {
  const faults = [];
  let unspent;
  for (const set of sets) {
    unspent ??= { caller: await callerOf(example, cafe), request: await prepare(example, cafe) };
    const request = spoil(unspent.request, set);
    if (addressOf(request).length > longestAddress) continue;
    const response = await send(unspent.caller, request);
    if (!isProperAnswer(response))
      faults.push(
        `${response.status} for ${inspect(set, { depth: 3, maxStringLength: 60, maxArrayLength: 6 })}`,
      );
    if (response.status < 300 && !example.route.startsWith('GET')) unspent = undefined;
    if (response.status === 429) await runSql('delete from rate_limits');
  }
  return faults;
}
