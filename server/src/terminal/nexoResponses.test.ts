import {expect, it} from 'vitest';

import {parseStatusResponse, parseTransactionResponse} from './nexoResponses';

const PAYMENT = {type: 'payment', amount: 2000, currency: 'USD'};

const parsePayment = fields =>
  parseTransactionResponse(
    {
      SaleToPOIResponse: {
        PaymentResponse: {Response: {Result: 'Success'}, ...fields},
      },
    },
    PAYMENT,
  );

const buildReceipt = (qualifier, texts) => ({
  DocumentQualifier: qualifier,
  OutputContent: {OutputText: texts.map(text => ({Text: text}))},
});

it.each([
  [{AuthorizedAmount: 19.99}, 1999, 0],
  [{AuthorizedAmount: '12.50'}, 1250, 0],
  [{AuthorizedAmount: 23, TipAmount: 3}, 2000, 300],
  [{AuthorizedAmount: 15, TipAmount: 3}, 1200, 300],
  [{AuthorizedAmount: 2, TipAmount: 3}, 200, 0],
  [{AuthorizedAmount: 21}, 2000, 100],
  [{}, 2000, 0],
])('reads %j as %d with a tip of %d', (amounts, approvedAmount, tipAmount) => {
  const {approval} = parsePayment({PaymentResult: {AmountsResp: amounts}});

  expect(approval).toMatchObject({approvedAmount, tipAmount});
});

it('treats a partial approval without an amount as unknown', () => {
  expect(parsePayment({Response: {Result: 'Partial'}})).toEqual({
    type: 'unknown',
  });
});

it.each([
  ['message=Refused&refusalReason=Card+expired', 'Card expired'],
  ['message=PIN%20tries%20exceeded', 'PIN tries exceeded'],
  ['refusalReason=Approved', 'Approved'],
  ['Chip + PIN failed', 'Chip + PIN failed'],
  ['tid=1', 'NewCondition'],
])('reads the failure %s as "%s"', (text, failureReason) => {
  const response = {
    Result: 'Failure',
    ErrorCondition: 'NewCondition',
    AdditionalResponse: text,
  };

  expect(parsePayment({Response: response})).toEqual({
    type: 'declined',
    failureReason,
  });
});

it('reads the lines of the customer receipt', () => {
  const {approval} = parsePayment({
    PaymentReceipt: [
      buildReceipt('CashierReceipt', ['name=STORE+COPY']),
      buildReceipt('CustomerReceipt', [
        'name=Total&value=%E2%82%AC20',
        'key=filler',
        'name=APPROVED',
      ]),
    ],
  });

  expect(approval.receiptLines).toEqual(['Total: €20', '', 'APPROVED']);
});

it('truncates oversized values to their columns', () => {
  const text = '\u0001'.repeat(1000);

  const {approval} = parsePayment({
    POIData: {POITransactionID: {TransactionID: text, TimeStamp: text}},
    PaymentResult: {PaymentInstrumentData: {CardData: {PaymentBrand: text}}},
    PaymentReceipt: [
      buildReceipt('CustomerReceipt', Array(500).fill(`name=${text}`)),
    ],
  });

  expect(approval.providerRef).toHaveLength(200);
  expect(approval.providerTimestamp).toHaveLength(64);
  expect(approval.cardBrand).toHaveLength(64);
  expect(JSON.stringify(approval.receiptLines).length).toBeLessThan(65_536);
});

it('keeps an approval whose other fields are mistyped', () => {
  const outcome = parsePayment({
    POIData: null,
    PaymentResult: 7,
    PaymentReceipt: [null],
  });

  expect(outcome).toMatchObject({
    type: 'approved',
    approval: {approvedAmount: 2000},
  });
});

it.each(['', '<html>', null, {SaleToPOIResponse: {}}])(
  'treats the body %j as unknown',
  body => {
    expect(parseTransactionResponse(body, PAYMENT)).toEqual({type: 'unknown'});
    expect(parseStatusResponse(body, PAYMENT)).toEqual({type: 'unknown'});
  },
);
