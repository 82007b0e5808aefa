import {z} from 'zod';

import {MAX_PHONE_LENGTH} from '../limits';
import {
  createNullableTextSchema,
  createTextSchema,
  emailSchema,
  nameSchema,
  notesSchema,
  searchSchema,
} from './fields';
import {pageQuerySchema} from './pagination';

const phoneSchema = createTextSchema(MAX_PHONE_LENGTH).regex(
  /^(\D*\d){3}/,
  'Enter a phone number',
);

const customerFields = {
  name: nameSchema,
  email: createNullableTextSchema(emailSchema),
  phone: createNullableTextSchema(phoneSchema),
  notes: notesSchema,
};

export const createCustomerSchema = z.strictObject({
  ...customerFields,
  email: customerFields.email.default(null),
  phone: customerFields.phone.default(null),
  notes: customerFields.notes.default(null),
});

export const updateCustomerSchema = z.strictObject(customerFields).partial();

export const customerListQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional(),
});

/** The query of `GET /customers/matches`. */
export const customerMatchQuerySchema = createCustomerSchema.pick({
  email: true,
  phone: true,
});

export type CustomerMatchQuery = z.output<typeof customerMatchQuerySchema>;
export type CreateCustomerInput = z.output<typeof createCustomerSchema>;
export type UpdateCustomerInput = z.output<typeof updateCustomerSchema>;
export type CustomerListQuery = z.output<typeof customerListQuerySchema>;

export interface Customer extends CreateCustomerInput {
  id: string;
  businessId: string;
}

export type CustomerContact = Pick<Customer, 'id' | 'name' | 'email' | 'phone'>;

/** The response of `GET /customers/{id}/summary`, over the locations where the user works. */
export interface CustomerSummary {
  rentalCount: number;
  /** Orders with a unit that came back after the location's grace period. */
  lateReturnCount: number;
  /** Owed by the customer. A credit on one order does not offset a debt on another. */
  balanceDue: number;
  /** Owed to the customer, pending refunds included. */
  refundDue: number;
}
