import {type ReactElement, useState} from 'react';
import type {FieldValues} from 'react-hook-form';

import {useCatalogue} from '../../hooks/useCatalogue';
import {ItemPickerSheet} from '../ItemPickerSheet';
import {Field} from './Field';
import {PickerButton} from './PickerButton';
import {type FormFieldProps, useFormField} from './useFormField';

/** The form holds the id of a catalogue item. */
export function ItemField<Values extends FieldValues>({
  form,
  name,
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  const {field, error} = useFormField(form, name);
  const {items} = useCatalogue();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...fieldProps} error={error}>
      <PickerButton
        label={fieldProps.label}
        valueText={items?.find(({id}) => id === field.value)?.name}
        placeholder="Choose an item"
        icon="search"
        isInvalid={error !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ItemPickerSheet
          title="Choose an item"
          onSelect={item => field.onChange(item.id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
