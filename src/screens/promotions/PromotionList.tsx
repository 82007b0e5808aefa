import type {WithResults} from '@dueback/domain/api/promotions';
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';

import {DeleteButton} from '../../components/form/DeleteButton';
import type {IconName} from '../../components/Icon';
import {PagedList, type PagedQueryResult} from '../../components/PagedList';
import {SwipeableRow} from '../../components/SwipeableRow';
import {useDeleteAction} from '../../hooks/useDeleteAction';
import {type Formatters, useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {useResponsive} from '../../hooks/useResponsive';
import {PromotionRow} from './PromotionRow';
import type {PromotionSummary} from './promotionSummaries';

export interface PromotionSheetProps<Promotion> {
  /** Omitted for a new promotion. */
  promotion?: Promotion;
  deleteButton: ReactNode;
  onClose(): void;
}

interface PromotionListProps<Promotion> {
  noun: 'discount' | 'coupon' | 'affiliate';
  icon: IconName;
  costLabel: string;
  emptyMessage: string;
  search: string;
  query: PagedQueryResult<WithResults<Promotion>>;
  summarizePromotion(
    promotion: Promotion,
    formatters: Formatters,
    now: Date,
  ): PromotionSummary;
  deletePromotion(id: string): {unwrap(): Promise<unknown>};
  PromotionSheet: ComponentType<PromotionSheetProps<Promotion>>;
}

export function PromotionList<Promotion extends {id: string}>({
  noun,
  icon,
  costLabel,
  emptyMessage,
  search,
  query,
  summarizePromotion,
  deletePromotion,
  PromotionSheet,
}: PromotionListProps<Promotion>): ReactElement {
  const {isWide} = useResponsive();
  const formatters = useFormatters();
  const now = useNow();
  const deletion = useDeleteAction(
    deletePromotion,
    `If an order has used this ${noun}, it is turned off instead and keeps its results.`,
  );
  const [sheet, setSheet] = useState<{promotion?: Promotion} | null>(null);
  const addButton = {label: `Add ${noun}`, onPress: () => setSheet({})};
  const closeSheet = (): void => setSheet(null);
  const editedSummary =
    sheet?.promotion && summarizePromotion(sheet.promotion, formatters, now);

  function renderPromotion(promotion: WithResults<Promotion>): ReactElement {
    const summary = summarizePromotion(promotion, formatters, now);
    const openSheet = (): void => setSheet({promotion});
    return (
      <SwipeableRow
        label={summary.name}
        onEdit={openSheet}
        onDelete={() => deletion.run(summary)}>
        <PromotionRow
          summary={summary}
          results={promotion.results}
          icon={icon}
          costLabel={costLabel}
          onPress={openSheet}
        />
      </SwipeableRow>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        columnCount={isWide ? 2 : 1}
        skeletonRowHeight={140}
        addButton={addButton}
        emptyState={
          search
            ? {
                icon: 'search-outline',
                title: `No matching ${noun}s`,
                message: 'Check the spelling, or look in another tab.',
              }
            : {
                icon,
                title: `No ${noun}s yet`,
                message: emptyMessage,
                action: {...addButton, label: `Add first ${noun}`},
              }
        }
        renderItem={renderPromotion}
      />
      {sheet && (
        <PromotionSheet
          promotion={sheet.promotion}
          deleteButton={
            editedSummary && (
              <DeleteButton
                label={`Delete ${noun}`}
                isLoading={deletion.isRunning}
                onPress={() => deletion.run(editedSummary, closeSheet)}
              />
            )
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
