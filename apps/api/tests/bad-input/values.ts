import { onePixelPng } from '../support';

const unusedId = '5b1f6c1e-8d55-4a0b-9c58-2f1e7a3d9b10';

const wrongTypes = [undefined, null, true, 7, '', 'text', [], ['a', 'b'], [null], {}, { en: 7 }];

const ids = [
  unusedId,
  unusedId.toUpperCase(),
  `${unusedId}\0`,
  '00000000-0000-0000-0000-000000000000',
  "1' or '1",
];

const numbers = [
  0,
  -1,
  1,
  1.5,
  50,
  500,
  999,
  3650,
  1e5,
  1e9,
  -1e9,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  'NaN',
  'Infinity',
];

const times = [
  ...[
    '0000-00-00',
    '0000-01-01',
    '2000-01-01',
    '2027-02-29',
    '2027-13-01',
    '2099-12-31',
    '9999-12-31',
  ].flatMap((date) => [date, `${date}T00:00`, `${date}T23:59:59.999999-23:59`]),
  ...['2027-03-10T24:00', '2027-03-10T18:00Z', '2027-03-10T23:59:60Z', '+275760-09-13T00:00:00Z'],
  ...['24:00', '12:60', '23:59'],
];

const texts = [
  ...['\0', 'a\0b', '\ud83d', ' ', '\u0301', '\u202e', 'a\r\nb', 'İıƏə', '0', '+', '-1', '1e400'],
  ...["'; select 1 --", '%_\\', '{"a",}', '$1 $& {{limit}}', '=1+1', '<b>a</b>', '__proto__', 'constructor'],
  ...['+99412', '+1 202 555 0100 ext. 1', 'a@example.com, b@example.com', '+04:00', 'posix/Asia/Baku'],
  ...[40, 80, 120, 200, 1000, 4000].flatMap((length) => [
    'ş'.repeat(length),
    '1 '.repeat(length / 2),
    '🍵'.repeat(length / 2),
  ]),
];

const cursors = [
  ...times.slice(0, 9),
  '9999-12-31T23:59:59.999Z',
  '\0',
  'text',
  '',
  '1',
  '99999999999',
  '-1.5',
]
  .flatMap((value) => [`${unusedId} ${value}`, `${value} 2027-03-10T08:00:00.000Z`])
  .map((cursor) => Buffer.from(cursor).toString('base64url'));

const tableOf = (cell) =>
  `Name,Price,Phone,Stamps,Size,Description\n${Array(6).fill(cell)}\n${cell},1,+994552000002,1,${cell},${cell}\n`;

const files = [
  ...['', '\n\n', 'Name,Price\n"open', 'PK\x03\x04', '\xff\xfeN\0', '\xff\xd8\xff'].map((bytes) =>
    Buffer.from(bytes, 'latin1'),
  ),
  ...[...texts, '&#0;</p>', '&#xd800;</p>', '9'.repeat(30)].map((cell) => Buffer.from(tableOf(cell))),
  ...[8, 20, 33, 60].map((length) => onePixelPng.subarray(0, length)),
];

function valuesOfSameKind(valid, field) {
  if (field === 'cursor') return ['!', ...cursors];
  if (Buffer.isBuffer(valid)) return files;
  if (Array.isArray(valid)) return [2, 100, 1001].map((length) => Array(length).fill(valid[0]));
  if (typeof valid === 'number') return numbers;
  if (typeof valid !== 'string') return [{ ...valid, id: unusedId, businessId: unusedId, '\0': 1 }];
  if (/Ids?$|^id$/.test(field)) return ids;
  return /^\d+[-:]\d\d\b/.test(valid) ? times : texts;
}

/** What to try in place of a valid value: other types, and values of its own type that are hard to take. */
export const badValuesFor = (valid, field) => [...wrongTypes, ...valuesOfSameKind(valid, field)];
