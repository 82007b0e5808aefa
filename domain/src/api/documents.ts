/** Inputs of the receipt and rental agreement routes. */
import {z} from 'zod';

import {
  countSignaturePoints,
  hasMinSignatureLength,
  MAX_SIGNATURE_POINT_COUNT,
  SIGNATURE_HEIGHT,
  SIGNATURE_WIDTH,
} from '../documents/signature';
import {MAX_TERMS_LENGTH} from '../limits';
import {createTextSchema, emailSchema, nameSchema} from './fields';

export const emailDocumentSchema = z.strictObject({email: emailSchema});

export const printReceiptQuerySchema = z.object({
  paperWidthMm: z.enum(['58', '80'], 'Choose 58 or 80'),
});

const signaturePointSchema = z.tuple([
  z.int().min(0).max(SIGNATURE_WIDTH),
  z.int().min(0).max(SIGNATURE_HEIGHT),
]);

export const signerSchema = z.strictObject({
  signerName: nameSchema,
  signature: z
    .array(z.array(signaturePointSchema).min(1))
    .refine(hasMinSignatureLength, 'Sign in the box')
    .refine(
      signature => countSignaturePoints(signature) <= MAX_SIGNATURE_POINT_COUNT,
      'This signature is too long. Clear it and sign again.',
    ),
});

/** `version` and `terms` identify the order and the text that the customer was shown. */
export const signAgreementSchema = signerSchema.extend({
  version: z.int(),
  terms: createTextSchema(MAX_TERMS_LENGTH),
});

export type EmailDocumentInput = z.output<typeof emailDocumentSchema>;
export type PrintReceiptQuery = z.output<typeof printReceiptQuerySchema>;
export type Signer = z.output<typeof signerSchema>;
export type SignAgreementInput = z.output<typeof signAgreementSchema>;

export type DocumentKind = 'receipt' | 'agreement';

export function getPdfFileName(
  kind: DocumentKind,
  orderNumber: string,
): string {
  return `${kind}-${orderNumber}.pdf`;
}
