import type {Report, ReportRow} from '@dueback/domain/api/reports';
import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import type {IconName} from '../../../components/Icon';
import type {QueryStatus} from '../../../components/QueryState';
import {Row} from '../../../components/Stack';
import {StatisticCard} from '../../../components/StatisticCard';
import {Text} from '../../../components/Text';
import {useResponsive} from '../../../hooks/useResponsive';
import {ReportTable, type ReportTableProps} from '../table/ReportTable';

export type Statistic = ComponentProps<typeof StatisticCard>;

interface ReportViewProps<Entry> extends Pick<
  ReportTableProps<Entry>,
  'columns' | 'initialSortColumn' | 'getCaption' | 'onRowPress'
> {
  query: QueryStatus & {currentData?: Report<Entry>};
  /** Defines the report's figures. */
  note: string;
  emptyState: {icon: IconName; title: string; message?: string};
  getStatistics(rows: Entry[]): Statistic[];
  renderChart?(rows: Entry[]): ReactNode;
}

/** On a phone the cards scroll sideways, so that they do not push the chart and the table off the screen. */
function StatisticCards({statistics}: {statistics: Statistic[]}): ReactElement {
  const {isPhone} = useResponsive();
  const cards = (
    <Row align="stretch">
      {statistics.map(statistic => (
        <Row
          key={statistic.label}
          align="stretch"
          style={isPhone ? styles.fixedCard : styles.flexibleCard}>
          <StatisticCard {...statistic} minWidth={0} />
        </Row>
      ))}
    </Row>
  );
  return isPhone ? (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      {cards}
    </ScrollView>
  ) : (
    cards
  );
}

/** Statistic cards, a chart and a table that scroll together. */
export function ReportView<Entry extends ReportRow>({
  query,
  note,
  emptyState,
  getStatistics,
  renderChart,
  ...tableProps
}: ReportViewProps<Entry>): ReactElement {
  const rows = query.currentData?.data;
  return (
    <ReportTable
      {...tableProps}
      query={query}
      rows={rows}
      getKey={row => row.groupKey}
      emptyState={{message: 'Choose other dates above.', ...emptyState}}
      header={
        rows?.length ? (
          <>
            <StatisticCards statistics={getStatistics(rows)} />
            {renderChart?.(rows)}
            <Text variant="caption">{note}</Text>
          </>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  fixedCard: {width: 280},
  flexibleCard: {flex: 1},
});
