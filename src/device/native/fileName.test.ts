import {sanitizeFileName} from './fileName';

it.each([
  ['Receipt HS-1042.pdf', 'Receipt HS-1042.pdf'],
  ['Zürich 東京.csv', 'Zürich 東京.csv'],
  ['Sales 6/12: 50% #1.csv', 'Sales 6-12- 50- -1.csv'],
  ['../../sales.csv', 'sales.csv'],
  ['line\nbreak.csv', 'line-break.csv'],
  ['.csv', 'file.csv'],
])('converts %j to %j', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

it('keeps the extension of a truncated name', () => {
  expect(sanitizeFileName(`${'a'.repeat(300)}.pdf`)).toMatch(/^a{60}\.pdf$/);
});
