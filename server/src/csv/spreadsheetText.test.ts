import {expect, it} from 'vitest';

import {
  escapeSpreadsheetText,
  unescapeSpreadsheetText,
} from './spreadsheetText';

const CONVERTED_TEXTS = [
  '=1+1',
  '=A1\n+B1',
  ' =A1',
  '+1 555 0100',
  '-2',
  '@SUM(A1)',
  '\tA',
  '007',
  '4006381333931',
  '1E5',
  '3-4',
  'JUNE10',
  'TRUE',
  "'007",
];
const PLAIN_TEXTS = [
  'City bike',
  '1042',
  'SAVE10',
  'May',
  'MARINA5',
  '2-person tent',
  "'t Hooft",
  '',
];

it.each(CONVERTED_TEXTS)('escapes %j', text => {
  expect(escapeSpreadsheetText(text)).toBe(`'${text}`);
});

it.each(PLAIN_TEXTS)('leaves %j unchanged', text => {
  expect(escapeSpreadsheetText(text)).toBe(text);
});

it.each([...CONVERTED_TEXTS, ...PLAIN_TEXTS])('restores %j', text => {
  expect(unescapeSpreadsheetText(escapeSpreadsheetText(text))).toBe(text);
});
