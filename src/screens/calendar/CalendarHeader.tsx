import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import {createStyleHook} from '../../theme/createStyleHook';
import {radii, spacing} from '../../theme/theme';
import {
  type CalendarSlot,
  CARD_PADDING,
  NAME_COLUMN_WIDTH,
} from './useCalendarLayout';

export function CalendarHeader({
  slots,
}: {
  slots: readonly CalendarSlot[];
}): ReactElement {
  const styles = useStyles();
  const nowMs = useNow().getTime();
  return (
    <Row aria-hidden gap="none" style={styles.header}>
      <Text variant="label" style={styles.nameColumn}>
        Free units
      </Text>
      {slots.map(({startMs, endMs, shortLabel}) => {
        const isCurrent = startMs <= nowMs && nowMs < endMs;
        return (
          <View
            key={startMs}
            style={[styles.slot, isCurrent && styles.current]}>
            <Text
              variant="captionStrong"
              color={isCurrent ? 'onAccent' : 'textSecondary'}
              align="center">
              {shortLabel}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  header: {paddingHorizontal: CARD_PADDING + 1},
  nameColumn: {width: NAME_COLUMN_WIDTH, paddingHorizontal: spacing.sm},
  slot: {flex: 1, paddingVertical: spacing.xs, borderRadius: radii.badge},
  current: {backgroundColor: colors.accent},
}));
