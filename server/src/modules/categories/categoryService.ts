import type {
  Category,
  CreateCategoryInput,
  UpdateCategoryInput,
} from '@dueback/domain/api/catalogue';
import {ApiError, requireFound} from '@dueback/domain/api/errors';

import type {BusinessScope} from '../../context';
import {isDatabaseError} from '../../database/errors';
import {createId} from '../../database/ids';
import {
  deleteCategoryRow,
  findCategory,
  insertCategory,
  updateCategoryRow,
} from './categoryRepository';

export async function requireCategory(
  scope: BusinessScope,
  id: string,
): Promise<Category> {
  return requireFound(await findCategory(scope, id), 'Category');
}

export async function createCategory(
  scope: BusinessScope,
  input: CreateCategoryInput,
): Promise<Category> {
  const category = {id: createId(), businessId: scope.businessId, ...input};
  await insertCategory(scope, category);
  return category;
}

export async function updateCategory(
  scope: BusinessScope,
  id: string,
  input: UpdateCategoryInput,
): Promise<Category> {
  await updateCategoryRow(scope, id, input);
  return requireCategory(scope, id);
}

export async function deleteCategory(
  scope: BusinessScope,
  id: string,
): Promise<void> {
  const {name} = await requireCategory(scope, id);
  try {
    await deleteCategoryRow(scope, id);
  } catch (error) {
    throw isDatabaseError(error, 'rowIsReferenced')
      ? new ApiError(
          'conflict',
          `${name} still has items. Move them to another category first.`,
        )
      : error;
  }
}
