import fc from 'fast-check';

/** The length limits of the API's text fields. */
const TEXT_LENGTHS = [40, 64, 200, 500, 4000];

/** Characters of 3 or 4 bytes, and ones that grow when they are normalized, change case or are escaped. */
const EXPANDING_TEXTS = ['語', '🚲', 'ﷺ', 'ß', 'İ', '\u0001', '\\', '7', 'a '];

const EDGE_VALUES = [
  ...TEXT_LENGTHS.flatMap(length =>
    EXPANDING_TEXTS.map(text => ''.padEnd(length, text)),
  ),
  ...[undefined, null, true, false, [], {}, [null], [[]], [{}]],
  ...[
    0,
    1,
    -1,
    0.5,
    100,
    100_000,
    2 ** 31,
    999_999_999_999,
    2 ** 53 - 1,
    1e308,
  ],
  ...[
    '',
    ' ',
    '\u0000',
    '\ud800',
    '%',
    "'",
    '__proto__',
    'constructor',
    'a.b',
    'é',
    '1e30',
  ],
  ...['2000-01-01', '2199-12-31', '0000-00-00', '2027-02-30'],
  ...[
    '2000-01-01T00:00:00+23:59',
    '2199-12-31T23:59:59.999-23:59',
    '9999-12-31T23:59:59Z',
  ],
];

const valueArbitrary = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.jsonValue({maxDepth: 2}),
  fc.maxSafeInteger(),
);

/** Returns `valueCount` edge values, or all of them, and a third as many random values. None is a URL. */
export function generateValues(seed, valueCount) {
  const length = Math.min(valueCount, EDGE_VALUES.length);
  const [edgeValues] = fc.sample(
    fc.shuffledSubarray(EDGE_VALUES, {minLength: length, maxLength: length}),
    {seed, numRuns: 1},
  );
  return [
    ...edgeValues,
    ...fc.sample(valueArbitrary, {seed, numRuns: Math.ceil(valueCount / 3)}),
  ];
}
