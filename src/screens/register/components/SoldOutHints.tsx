import type {ItemAlternatives} from '@dueback/domain/api/planning';
import {DAY_MS, DAYS_PER_WEEK} from '@dueback/domain/time/constants';
import {getEpochMs, isSameBusinessDate} from '@dueback/domain/time/zones';
import type {ReactElement} from 'react';
import type {ViewStyle} from 'react-native';

import {Icon, type IconName} from '../../../components/Icon';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNow} from '../../../hooks/useNow';
import {createStyleHook} from '../../../theme/createStyleHook';
import {radii, spacing} from '../../../theme/theme';

/** A weekday alone is unambiguous this far ahead. */
const MAX_WEEKDAY_LEAD_MS = (DAYS_PER_WEEK - 1) * DAY_MS;

interface SoldOutHintsProps {
  alternatives: ItemAlternatives;
  style: ViewStyle;
}

function getStartPattern(startAt: string, now: Date, timezone: string): string {
  if (isSameBusinessDate(startAt, now, timezone)) {
    return "'at' h:mm a";
  }
  return getEpochMs(startAt) - now.getTime() < MAX_WEEKDAY_LEAD_MS
    ? 'EEE h:mm a'
    : 'd MMM, h:mm a';
}

function Hint({icon, text}: {icon: IconName; text: string}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color="accentText" />
      <Text
        variant="captionStrong"
        color="textPrimary"
        numberOfLines={2}
        adjustsFontSizeToFit
        style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

/** Replaces the picture of a sold-out tile with when and where the item is free. */
export function SoldOutHints({
  alternatives: {nextFreeAt, otherLocations},
  style,
}: SoldOutHintsProps): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const {formatDate, timezone} = useFormatters();
  const locationsText = otherLocations
    .map(
      ({availableUnits, locationName}) =>
        `${availableUnits} at ${locationName}`,
    )
    .join(', ');
  return (
    <Column gap="none" justify="space-evenly" style={[styles.panel, style]}>
      {nextFreeAt !== null && (
        <Hint
          icon="time-outline"
          text={`Free ${formatDate(nextFreeAt, getStartPattern(nextFreeAt, now, timezone))}`}
        />
      )}
      {otherLocations.length > 0 && (
        <Hint icon="location-outline" text={locationsText} />
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({tints}) => ({
  panel: {
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: tints.neutral,
  },
  text: {flex: 1, fontSize: 12},
}));
