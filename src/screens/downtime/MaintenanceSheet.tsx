import {createDowntimeSchema} from '@dueback/domain/api/stockChanges';
import type {ReactElement} from 'react';

import {DateTimeField} from '../../components/form/DateTimeField';
import {FieldRow} from '../../components/form/FieldRow';
import {FormSheet} from '../../components/form/FormSheet';
import {ItemField} from '../../components/form/ItemField';
import {IntegerField} from '../../components/form/NumberField';
import {TextField} from '../../components/form/TextField';
import {useApiForm} from '../../components/form/useApiForm';
import {useToast} from '../../context/ToastContext';
import {useActiveLocation} from '../../hooks/sessionHooks';
import {useShortageConfirmation} from '../../hooks/useShortageConfirmation';
import {useCreateDowntimeMutation} from '../../services/stockChangesApi';

export function MaintenanceSheet({onClose}: {onClose(): void}): ReactElement {
  const toast = useToast();
  const locationId = useActiveLocation().id;
  const sendStockChange = useShortageConfirmation();
  const [createDowntime] = useCreateDowntimeMutation();
  const form = useApiForm({
    schema: createDowntimeSchema,
    defaultValues: {
      locationId,
      itemId: '',
      qty: 1,
      startAt: null,
      endAt: null,
      note: '',
    },
    async onSubmit(values) {
      const isSent = await sendStockChange('Schedule anyway', confirmation =>
        createDowntime({...values, ...confirmation}),
      );
      if (isSent) {
        toast.showSuccess('Maintenance scheduled');
        onClose();
      }
    },
  });
  return (
    <FormSheet
      title="Schedule maintenance"
      subtitle="These units cannot be rented during that time."
      submitLabel="Schedule"
      maxWidth={720}
      form={form}
      onClose={onClose}>
      <FieldRow>
        <ItemField form={form} name="itemId" label="Item" />
        <IntegerField form={form} name="qty" label="Units" />
      </FieldRow>
      <FieldRow>
        <DateTimeField
          form={form}
          name="startAt"
          label="From"
          placeholder="Now"
          isClearable
        />
        <DateTimeField
          form={form}
          name="endAt"
          label="Until"
          placeholder="Until put back in service"
          isClearable
        />
      </FieldRow>
      <TextField form={form} name="note" label="Note (optional)" multiline />
    </FormSheet>
  );
}
