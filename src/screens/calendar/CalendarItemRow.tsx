import type {CalendarRow} from '@dueback/domain/api/planning';
import {formatCount} from '@dueback/domain/text';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {createStyleHook} from '../../theme/createStyleHook';
import {
  COLOR_BY_TONE,
  radii,
  sizes,
  spacing,
  type Tone,
} from '../../theme/theme';
import {
  type CalendarLayout,
  type CalendarSlot,
  CARD_PADDING,
  NAME_COLUMN_WIDTH,
} from './useCalendarLayout';

export interface CellSelection {
  row: CalendarRow;
  slot: CalendarSlot;
}

interface CalendarItemRowProps {
  row: CalendarRow;
  layout: CalendarLayout;
  onSelect(selection: CellSelection): void;
}

function getCellTone(availableUnits: number | null, units: number): Tone {
  if (availableUnits === null || units === 0) {
    return 'neutral';
  }
  if (availableUnits === 0) {
    return 'error';
  }
  return availableUnits < units ? 'warning' : 'success';
}

function CalendarItemRowView({
  row,
  layout: {slots, isTable, slotIndexRows},
  onSelect,
}: CalendarItemRowProps): ReactElement {
  const styles = useStyles();
  const {tints} = useTheme();

  function renderCell(index: number): ReactElement {
    const slot = slots[index];
    if (!slot) {
      return <View key={index} style={styles.cell} />;
    }
    const availableUnits = row.availableUnits[index] ?? null;
    const tone = getCellTone(availableUnits, row.units);
    return (
      <Touchable
        key={index}
        aria-label={`${row.name}, ${slot.label}, ${availableUnits === null ? 'past' : `${availableUnits} free`}`}
        disabled={availableUnits === null}
        onPress={() => onSelect({row, slot})}
        style={[styles.cell, {backgroundColor: tints[tone]}]}>
        {!isTable && (
          <Text
            variant="caption"
            color="textPrimary"
            numberOfLines={1}
            style={styles.cellLabel}>
            {slot.shortLabel}
          </Text>
        )}
        <Text
          variant="strong"
          color={COLOR_BY_TONE[tone]}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit>
          {availableUnits ?? '–'}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.card, isTable && styles.tableCard]}>
      <View style={isTable ? styles.nameColumn : styles.nameRow}>
        <Text
          variant="strong"
          numberOfLines={2}
          style={!isTable && styles.name}>
          {row.name}
        </Text>
        <Text variant="caption">{formatCount(row.units, 'unit')}</Text>
      </View>
      {slotIndexRows.map((slotIndexes, rowIndex) => (
        <View key={rowIndex} style={styles.line}>
          {slotIndexes.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

export const CalendarItemRow = memo(CalendarItemRowView);

const useStyles = createStyleHook(({colors}) => ({
  card: {
    padding: CARD_PADDING,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  tableCard: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  nameColumn: {width: NAME_COLUMN_WIDTH, paddingHorizontal: spacing.sm},
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.xs,
  },
  name: {flex: 1},
  line: {flexGrow: 1, flexShrink: 1, flexDirection: 'row'},
  // The border draws the gap, so that the whole cell is a touch target.
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.input,
  },
  cellLabel: {fontSize: 12},
}));
