import {CURRENCIES} from '@dueback/domain/money/currency';
import Encoder from '@point-of-sale/receipt-printer-encoder';
import {expect, it} from 'vitest';

import {createReceipt} from '../../../../domain/test/documentFixtures';
import {createConfirmedOrder} from '../../../../domain/test/orderFixtures';
import {formatPrinterMoney, sanitizePrinterText} from './printerText';
import {renderReceiptEscPos} from './receiptEscPos';

const OPEN_DRAWER_COMMAND = '\x1Bp';

/** Returns one character for each byte. */
const renderBytes = (receipt, paperWidthMm = '58') =>
  renderReceiptEscPos(receipt, {paperWidthMm}).toString('latin1');

const createItemReceipt = name =>
  createReceipt(createConfirmedOrder({item: {name}}));

it.each([
  ['58', '1 x City bike             $20.00\n'],
  ['80', '1 x City bike                             $20.00\n'],
])(
  'aligns an amount to the edge of %s mm paper',
  (paperWidthMm, expectedLine) => {
    expect(renderBytes(createReceipt(), paperWidthMm)).toContain(expectedLine);
  },
);

it('wraps a long name beside its amount', () => {
  expect(
    renderBytes(createItemReceipt('Electric cargo bike with rain cover')),
  ).toContain('1 x Electric cargo bike   $20.00\n\rwith rain cover');
});

it('prints the due-back time in the time zone of the location', () => {
  expect(renderBytes(createReceipt())).toContain('Sat 12 Jun 2027, 8:00 PM');
});

it('prints the order number as Code 128', () => {
  expect(renderBytes(createReceipt())).toContain('\x1DkI\x07{B#1042');
});

it('prints the lines that the reader requires', () => {
  const receipt = {
    ...createReceipt(),
    cardReceipts: [['AID: A000', '', 'APPROVED']],
  };

  expect(renderBytes(receipt)).toContain('AID: A000\n\r\n\rAPPROVED');
});

it('selects code page 866 for Cyrillic', () => {
  expect(renderBytes(createItemReceipt('Вел'))).toContain(
    '\x1Bt\x11\x82\xA5\xAB',
  );
});

it.each(['\x1Bp0', '←p0'])(
  'does not turn %j into a command in any field',
  text => {
    const order = {
      ...createConfirmedOrder({item: {name: text}}),
      customer: {name: text},
    };
    const receipt = createReceipt(order, {
      business: {name: text},
      location: {name: text, address: text},
    });

    expect(renderBytes({...receipt, cardReceipts: [[text]]})).not.toContain(
      OPEN_DRAWER_COMMAND,
    );
  },
);

it('encodes no alphabet or symbol character as a control byte', () => {
  const characters = Array.from({length: 0x2800}, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  );

  const bytes = new Encoder()
    .codepage('auto')
    .text(sanitizePrinterText(characters.join('')))
    .encode('lines')
    .flat()
    .filter(({type}) => type === 'text')
    .flatMap(({payload}) => payload);

  expect(bytes.length).toBeGreaterThan(9000);
  expect(bytes.filter(byte => byte < 0x20 || byte === 0x7f)).toEqual([]);
});

it.each([
  ['GBP', '-£1,234.50'],
  ['EUR', '-EUR 1,234.50'],
  ['KRW', '-KRW 123,450'],
  ['BHD', '-BHD 123.450'],
])('formats %s as %s', (currency, expectedText) => {
  expect(formatPrinterMoney(-123450, currency)).toBe(expectedText);
});

it('formats every currency within code page 437', () => {
  const amounts = CURRENCIES.map(({code}) => formatPrinterMoney(123450, code));

  expect(amounts.join('')).toMatch(/^[\w .,$£¥]+$/);
});
