import type {CalendarView} from '@dueback/domain/api/planning';
import {getBusinessDate} from '@dueback/domain/time/zones';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {ChipRow} from '../../components/Chip';
import type {Option} from '../../components/options';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Column, Row} from '../../components/Stack';
import {useActiveLocation} from '../../hooks/sessionHooks';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useNow} from '../../hooks/useNow';
import {useListCategoriesQuery} from '../../services/categoriesApi';
import {useListCalendarRowsInfiniteQuery} from '../../services/planningApi';
import {spacing} from '../../theme/theme';
import {OVERDUE_POLLING_OPTIONS} from '../orders/useOrderList';
import {CalendarCellSheet} from './CalendarCellSheet';
import {CalendarDateControls} from './CalendarDateControls';
import {CalendarHeader} from './CalendarHeader';
import {CalendarItemRow, type CellSelection} from './CalendarItemRow';
import {useCalendarLayout} from './useCalendarLayout';

const VIEW_OPTIONS: Option<CalendarView>[] = [
  {value: 'days', label: 'Days'},
  {value: 'hours', label: 'Hours'},
];

export function CalendarScreen(): ReactElement {
  const location = useActiveLocation();
  const currentDate = getBusinessDate(useNow(), location.timezone);
  const {data: categories = []} = useListCategoriesQuery();
  const [view, setView] = useState<CalendarView>('days');
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [search, setSearch] = useState('');
  const [selectedCategoryId, setSelectedCategoryId] = useState<string>();
  const [selection, setSelection] = useState<CellSelection>();
  const date =
    selectedDate && selectedDate > currentDate ? selectedDate : currentDate;
  // The filter of a deleted category falls back to all items.
  const categoryId = categories.find(({id}) => id === selectedCategoryId)?.id;
  const layout = useCalendarLayout(view, date);
  const query = useListCalendarRowsInfiniteQuery(
    {
      locationId: location.id,
      view,
      date,
      categoryId,
      search: useDebouncedValue(search),
    },
    OVERDUE_POLLING_OPTIONS,
  );

  return (
    <Screen>
      <Row isWrapping>
        <CalendarDateControls
          view={view}
          date={date}
          isToday={date === currentDate}
          onChange={setSelectedDate}
        />
        <Row style={styles.filters}>
          <Column flex={1}>
            <SearchField
              placeholder="Find an item"
              value={search}
              onChangeText={setSearch}
            />
          </Column>
          <SegmentedControl
            label="View"
            options={VIEW_OPTIONS}
            value={view}
            onChange={setView}
          />
        </Row>
      </Row>
      {categories.length > 1 && (
        <ChipRow
          options={[
            {value: undefined, label: 'All'},
            ...categories.map(({id, name}) => ({value: id, label: name})),
          ]}
          value={categoryId}
          onChange={setSelectedCategoryId}
        />
      )}
      {layout.isTable && <CalendarHeader slots={layout.slots} />}
      <PagedList
        // The previous argument's counts would appear under the wrong dates.
        query={{...query, data: undefined}}
        rowGap={spacing.sm}
        skeletonRowHeight={layout.isTable ? 56 : 130}
        emptyState={
          search || categoryId
            ? {
                icon: 'search-outline',
                title: 'No matching items',
                message: 'Check the spelling, or choose another category.',
              }
            : {
                icon: 'calendar-outline',
                title: 'No items yet',
                message: 'Items appear here once they are in the catalogue.',
              }
        }
        renderItem={row => (
          <CalendarItemRow row={row} layout={layout} onSelect={setSelection} />
        )}
      />
      {selection && (
        <CalendarCellSheet
          {...selection}
          view={view}
          onClose={() => setSelection(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({filters: {flexGrow: 100, flexBasis: 320}});
