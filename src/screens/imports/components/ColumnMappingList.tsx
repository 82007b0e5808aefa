import type {ImportColumn} from '@dueback/domain/api/imports';
import {listImportTargets} from '@dueback/domain/imports/fields';
import {type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Field} from '../../../components/form/Field';
import {PickerButton} from '../../../components/form/PickerButton';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import type {Option} from '../../../components/options';
import {SelectSheet} from '../../../components/SelectSheet';
import {SkeletonList} from '../../../components/Skeleton';
import {Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import type {ImportInput} from '../../../services/importsApi';
import {useListLocationsQuery} from '../../../services/locationsApi';
import {spacing} from '../../../theme/theme';
import type {ImportState} from '../useImport';

const LOCATION_LABEL = 'Units are at';

export function ColumnMappingList({
  input,
  state,
}: {
  input: ImportInput;
  state: ImportState;
}): ReactElement {
  const {data: locations = []} = useListLocationsQuery();
  const [editedColumn, setEditedColumn] = useState<ImportColumn>();
  const [isLocationSheetOpen, setIsLocationSheetOpen] = useState(false);
  const {columns, isImporting, preview, previewError} = state;
  const isLoading = columns.length === 0 && !preview && !previewError;
  const targetOptions: Option<ImportColumn['target']>[] = [
    {value: null, label: 'Skip'},
    ...listImportTargets(input.resource, locations),
  ];

  function renderColumn(column: ImportColumn): ReactElement {
    const color = column.target ? 'accentText' : 'textSecondary';
    return (
      <ListRow
        key={column.header}
        title={column.header}
        subtitle={column.sample || 'Empty column'}
        isDisabled={isImporting}
        onPress={() => setEditedColumn(column)}
        trailing={
          <Row gap="xs" style={styles.target}>
            <Text
              variant="captionStrong"
              color={color}
              align="right"
              style={styles.targetLabel}>
              {targetOptions.find(({value}) => value === column.target)?.label}
            </Text>
            <Icon name="chevron-down" size={16} color={color} />
          </Row>
        }
      />
    );
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {columns.some(({target}) => target === 'units') && (
          <Field label={LOCATION_LABEL}>
            <PickerButton
              label={LOCATION_LABEL}
              valueText={
                locations.find(({id}) => id === input.locationId)?.name
              }
              placeholder="Choose a location"
              icon="chevron-down"
              isDisabled={isImporting}
              onPress={() => setIsLocationSheetOpen(true)}
            />
          </Field>
        )}
        {isLoading && <SkeletonList rowCount={5} />}
        {columns.length > 0 && (
          <Field label="Import each column as">
            {columns.map(renderColumn)}
          </Field>
        )}
      </ScrollView>
      {isLocationSheetOpen && (
        <SelectSheet
          title={LOCATION_LABEL}
          options={locations.map(({id, name}) => ({value: id, label: name}))}
          value={input.locationId}
          onSelect={state.selectLocation}
          onClose={() => setIsLocationSheetOpen(false)}
        />
      )}
      {editedColumn && (
        <SelectSheet
          title={`Import “${editedColumn.header}” as`}
          options={targetOptions}
          value={editedColumn.target}
          onSelect={target => state.selectTarget(editedColumn.header, target)}
          onClose={() => setEditedColumn(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingTop: spacing.xs},
  target: {maxWidth: '48%'},
  targetLabel: {flexShrink: 1},
});
