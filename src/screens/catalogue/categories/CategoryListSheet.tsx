import type {Category} from '@dueback/domain/api/catalogue';
import {type ReactElement, useState} from 'react';

import {IconAvatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {QueryState} from '../../../components/QueryState';
import {Sheet} from '../../../components/Sheet';
import {Row} from '../../../components/Stack';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSetCategoryOrderMutation} from '../../../services/catalogueAdminApi';
import {useListCategoriesQuery} from '../../../services/categoriesApi';
import {reorderCategoryIds} from './categoryOrder';
import {CategorySheet} from './CategorySheet';

export function CategoryListSheet({onClose}: {onClose(): void}): ReactElement {
  const query = useListCategoriesQuery();
  const [setCategoryOrder] = useSetCategoryOrderMutation();
  const [sheet, setSheet] = useState<{category?: Category} | null>(null);
  const reorder = useAsyncAction((categoryIds: string[]) =>
    setCategoryOrder(categoryIds).unwrap(),
  );
  const isOrderStale = reorder.isRunning || query.isFetching;

  function renderCategory(
    category: Category,
    index: number,
    categories: Category[],
  ): ReactElement {
    const moveToIndex = (targetIndex: number): Promise<void> =>
      reorder.run(reorderCategoryIds(categories, index, targetIndex));
    return (
      <ListRow
        key={category.id}
        variant="plain"
        title={category.name}
        leading={<IconAvatar icon={`${category.icon}-outline`} />}
        trailing={
          <Row gap="none">
            <IconButton
              icon="arrow-up"
              label={`Move ${category.name} up`}
              color="textSecondary"
              isDisabled={isOrderStale || index === 0}
              onPress={() => moveToIndex(index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={`Move ${category.name} down`}
              color="textSecondary"
              isDisabled={isOrderStale || index === categories.length - 1}
              onPress={() => moveToIndex(index + 1)}
            />
            <IconButton
              icon="create-outline"
              label={`Edit ${category.name}`}
              onPress={() => setSheet({category})}
            />
          </Row>
        }
      />
    );
  }

  return (
    <Sheet
      title="Categories"
      subtitle="The Register shows them in this order."
      onClose={onClose}
      footer={
        <Button label="Add category" icon="add" onPress={() => setSheet({})} />
      }>
      <QueryState query={query}>
        {categories =>
          categories.length > 0 ? (
            categories.map(renderCategory)
          ) : (
            <EmptyState
              icon="albums-outline"
              title="No categories yet"
              message="Categories group your items, such as Bikes or Camping."
            />
          )
        }
      </QueryState>
      {sheet && <CategorySheet {...sheet} onClose={() => setSheet(null)} />}
    </Sheet>
  );
}
