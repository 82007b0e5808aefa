import {formatMoney} from '@dueback/domain/money/currency';

const ASCII_BY_CHARACTER: Record<string, string> = {
  '×': 'x',
  '→': '->',
  '←': '<-',
  '•': '*',
  '·': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Code page 437 encodes these symbols as control bytes: `←` becomes ESC and `↔` becomes GS. */
const CONTROL_BYTE_SYMBOL = /[☺☻♥♦♣♠•◘○◙♂♀♪♫☼►◄↕‼¶§▬↨↑↓→←∟↔▲▼⌂]/g;

/** Matches each currency sign outside code page 437, the only code page that every printer has. */
const UNSUPPORTED_CURRENCY_SIGN = /(?![$£¥])\p{Sc}/u;

/** Returns `text` on one line. Every ESC/POS command starts with a control byte, so none is kept. */
export function sanitizePrinterText(text: string): string {
  return text
    .replace(/[\p{C}\p{Z}]/gu, ' ')
    .replace(
      /\P{ASCII}/gu,
      character => ASCII_BY_CHARACTER[character] ?? character,
    )
    .replace(CONTROL_BYTE_SYMBOL, '?');
}

/** Returns "$12.50", or "EUR 12.50" where a printer may lack the currency's sign. */
export function formatPrinterMoney(amount: number, currency: string): string {
  return sanitizePrinterText(
    formatMoney(amount, currency).replace(
      UNSUPPORTED_CURRENCY_SIGN,
      `${currency} `,
    ),
  );
}
