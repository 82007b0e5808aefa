import {
  type Category,
  createCategorySchema,
} from '@dueback/domain/api/catalogue';
import type {ReactElement} from 'react';

import {DeleteButton} from '../../../components/form/DeleteButton';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useApiForm} from '../../../components/form/useApiForm';
import {useToast} from '../../../context/ToastContext';
import {useDeleteAction} from '../../../hooks/useDeleteAction';
import {
  useCreateCategoryMutation,
  useDeleteCategoryMutation,
  useUpdateCategoryMutation,
} from '../../../services/catalogueAdminApi';
import {useListCategoriesQuery} from '../../../services/categoriesApi';
import {CategoryIconField} from './CategoryIconField';
import {getNextCategorySort} from './categoryOrder';

const categoryFormSchema = createCategorySchema.omit({sort: true});

interface CategorySheetProps {
  /** Omitted for a new category. */
  category?: Category;
  onSaved?(category: Category): void;
  onClose(): void;
}

export function CategorySheet({
  category,
  onSaved,
  onClose,
}: CategorySheetProps): ReactElement {
  const toast = useToast();
  const {data: categories = []} = useListCategoriesQuery();
  const [createCategory] = useCreateCategoryMutation();
  const [updateCategory] = useUpdateCategoryMutation();
  const [deleteCategory] = useDeleteCategoryMutation();
  const deletion = useDeleteAction(
    deleteCategory,
    'Only a category without items can be deleted.',
  );
  const form = useApiForm({
    schema: categoryFormSchema,
    defaultValues: {name: category?.name ?? '', icon: category?.icon ?? 'cube'},
    async onSubmit(values) {
      const request = category
        ? updateCategory({id: category.id, ...values})
        : createCategory({...values, sort: getNextCategorySort(categories)});
      const savedCategory = await request.unwrap();
      toast.showSuccess(category ? 'Category saved' : 'Category added');
      onSaved?.(savedCategory);
      onClose();
    },
  });

  return (
    <FormSheet
      title={category ? 'Edit category' : 'New category'}
      form={form}
      onClose={onClose}>
      <TextField form={form} name="name" label="Name" />
      <CategoryIconField form={form} name="icon" label="Icon" />
      {category && (
        <DeleteButton
          label="Delete category"
          isLoading={deletion.isRunning}
          onPress={() => deletion.run(category, onClose)}
        />
      )}
    </FormSheet>
  );
}
