import {formatRentalDuration} from '@dueback/domain/time/format';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Sheet} from '../../../components/Sheet';
import {Column} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormatters} from '../../../hooks/useFormatters';
import {createStyleHook} from '../../../theme/createStyleHook';
import {radii, spacing} from '../../../theme/theme';
import type {RegisterData} from '../useRegisterData';
import {PeriodControls} from './PeriodControls';

export function PeriodBar({data}: {data: RegisterData}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <PeriodControls data={data} layout="row" />
    </View>
  );
}

/** A summary of the period that opens its controls in a sheet. */
export function CompactPeriodBar({data}: {data: RegisterData}): ReactElement {
  const {periodSelection, rentalPeriod, duration} = data;
  const {formatDateTime} = useFormatters();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const startText = periodSelection.startAt
    ? formatDateTime(periodSelection.startAt)
    : 'Now';
  const endText = formatDateTime(rentalPeriod.endAt);
  return (
    <>
      <Touchable
        aria-label={`Rental period, ${startText} to ${endText}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.bar}>
        <Column gap="none" flex={1}>
          <Text variant="label">{formatRentalDuration(duration)}</Text>
          <Text variant="strong">{`${startText} → ${endText}`}</Text>
        </Column>
        <Icon name="calendar-outline" color="accentText" />
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title="Rental period"
          subtitle={formatRentalDuration(duration)}
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}>
          <PeriodControls data={data} layout="column" />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
}));
