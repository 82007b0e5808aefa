import type {Item} from '@dueback/domain/api/catalogue';
import {resolvePriceTiers} from '@dueback/domain/pricing/unitPrice';
import type {ReactElement} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {FormSection} from '../../components/form/FormSection';
import {FormSheet} from '../../components/form/FormSheet';
import {useApiForm} from '../../components/form/useApiForm';
import {IconButton} from '../../components/IconButton';
import {Column} from '../../components/Stack';
import {useToast} from '../../context/ToastContext';
import {selectLocations} from '../../features/sessionSlice';
import {useAppSelector} from '../../hooks/storeHooks';
import {useResponsive} from '../../hooks/useResponsive';
import {useSetPriceTiersMutation} from '../../services/catalogueAdminApi';
import {AddOverrideButton} from './AddOverrideButton';
import {PricePreview} from './PricePreview';
import {RateFields} from './RateFields';
import {
  convertToPriceTiers,
  convertToRateRows,
  EMPTY_RATES,
  pricingFormSchema,
} from './rates';

interface PricingSheetProps {
  item: Item;
  onSaved?(item: Item): void;
  onClose(): void;
}

export function PricingSheet({
  item,
  onSaved,
  onClose,
}: PricingSheetProps): ReactElement {
  const toast = useToast();
  const {isWide} = useResponsive();
  const locations = useAppSelector(selectLocations);
  const [setPriceTiers] = useSetPriceTiersMutation();
  const form = useApiForm({
    schema: pricingFormSchema,
    defaultValues: {rows: convertToRateRows(item.priceTiers)},
    async onSubmit(values) {
      const savedItem = await setPriceTiers({
        id: item.id,
        priceTiers: convertToPriceTiers(values.rows),
      }).unwrap();
      toast.showSuccess('Rates saved');
      onSaved?.(savedItem);
      onClose();
    },
  });
  const {fields, append, remove} = useFieldArray({
    control: form.control,
    name: 'rows',
  });
  const tiers = convertToPriceTiers(
    useWatch({control: form.control, name: 'rows'}),
  );
  const defaultRates = resolvePriceTiers(tiers, null);

  function getRowTitle(locationId: string | null): string {
    return locationId === null
      ? 'Default rates'
      : (locations?.find(({id}) => id === locationId)?.name ?? 'New location');
  }
  const rows = fields.map(field => ({
    ...field,
    title: getRowTitle(field.locationId),
  }));

  return (
    <FormSheet
      title={item.name}
      subtitle="New rates apply to new orders only."
      maxWidth={isWide ? 920 : undefined}
      form={form}
      onClose={onClose}>
      <Column gap="xl" style={isWide && styles.columns}>
        <Column gap="lg" flex={isWide ? 1 : undefined}>
          {rows.map(({id, locationId, title}, index) => (
            <FormSection
              key={id}
              title={title}
              description={
                locationId
                  ? 'A blank rate uses the default.'
                  : 'Leave a rate blank if you do not offer it.'
              }
              action={
                locationId !== null && (
                  <IconButton
                    icon="trash-outline"
                    label={`Remove override for ${title}`}
                    color="error"
                    onPress={() => remove(index)}
                  />
                )
              }>
              <RateFields
                form={form}
                getFieldName={unit => `rows.${index}.${unit}` as const}
                fallbackRates={locationId ? defaultRates : undefined}
              />
            </FormSection>
          ))}
          <AddOverrideButton
            overriddenLocationIds={rows.map(row => row.locationId)}
            onAdd={locationId =>
              append({...EMPTY_RATES, locationId}, {shouldFocus: false})
            }
          />
        </Column>
        <View style={isWide && styles.preview}>
          <PricePreview tiers={tiers} rows={rows} />
        </View>
      </Column>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row'},
  preview: {width: 310},
});
