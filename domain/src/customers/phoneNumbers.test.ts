import {expect, it} from 'vitest';

import {buildPhoneUrl} from './phoneNumbers';

it.each([
  {phone: '(415) 555-0134', expectedUrl: 'tel:4155550134'},
  {phone: '+44 (0)20 7946 0018', expectedUrl: 'tel:+442079460018'},
  {phone: 'Work: +1 415 555 0134 ext. 12', expectedUrl: 'tel:+14155550134'},
])('dials $phone as $expectedUrl', ({phone, expectedUrl}) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});
