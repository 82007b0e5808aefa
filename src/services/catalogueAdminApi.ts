import type {
  Category,
  CreateCategoryInput,
  CreateStockedItemInput,
  Item,
  ItemListQuery,
  SetupProgress,
  UpdateCategoryInput,
  UpdateItemInput,
} from '@dueback/domain/api/catalogue';
import type {Page} from '@dueback/domain/api/pagination';
import type {ChangeStockInput} from '@dueback/domain/api/stockChanges';

import type {PickedFile} from '../device/DeviceServices';
import {api, ORDER_CHANGE_TAGS} from './api';
import {createPagedQuery, type PageCursor} from './pagination';

type ItemFilter = Pick<ItemListQuery, 'search' | 'categoryId' | 'active'>;

export const ITEM_CHANGE_TAGS = ['Item', ...ORDER_CHANGE_TAGS] as const;

const catalogueAdminApi = api.injectEndpoints({
  endpoints: build => ({
    getSetupProgress: build.query<SetupProgress, void>({
      query: () => ({url: '/business/setup-progress'}),
      providesTags: ['Category', 'Item'],
    }),
    /** Inactive items too, with the tiers and stock of every location. */
    listAdminItems: build.infiniteQuery<Page<Item>, ItemFilter, PageCursor>({
      ...createPagedQuery((filter: ItemFilter) => ({
        url: '/items',
        params: {...filter, includeInactive: true},
      })),
      providesTags: ['Item'],
    }),
    getAdminItem: build.query<Item, string>({
      query: id => ({url: `/items/${id}`}),
    }),
    createItem: build.mutation<Item, CreateStockedItemInput>({
      query: body => ({
        url: '/items',
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      invalidatesTags: ITEM_CHANGE_TAGS,
    }),
    updateItem: build.mutation<Item, {id: string} & UpdateItemInput>({
      query: ({id, ...body}) => ({url: `/items/${id}`, method: 'PATCH', body}),
      invalidatesTags: ITEM_CHANGE_TAGS,
    }),
    deleteItem: build.mutation<void, string>({
      query: id => ({url: `/items/${id}`, method: 'DELETE'}),
      invalidatesTags: ITEM_CHANGE_TAGS,
    }),
    setItemStock: build.mutation<Item, {id: string} & ChangeStockInput>({
      query: ({id, ...body}) => ({
        url: `/items/${id}/stock`,
        method: 'PUT',
        body,
      }),
      invalidatesTags: ITEM_CHANGE_TAGS,
    }),
    setPriceTiers: build.mutation<Item, Pick<Item, 'id' | 'priceTiers'>>({
      query: ({id, ...body}) => ({
        url: `/items/${id}/price-tiers`,
        method: 'PUT',
        body,
      }),
      invalidatesTags: ['Item'],
    }),
    uploadItemPhoto: build.mutation<Item, {id: string; file: PickedFile}>({
      query: ({id, file}) => ({
        url: `/items/${id}/photo`,
        method: 'PUT',
        upload: {file},
      }),
      invalidatesTags: ['Item'],
    }),
    createCategory: build.mutation<Category, CreateCategoryInput>({
      query: body => ({url: '/categories', method: 'POST', body}),
      invalidatesTags: ['Category'],
    }),
    updateCategory: build.mutation<
      Category,
      {id: string} & UpdateCategoryInput
    >({
      query: ({id, ...body}) => ({
        url: `/categories/${id}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: ['Category'],
    }),
    deleteCategory: build.mutation<void, string>({
      query: id => ({url: `/categories/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Category'],
    }),
    setCategoryOrder: build.mutation<void, string[]>({
      query: categoryIds => ({
        url: '/categories/order',
        method: 'PUT',
        body: {categoryIds},
      }),
      invalidatesTags: ['Category'],
    }),
  }),
});

export const {
  useCreateCategoryMutation,
  useCreateItemMutation,
  useDeleteCategoryMutation,
  useDeleteItemMutation,
  useGetSetupProgressQuery,
  useLazyGetAdminItemQuery,
  useListAdminItemsInfiniteQuery,
  useSetCategoryOrderMutation,
  useSetItemStockMutation,
  useSetPriceTiersMutation,
  useUpdateCategoryMutation,
  useUpdateItemMutation,
  useUploadItemPhotoMutation,
} = catalogueAdminApi;
