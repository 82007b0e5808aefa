import {expect, it} from 'vitest';

import {parseAmount} from './parseAmount';

it.each([
  {text: '20', currency: 'USD', amount: 2000},
  {text: ' 12,5 ', currency: 'EUR', amount: 1250},
  {text: '.5', currency: 'USD', amount: 50},
  {text: '20.', currency: 'USD', amount: 2000},
  {text: '$1,200.50', currency: 'USD', amount: 120050},
  {text: '1.200,00 €', currency: 'EUR', amount: 120000},
  {text: '1\u202f200,00', currency: 'EUR', amount: 120000},
  {text: "CHF 1'200.00", currency: 'CHF', amount: 120000},
  {text: '1,20,000.00', currency: 'INR', amount: 12000000},
  {text: '12.5000', currency: 'USD', amount: 1250},
  {text: '1,200', currency: 'JPY', amount: 1200},
  {text: '1.200', currency: 'BHD', amount: 1200},
])('reads $text in $currency as $amount', ({text, currency, amount}) => {
  expect(parseAmount(text, currency)).toEqual({isValid: true, amount});
});

it.each([
  {
    text: '1.200',
    message: '“1.200” could be thousands or decimals. Write 1200 or 1.2',
  },
  {text: '0.125', message: 'USD amounts have 2 decimals'},
  {text: '-5', message: 'An amount cannot be negative'},
  {text: '1,2,3', message: 'Enter an amount such as 20.00'},
  {text: '', message: 'Enter an amount such as 20.00'},
  {text: '99999999999999', message: 'This amount is too large'},
])('rejects $text with its cause', ({text, message}) => {
  expect(parseAmount(text, 'USD')).toEqual({isValid: false, message});
});
