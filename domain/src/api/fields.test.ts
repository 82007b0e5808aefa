import {describe, expect, it} from 'vitest';

import {instantSchema} from './fields';

describe('instantSchema', () => {
  it.each([
    '2027-06-12T10:00:00+02:00',
    '2027-06-12T10:00+02:00',
    '2027-06-12T08:00Z',
    '2027-06-12T10:00:00+0200',
    '2027-06-12T04:30:00.000-0330',
    '2027-06-12T10:00:00+02',
    '2027-06-12T08:00:00.000000+00:00',
  ])('converts %s to UTC', text => {
    expect(instantSchema.parse(text)).toBe('2027-06-12T08:00:00.000Z');
  });

  it.each([
    '2027-06-12T10:00:00',
    '2027-06-12',
    '2027-02-30T10:00Z',
    1812787200,
  ])('rejects %s with an example', value => {
    expect(instantSchema.safeParse(value).error.issues[0].message).toBe(
      'Enter a date and time such as 2027-06-12T10:00:00Z',
    );
  });
});
