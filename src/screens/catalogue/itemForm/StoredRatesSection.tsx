import type {Item} from '@dueback/domain/api/catalogue';
import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {FormSection} from '../../../components/form/FormSection';
import {useFormatters} from '../../../hooks/useFormatters';
import {PricingSheet} from '../../pricing/PricingSheet';
import {describeRates} from '../../pricing/rates';

export function StoredRatesSection({
  item,
  onSaved,
}: {
  item: Item;
  onSaved(item: Item): void;
}): ReactElement {
  const {currency} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FormSection
      title="Rates"
      description={describeRates(item.priceTiers, currency)}
      action={
        <Button
          label="Edit rates"
          variant="tinted"
          size="small"
          onPress={() => setIsOpen(true)}
        />
      }>
      {isOpen && (
        <PricingSheet
          item={item}
          onSaved={onSaved}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FormSection>
  );
}
