import type {Item} from '@dueback/domain/api/catalogue';
import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {CatalogueItemImage} from '../../../components/CatalogueItemImage';
import {ItemPickerSheet} from '../../../components/ItemPickerSheet';
import {ListRow} from '../../../components/ListRow';
import {QuantityStepper} from '../../../components/QuantityStepper';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import type {OrderEdit} from '../useOrderEdit';

export function EditLinesCard({
  edit: {values, changeValues, editedOrder},
}: {
  edit: OrderEdit;
}): ReactElement {
  const {formatMoney} = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {lines} = values;

  function setQuantity(itemId: string, qty: number): void {
    changeValues({
      lines: lines.map(line =>
        line.itemId === itemId ? {...line, qty} : line,
      ),
    });
  }

  function addItem({id: itemId, name}: Item): void {
    const existingLine = lines.find(line => line.itemId === itemId);
    if (existingLine) {
      setQuantity(itemId, existingLine.qty + 1);
    } else {
      changeValues({lines: [...lines, {itemId, name, qty: 1}]});
    }
  }

  function formatLinePrice(itemId: string): string | undefined {
    const editedLine = editedOrder?.lines.find(line => line.itemId === itemId);
    return editedLine && formatMoney(editedLine.price);
  }

  return (
    <Card>
      <Text role="heading" variant="label">
        Items
      </Text>
      {lines.map(({itemId, name, qty}) => (
        <ListRow
          key={itemId}
          variant="plain"
          title={name}
          subtitle={qty === 0 ? 'Removed' : formatLinePrice(itemId)}
          leading={<CatalogueItemImage itemId={itemId} />}
          trailing={
            <QuantityStepper
              label={name}
              value={qty}
              onChange={value => setQuantity(itemId, value)}
            />
          }
        />
      ))}
      <Button
        label="Add item"
        icon="add"
        variant="tinted"
        size="small"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ItemPickerSheet
          title="Add item"
          rentalPeriod={values}
          onSelect={addItem}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
