import type {UserAccess} from '@dueback/domain/api/users';
import type {ReactElement} from 'react';
import {type FieldPath, useWatch} from 'react-hook-form';

import {
  MultiSelectField,
  SegmentedField,
} from '../../../components/form/ChoiceFields';
import {SwitchField} from '../../../components/form/SwitchField';
import type {FieldOwner} from '../../../components/form/useFormField';
import {useSelectableLocations} from '../../../hooks/sessionHooks';

const ROLE_OPTIONS = [
  {value: 'staff', label: 'Staff'},
  {value: 'admin', label: 'Admin'},
];

export function AccessFields<Values extends Partial<UserAccess>>({
  form,
}: {
  form: FieldOwner<Values>;
}): ReactElement {
  // TypeScript cannot derive a generic form's paths from its constraint.
  const getPath = (name: keyof UserAccess): FieldPath<Values> =>
    name as FieldPath<Values>;
  const locations = useSelectableLocations();
  const isStaff =
    useWatch({control: form.fieldControl, name: getPath('role')}) === 'staff';
  return (
    <>
      <SegmentedField
        form={form}
        name={getPath('role')}
        label="Role"
        options={ROLE_OPTIONS}
        hint={
          isStaff
            ? 'Takes orders, payments and returns at the locations you choose.'
            : 'Can do everything at every location, including prices, users and reports.'
        }
      />
      {isStaff && (
        <>
          <MultiSelectField
            form={form}
            name={getPath('locationIds')}
            label="Locations"
            options={locations.map(({id, name}) => ({value: id, label: name}))}
            hint={
              locations.length === 0
                ? 'Add one on the Locations tab first.'
                : undefined
            }
          />
          <SwitchField
            form={form}
            name={getPath('canDiscount')}
            label="Can give discounts"
            hint="Manual discounts and lower deposits."
          />
          <SwitchField
            form={form}
            name={getPath('canRefund')}
            label="Can cancel and refund"
            hint="Returning a deposit is always allowed."
          />
        </>
      )}
    </>
  );
}
