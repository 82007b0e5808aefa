import {type ReactElement, useState} from 'react';

import {Card} from '../../../components/Card';
import {Field} from '../../../components/form/Field';
import {PickerButton} from '../../../components/form/PickerButton';
import {CustomerPickerSheet} from '../../customers/components/CustomerPickerSheet';
import type {OrderEdit} from '../useOrderEdit';

export function EditCustomerCard({
  edit: {values, changeValues},
}: {
  edit: OrderEdit;
}): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Card>
      <Field label="Customer">
        <PickerButton
          label="Customer"
          valueText={values.customer?.name}
          placeholder="Walk-in"
          icon="person-outline"
          onPress={() => setIsPickerOpen(true)}
        />
      </Field>
      {isPickerOpen && (
        <CustomerPickerSheet
          onSelect={customer => changeValues({customer})}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
