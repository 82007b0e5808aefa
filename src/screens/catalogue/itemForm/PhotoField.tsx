import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {Button} from '../../../components/Button';
import {useFormField} from '../../../components/form/useFormField';
import {IconButton} from '../../../components/IconButton';
import {ItemImage} from '../../../components/ItemImage';
import {Row} from '../../../components/Stack';
import {useDeviceServices} from '../../../context/DeviceServicesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useListCategoriesQuery} from '../../../services/categoriesApi';
import type {ItemForm} from './itemForm';

export function PhotoField({form}: {form: ItemForm}): ReactElement {
  const {photoPicker} = useDeviceServices();
  const {data: categories} = useListCategoriesQuery();
  const categoryId = useWatch({control: form.control, name: 'categoryId'});
  const {field: fileField} = useFormField(form, 'photoFile');
  const {field: urlField} = useFormField(form, 'photoUrl');
  const photoUrl: string | null = fileField.value?.uri ?? urlField.value;

  const pickAction = useAsyncAction(async (source: 'camera' | 'library') => {
    const file = await photoPicker.pickPhoto(source);
    if (file) {
      fileField.onChange(file);
    }
  });

  function removePhoto(): void {
    fileField.onChange(null);
    urlField.onChange(null);
  }

  return (
    <Row gap="lg">
      <ItemImage
        photoUrl={photoUrl}
        icon={categories?.find(({id}) => id === categoryId)?.icon}
        size={96}
      />
      <Row flex={1} gap="sm" isWrapping>
        <Button
          label="Take photo"
          icon="camera-outline"
          variant="tinted"
          size="small"
          onPress={() => pickAction.run('camera')}
        />
        <Button
          label="Choose photo"
          icon="image-outline"
          variant="tinted"
          size="small"
          onPress={() => pickAction.run('library')}
        />
        {photoUrl !== null && (
          <IconButton
            icon="trash-outline"
            label="Remove photo"
            color="error"
            onPress={removePhoto}
          />
        )}
      </Row>
    </Row>
  );
}
