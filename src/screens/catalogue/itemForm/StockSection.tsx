import type {Location} from '@dueback/domain/api/locations';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {FormSection} from '../../../components/form/FormSection';
import {IntegerField} from '../../../components/form/NumberField';
import {Row} from '../../../components/Stack';
import type {ItemForm} from './itemForm';

interface StockSectionProps {
  form: ItemForm;
  /** In the order of the form's `stock` entries. */
  locations: readonly Location[];
}

export function StockSection({
  form,
  locations,
}: StockSectionProps): ReactElement {
  return (
    <FormSection
      title="Units"
      description={
        locations.length > 0
          ? 'All that each location owns, including those out on rent.'
          : 'Add a location first, then enter its units here.'
      }>
      <Row gap="lg" align="flex-start" isWrapping>
        {locations.map((location, index) => (
          <View key={location.id} style={styles.cell}>
            <IntegerField
              form={form}
              name={`stock.${index}.units`}
              label={location.name}
              unit="units"
              emptyValue={0}
            />
          </View>
        ))}
      </Row>
    </FormSection>
  );
}

const styles = StyleSheet.create({cell: {flexGrow: 1, flexBasis: 200}});
