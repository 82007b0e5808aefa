import {
  listReceiptSections,
  type Receipt,
} from '@dueback/domain/documents/receipt';
import {
  type DocumentRow,
  formatDocumentTime,
} from '@dueback/domain/documents/rentalSummary';
import {formatMoney} from '@dueback/domain/money/currency';

import type {Mail} from '../../mail/mailQueue';

function formatRow(
  {role, label, detail, amount}: DocumentRow,
  currency: string,
): string {
  const indent = role === 'note' ? '  ' : '';
  const description = detail ? `${label} (${detail})` : label;
  return `${indent}${description}: ${formatMoney(amount, currency)}`;
}

/** The body is plain text, so no name in it can become markup. */
export function renderReceiptMail(
  receipt: Receipt,
): Pick<Mail, 'subject' | 'text'> {
  const {businessName, orderNumber, timezone, currency} = receipt;
  const paragraphs = [
    [businessName, receipt.locationName, receipt.locationAddress],
    [
      `Receipt for order #${orderNumber}`,
      receipt.customerName,
      formatDocumentTime(receipt.issuedAt, timezone),
      receipt.statusNotice,
    ],
    [
      `From: ${formatDocumentTime(receipt.startAt, timezone)}`,
      `Due back: ${formatDocumentTime(receipt.endAt, timezone)}`,
    ],
    ...listReceiptSections(receipt).map(({title, rows}) => [
      title?.toUpperCase(),
      ...rows.map(row => formatRow(row, currency)),
    ]),
    ...receipt.cardReceipts,
    ['The attached PDF has a barcode that finds your order at the counter.'],
  ];
  return {
    subject: `Your receipt from ${businessName} (order #${orderNumber})`,
    text: paragraphs
      .map(lines => lines.filter(Boolean).join('\n'))
      .join('\n\n'),
  };
}
