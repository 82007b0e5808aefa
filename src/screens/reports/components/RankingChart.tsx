import type {ReportRow} from '@dueback/domain/api/reports';
import {
  buildRankingSeries,
  MAX_RANKED_POINT_COUNT,
} from '@dueback/domain/reports/chartSeries';
import type {ReactElement} from 'react';

import {MoneyChart} from '../../../components/MoneyChart';

interface RankingChartProps<Field extends string> {
  rows: readonly (ReportRow & Record<NoInfer<Field>, number>)[];
  field: Field;
  amountLabel: string;
}

export function RankingChart<Field extends string>({
  rows,
  field,
  amountLabel,
}: RankingChartProps<Field>): ReactElement {
  const points = buildRankingSeries(rows, field);
  const title =
    points.length === MAX_RANKED_POINT_COUNT && points.length < rows.length
      ? `${amountLabel}, top ${points.length}`
      : amountLabel;
  return (
    <MoneyChart
      isHorizontal
      title={title}
      amountLabel={amountLabel}
      points={points}
    />
  );
}
