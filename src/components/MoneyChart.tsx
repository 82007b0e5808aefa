import type {ChartPoint} from '@dueback/domain/reports/chartSeries';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {BarChart, type CartesianChartTheme} from 'react-native-chart-kit/v2';

import {useTheme} from '../context/ThemeContext';
import {useFormatters} from '../hooks/useFormatters';
import {fonts, type Theme} from '../theme/theme';
import {Card} from './Card';
import {Text} from './Text';

const VERTICAL_CHART_HEIGHT = 180;
const HORIZONTAL_BAR_HEIGHT = 26;
const CHART_PADDING_HEIGHT = 52;
const AMOUNT_LABEL_WIDTH = 180;
/** Gives the labels of horizontal bars about a third of the chart's width. */
const WIDTH_PER_LABEL_CHARACTER = 22;
const MAX_VERTICAL_BAR_WIDTH = 64;
const CAPITAL_EXTRA_WIDTH_RATIO = 0.35;

function createChartTheme({colors}: Theme): CartesianChartTheme {
  return {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.surfaceRaised,
    axis: colors.inputBorder,
    text: colors.textPrimary,
    mutedText: colors.textSecondary,
    series: [colors.accent],
    typography: {fontFamily: fonts.medium, axisLabelSize: 12},
    tooltip: {
      background: colors.background,
      border: colors.inputBorder,
      text: colors.textPrimary,
      mutedText: colors.textSecondary,
      fontSize: 13,
      labelFontSize: 12,
    },
  };
}

function truncateLabel(label: string, maxLength: number): string {
  const characters = [...label];
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join('')}…`
    : label;
}

/** chart-kit reserves an average width per character, which clips capitals such as a coupon code. */
function padLabel(label: string): string {
  const capitalCount = label.match(/[A-Z]/g)?.length ?? 0;
  return (
    ' '.repeat(Math.ceil(capitalCount * CAPITAL_EXTRA_WIDTH_RATIO)) + label
  );
}

/** Extends the amount axis so that the label at the end of the longest bar fits. */
function getLabelledDomain(
  points: readonly ChartPoint[],
  width: number,
): [number, number] {
  const amounts = points.map(point => point.amount);
  const min = Math.min(0, ...amounts);
  const max = Math.max(0, ...amounts);
  const margin = ((max - min) * AMOUNT_LABEL_WIDTH) / width;
  return [min < 0 ? min - margin : 0, max + margin];
}

interface MoneyChartProps {
  title: string;
  /** Names the amount in the tooltip of a bar. */
  amountLabel: string;
  points: readonly ChartPoint[];
  /** Horizontal bars suit a ranking of names. */
  isHorizontal?: boolean;
}

/** A bar chart in a card. Nothing is rendered for fewer than two points. */
export function MoneyChart({
  title,
  amountLabel,
  points,
  isHorizontal = false,
}: MoneyChartProps): ReactElement | null {
  const theme = useTheme();
  const {formatMoney} = useFormatters();
  const [width, setWidth] = useState(0);
  if (points.length < 2) {
    return null;
  }
  const height = isHorizontal
    ? CHART_PADDING_HEIGHT + points.length * HORIZONTAL_BAR_HEIGHT
    : VERTICAL_CHART_HEIGHT;
  const maxBarRatio = isHorizontal
    ? 1
    : (MAX_VERTICAL_BAR_WIDTH * points.length) / width;
  const maxLabelLength = Math.floor(width / WIDTH_PER_LABEL_CHARACTER);
  const labels = points
    .map(point => truncateLabel(point.label, maxLabelLength))
    .map(label => (isHorizontal ? padLabel(label) : label));
  return (
    <Card>
      <Text variant="label">{title}</Text>
      <View
        style={{height}}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <BarChart
            accessibilityLabel={title}
            data={points.map(({key, amount}) => ({key, amount}))}
            xKey="key"
            series={[{yKey: 'amount', label: amountLabel}]}
            width={width}
            height={height}
            theme={createChartTheme(theme)}
            barRadius={4}
            barWidthRatio={Math.min(0.8, maxBarRatio)}
            yTickCount={4}
            {...(isHorizontal && {
              orientation: 'horizontal',
              showValuesOnTopOfBars: true,
              showXAxisLabels: false,
              showHorizontalGridLines: false,
              yDomain: getLabelledDomain(points, width),
            })}
            interaction="tap"
            tooltip={{width: 220, fontFamily: fonts.medium}}
            formatXLabel={(_key, index) => labels[index] ?? ''}
            formatYLabel={amount => formatMoney(amount).replace(/\.0+$/, '')}
          />
        )}
      </View>
    </Card>
  );
}
