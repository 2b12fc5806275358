import { randomUUID } from 'node:crypto';
import { devPlatformKey } from '../../../../dev/secrets';
import { addMember, createClient, server, visitor } from '../support';

export const platformCaller = createClient(devPlatformKey);

const hasParts = (value) => typeof value === 'object' && value !== null && !Buffer.isBuffer(value);

function placesWithin(value, path) {
  const parts = hasParts(value) ? Object.entries(value) : [];
  return parts.flatMap(([key, part]) => [
    { path: [...path, key], value: part },
    ...placesWithin(part, [...path, key]),
  ]);
}

/** Every field of an example or a request, at any depth, as `{ path, value }`. */
export const placesIn = ({ params, query, body, upload }) =>
  placesWithin({ params, query, body, upload }, []).filter(({ value }) => value !== undefined);

export function withValueAt(whole, [key, ...deeper], value) {
  const part = deeper.length > 0 ? withValueAt(whole?.[key], deeper, value) : value;
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, { [key]: part });
}

/** Makes the records that an example needs, and returns it as a request that names them. */
export async function prepare(example, cafe) {
  let request = example;
  for (const { path, value } of placesIn(example))
    if (typeof value === 'function') request = withValueAt(request, path, await value(cafe));
  return request;
}

export async function callerOf(example, cafe, role = example.callers[0]) {
  if (example.spendsCaller) return addMember(cafe.business, role, [cafe.branch]);
  return { ...cafe, visitor, platform: platformCaller }[role];
}

const given = (fields = {}) => Object.entries(fields).filter(([, value]) => value !== undefined);

function toForm(fields) {
  const form = new FormData();
  for (const [name, value] of given(fields))
    form.append(name, Buffer.isBuffer(value) ? new Blob([value]) : String(value));
  return form;
}

export function addressOf({ route, params, query }) {
  const [, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const pairs = given(query).flatMap(([name, value]) => [value].flat().map((each) => [name, each]));
  return `${path}?${new URLSearchParams(pairs)}`;
}

export function send(caller, request) {
  const [method] = request.route.split(' ');
  const headers = { 'idempotency-key': randomUUID() };
  if (request.upload) return caller.send(method, addressOf(request), toForm(request.upload), headers);
  return caller.send(method, addressOf(request), JSON.stringify(request.body), {
    ...headers,
    'content-type': 'application/json',
  });
}

export const sendExample = async (example, cafe, role = undefined) =>
  send(await callerOf(example, cafe, role), await prepare(example, cafe));

/** What the OpenAPI document says of an example's route. */
export function operationOf({ route }) {
  const [method, pattern] = route.split(' ');
  return server.app.swagger().paths[pattern.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
}

function schemasWithin(schema, path) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return choices.flatMap((choice) => schemasWithin(choice, path));
  const parts = Object.entries({ ...schema.properties, 0: schema.items, en: schema.additionalProperties });
  const described = parts.filter(([, part]) => part);
  return [{ path, schema }, ...described.flatMap(([key, part]) => schemasWithin(part, [...path, key]))];
}

/** Every field that the document lets a request have, as `{ path, schema }`. */
export function documentedFields(example) {
  const { parameters = [], requestBody } = operationOf(example);
  return [
    ...parameters.flatMap((parameter) =>
      schemasWithin(parameter.schema, [parameter.in === 'path' ? 'params' : parameter.in, parameter.name]),
    ),
    ...Object.values(requestBody?.content ?? {}).flatMap(({ schema }) =>
      schemasWithin(schema, [example.upload ? 'upload' : 'body']),
    ),
  ];
}
