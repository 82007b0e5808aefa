import {type ReactElement, useEffect, useState} from 'react';

import {Field} from '../../../components/form/Field';
import {PickerButton} from '../../../components/form/PickerButton';
import {useFormField} from '../../../components/form/useFormField';
import {IconButton} from '../../../components/IconButton';
import {SelectSheet} from '../../../components/SelectSheet';
import {Column, Row} from '../../../components/Stack';
import {useListCategoriesQuery} from '../../../services/categoriesApi';
import {CategorySheet} from '../categories/CategorySheet';
import type {ItemForm} from './itemForm';

/** Selects the item's category, or creates one without leaving the form. */
export function CategoryField({form}: {form: ItemForm}): ReactElement {
  const {data: categories = []} = useListCategoriesQuery();
  const {field, error} = useFormField(form, 'categoryId');
  const [openSheet, setOpenSheet] = useState<'select' | 'create' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const {resetField} = form;
  const preselectedId =
    field.value === '' && categories.length === 1
      ? categories[0]?.id
      : undefined;
  // The only category is set as the default value, so that it does not count as an unsaved change.
  useEffect(() => {
    if (preselectedId) {
      resetField('categoryId', {defaultValue: preselectedId});
    }
  }, [preselectedId, resetField]);

  return (
    <Field label="Category" error={error}>
      <Row gap="xs">
        <Column flex={1}>
          <PickerButton
            label="Category"
            valueText={categories.find(({id}) => id === field.value)?.name}
            placeholder="Choose"
            icon="chevron-down"
            isInvalid={error !== undefined}
            onPress={() =>
              setOpenSheet(categories.length > 0 ? 'select' : 'create')
            }
          />
        </Column>
        <IconButton
          icon="add-circle-outline"
          label="Add category"
          onPress={() => setOpenSheet('create')}
        />
      </Row>
      {openSheet === 'select' && (
        <SelectSheet
          title="Category"
          options={categories.map(({id, name, icon}) => ({
            value: id,
            label: name,
            icon: `${icon}-outline` as const,
          }))}
          value={field.value}
          onSelect={field.onChange}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'create' && (
        <CategorySheet
          onSaved={category => field.onChange(category.id)}
          onClose={closeSheet}
        />
      )}
    </Field>
  );
}
