import type {ApiKey} from '@dueback/domain/api/apiKeys';
import type {RejectedOnlineOrder} from '@dueback/domain/api/storefront';

import type {BooleanColumn, Table} from '../columns';

export interface StorefrontTables {
  apiKeys: Table<
    ApiKey,
    {
      businessId: string;
      keyHash: string;
      createdAt: Date;
      lastUsedAt: Date | null;
      /** A revoked key keeps its row, because orders refer to it in `createdBy`. */
      revokedAt: Date | null;
    }
  >;
  rejectedOnlineOrders: Table<
    RejectedOnlineOrder,
    {businessId: string; isPaid: BooleanColumn; rejectedAt: Date}
  >;
}
