import {type ReactElement, useState} from 'react';

import {ChipRow} from '../../components/Chip';
import type {Option} from '../../components/options';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {AffiliatesTab, CouponsTab, DiscountsTab} from './PromotionTabs';

const COMPONENT_BY_TAB = {
  discounts: DiscountsTab,
  coupons: CouponsTab,
  affiliates: AffiliatesTab,
};

type PromotionTab = keyof typeof COMPONENT_BY_TAB;

const TAB_OPTIONS: Option<PromotionTab>[] = [
  {value: 'discounts', label: 'Discounts'},
  {value: 'coupons', label: 'Coupons'},
  {value: 'affiliates', label: 'Affiliates'},
];

export function PromotionsScreen(): ReactElement {
  const [tab, setTab] = useState<PromotionTab>('discounts');
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search.trim());
  const TabContent = COMPONENT_BY_TAB[tab];
  return (
    <Screen>
      <ChipRow options={TAB_OPTIONS} value={tab} onChange={setTab} />
      <SearchField
        placeholder={`Search ${tab}`}
        value={search}
        onChangeText={setSearch}
      />
      <TabContent search={debouncedSearch} />
    </Screen>
  );
}
