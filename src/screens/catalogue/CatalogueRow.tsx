import type {Category, Item} from '@dueback/domain/api/catalogue';
import {sumBy} from '@dueback/domain/collections';
import {formatCount} from '@dueback/domain/text';
import type {ReactElement} from 'react';

import {Badge} from '../../components/Badge';
import {ItemImage} from '../../components/ItemImage';
import {ListRow} from '../../components/ListRow';
import {useFormatters} from '../../hooks/useFormatters';
import {describePrimaryRate} from '../pricing/rates';

interface CatalogueRowProps {
  item: Item;
  category: Category | undefined;
  isSelected: boolean;
  onPress(): void;
}

export function CatalogueRow({
  item,
  category,
  ...rowProps
}: CatalogueRowProps): ReactElement {
  const {currency} = useFormatters();
  const unitCount = sumBy(item.stock, entry => entry.units);
  return (
    <ListRow
      {...rowProps}
      title={item.name}
      subtitle={category ? `${item.sku} · ${category.name}` : item.sku}
      leading={
        <ItemImage photoUrl={item.photoUrl} icon={category?.icon} size={64} />
      }
      hasChevron>
      {!item.active && <Badge label="Inactive" tone="error" />}
      <Badge
        label={describePrimaryRate(item.priceTiers, currency)}
        tone={item.priceTiers.length > 0 ? 'accent' : 'warning'}
      />
      <Badge
        label={formatCount(unitCount, 'unit')}
        tone={unitCount > 0 ? 'neutral' : 'warning'}
      />
    </ListRow>
  );
}
