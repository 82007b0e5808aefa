import {expect, it} from 'vitest';

import {sanitizePdfText} from './pdfText';

it('replaces the control characters of pasted text', () => {
  expect(sanitizePdfText('1.\tFirst\r\n2.\tSecond')).toBe(
    '1. First\n2. Second',
  );
});

it('adds a break opportunity to a long word', () => {
  expect(sanitizePdfText('a'.repeat(50))).toBe(`${'a'.repeat(48)}\u200Baa`);
});

it('leaves a sentence unchanged', () => {
  const sentence =
    'Return every item by the due-back time, clean, dry and complete.';

  expect(sanitizePdfText(sentence)).toBe(sentence);
});
