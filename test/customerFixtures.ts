import type {Customer} from '@dueback/domain/api/customers';

import {BUSINESS} from './fixtures';

export const CUSTOMER: Customer = {
  id: 'customer-1',
  businessId: BUSINESS.id,
  name: 'Maya Chen',
  email: null,
  phone: '(415) 555-0134',
  notes: null,
};
