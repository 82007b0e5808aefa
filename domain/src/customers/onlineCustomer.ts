import {z} from 'zod';

import {type CreateCustomerInput, createCustomerSchema} from '../api/customers';
import {parseInput} from '../api/parseInput';
import type {OnlineOrderInput} from '../api/storefrontInputs';

type OnlineCustomer = NonNullable<OnlineOrderInput['customer']>;

const unpaidOrderSchema = z.object({customer: createCustomerSchema});

function moveInvalidContactsToNotes({
  name,
  email,
  phone,
}: OnlineCustomer): CreateCustomerInput {
  const parsedEmail = createCustomerSchema.shape.email.safeParse(email);
  const parsedPhone = createCustomerSchema.shape.phone.safeParse(phone);
  const notes = [
    !parsedEmail.success && `E-mail entered online: ${email}`,
    !parsedPhone.success && `Phone entered online: ${phone}`,
  ];
  return {
    name,
    email: parsedEmail.data ?? null,
    phone: parsedPhone.data ?? null,
    notes: notes.filter(Boolean).join('\n') || null,
  };
}

/** An invalid e-mail address or phone number refuses only an unpaid order. */
export function resolveOnlineCustomer({
  customer,
  payment,
}: Pick<OnlineOrderInput, 'customer' | 'payment'>): CreateCustomerInput | null {
  if (!customer) {
    return null;
  }
  return payment
    ? moveInvalidContactsToNotes(customer)
    : parseInput(unpaidOrderSchema, {customer}).customer;
}
