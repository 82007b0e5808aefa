import {
  createLocationSchema,
  DEFAULT_LATE_GRACE_MINUTES,
  type Location,
} from '@dueback/domain/api/locations';
import {type ReactElement, useState} from 'react';

import {DeleteButton} from '../../components/form/DeleteButton';
import {FieldRow} from '../../components/form/FieldRow';
import {FormSheet} from '../../components/form/FormSheet';
import {IntegerField, PercentField} from '../../components/form/NumberField';
import {pickChangedFields} from '../../components/form/pickChangedFields';
import {SelectField} from '../../components/form/SelectField';
import {SwitchField} from '../../components/form/SwitchField';
import {TextField} from '../../components/form/TextField';
import {useApiForm} from '../../components/form/useApiForm';
import {useToast} from '../../context/ToastContext';
import {
  useCreateLocationMutation,
  useUpdateLocationMutation,
} from '../../services/locationsApi';
import {ReaderField} from '../merchantAccount/ReaderField';
import {getDeviceTimezone, listTimezoneOptions} from './timezoneOptions';
import {useDeleteLocation} from './useDeleteLocation';

interface LocationSheetProps {
  /** Omitted for a new location. */
  location?: Location;
  onClose(): void;
}

export function LocationSheet({
  location,
  onClose,
}: LocationSheetProps): ReactElement {
  const toast = useToast();
  const [createLocation] = useCreateLocationMutation();
  const [updateLocation] = useUpdateLocationMutation();
  const deletion = useDeleteLocation();
  const [timezone] = useState(() => location?.timezone ?? getDeviceTimezone());
  const [timezoneOptions] = useState(() => listTimezoneOptions(timezone));
  const form = useApiForm({
    schema: createLocationSchema.strip(),
    defaultValues: location ?? {
      name: '',
      address: '',
      timezone,
      taxRatePct: 0,
      pricesIncludeTax: false,
      cashAllowed: true,
      lateGraceMinutes: DEFAULT_LATE_GRACE_MINUTES,
      readerId: '',
    },
    async onSubmit(values) {
      const request = location
        ? updateLocation({
            id: location.id,
            ...pickChangedFields(values, location),
          })
        : createLocation(values);
      await request.unwrap();
      toast.showSuccess(location ? 'Location saved' : 'Location added');
      onClose();
    },
  });

  return (
    <FormSheet
      title={location ? 'Edit location' : 'New location'}
      maxWidth={720}
      form={form}
      onClose={onClose}>
      <FieldRow>
        <TextField form={form} name="name" label="Name" kind="name" />
        <SelectField
          form={form}
          name="timezone"
          label="Time zone"
          options={timezoneOptions}
        />
      </FieldRow>
      <TextField
        form={form}
        name="address"
        label="Address"
        placeholder="Optional, printed on receipts"
        multiline
      />
      <FieldRow>
        <PercentField
          form={form}
          name="taxRatePct"
          label="Tax rate"
          emptyValue={0}
        />
        <IntegerField
          form={form}
          name="lateGraceMinutes"
          label="Grace before late fees"
          unit="minutes"
          emptyValue={0}
        />
      </FieldRow>
      <SwitchField
        form={form}
        name="pricesIncludeTax"
        label="Prices include tax"
        hint="Tax is part of your rates instead of added on top."
      />
      <SwitchField
        form={form}
        name="cashAllowed"
        label="Cash allowed"
        hint="Staff can take cash as well as cards."
      />
      <ReaderField form={form} name="readerId" />
      {location && (
        <>
          <SwitchField
            form={form}
            name="active"
            label="Active"
            hint="An inactive location takes no new orders. Staff can still finish its open ones."
          />
          <DeleteButton
            label="Delete location"
            isLoading={deletion.isRunning}
            onPress={() => deletion.run(location, onClose)}
          />
        </>
      )}
    </FormSheet>
  );
}
