import {type ReactElement, useState} from 'react';

import {Field} from '../../../components/form/Field';
import {PickerButton} from '../../../components/form/PickerButton';
import {ZonedDateTimePicker} from '../../../components/ZonedDateTimePicker';
import {useFormatters} from '../../../hooks/useFormatters';

interface InstantInputProps {
  label: string;
  value: string | null;
  onChange(instant: string): void;
  /** Shown while `value` is null. */
  placeholder?: string;
  isDisabled?: boolean;
}

/** A date and time input outside a form. */
export function InstantInput({
  label,
  value,
  onChange,
  placeholder = '',
  isDisabled,
}: InstantInputProps): ReactElement {
  const {formatDateTime} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label}>
      <PickerButton
        label={label}
        valueText={value ? formatDateTime(value) : undefined}
        placeholder={placeholder}
        icon="calendar-outline"
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ZonedDateTimePicker
          title={label}
          value={value}
          onConfirm={instant => {
            setIsOpen(false);
            onChange(instant);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
