import type {Customer} from '@dueback/domain/api/customers';

import type {Table} from '../columns';

export interface CustomerTables {
  customers: Table<Customer, {erasedAt: Date | null}>;
  customerSearchTerms: {
    businessId: string;
    term: string;
    customerId: string;
    searchText: string;
  };
}
