import {expect, it} from 'vitest';

import {formatOneTimeCode, normalizeOneTimeCode} from './oneTimeCode';

it('reads look-alike letters as digits', () => {
  expect(normalizeOneTimeCode('oOiI–lL7k q2m9')).toBe('0011117KQ2M9');
});

it('formats a code in groups of four', () => {
  expect(formatOneTimeCode('7KQ2M9XD4TFA')).toBe('7KQ2-M9XD-4TFA');
});
