import {expect, it} from 'vitest';

import {createReceipt} from '../../../../domain/test/documentFixtures';
import {
  createConfirmedOrder,
  createItem,
} from '../../../../domain/test/orderFixtures';
import {extractPdfText} from '../../../../test/api/pdfText';
import {renderReceiptPdf} from './receiptPdf';

const renderText = async receipt =>
  extractPdfText(await renderReceiptPdf(receipt));

it('shows the due-back time in the time zone of the location', async () => {
  expect(await renderText(createReceipt())).toContain(
    'DUE BACK Sat 12 Jun 2027, 8:00 PM',
  );
});

it.each(['Vélo Łódź', 'Велосипед', 'Ποδήλατο', ') Tj ET /JS (a) <b>'])(
  'prints the item name %s as text',
  async name => {
    const receipt = createReceipt(createConfirmedOrder({item: {name}}));

    expect(await renderText(receipt)).toContain(`1 × ${name} $20.00`);
  },
);

it('prints the letter x between digits with a glyph of its own', async () => {
  const item = {name: '2x4 or 2×4'};

  const text = await renderText(createReceipt(createConfirmedOrder({item})));

  expect(text).toContain('2x4 or 2×4');
});

it.each([
  ['EUR', 'Total €20.00'],
  ['INR', 'Total ₹20.00'],
  ['KRW', 'Total ₩2,000'],
])('prints the sign of %s', async (currency, expectedText) => {
  const receipt = createReceipt(createConfirmedOrder(), {business: {currency}});

  expect(await renderText(receipt)).toContain(expectedText);
});

it('prints the lines that the reader requires', async () => {
  const receipt = {
    ...createReceipt(),
    cardReceipts: [['AID: A000', '', 'APPROVED']],
  };

  expect(await renderText(receipt)).toContain('AID: A000 · APPROVED');
});

it('loses none of 60 lines at a page break', async () => {
  const items = Array.from({length: 60}, (_, index) =>
    createItem({itemId: `item-${index}`}),
  );

  const text = await renderText(createReceipt(createConfirmedOrder({items})));

  expect(text.match(/City bike \$20\.00/g)).toHaveLength(60);
});
