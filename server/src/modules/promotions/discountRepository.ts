import type {Discount} from '@dueback/domain/api/promotions';
import type {Selectable} from 'kysely';

import type {BusinessScope} from '../../context';
import type {Tables} from '../../database/tables';
import {formatNullableInstant} from '../../database/values';

function mapDiscountRow(row: Selectable<Tables['discounts']>): Discount {
  return {
    ...row,
    startsAt: formatNullableInstant(row.startsAt),
    endsAt: formatNullableInstant(row.endsAt),
    active: Boolean(row.active),
  };
}

export async function findActiveDiscounts({
  database,
  businessId,
}: BusinessScope): Promise<Discount[]> {
  const rows = await database
    .selectFrom('discounts')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('active', '=', 1)
    .orderBy('name')
    .orderBy('id')
    .execute();
  return rows.map(mapDiscountRow);
}
