import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormatters} from '../../../hooks/useFormatters';
import {sizes} from '../../../theme/theme';
import {DURATION_PRESETS} from '../periodSelection';
import {usePeriodEditor} from '../usePeriodEditor';
import type {RegisterData} from '../useRegisterData';

interface InstantButtonProps {
  title: string;
  value: string;
  onPress(): void;
}

function InstantButton({
  title,
  value,
  onPress,
}: InstantButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`${title} ${value}`}
      onPress={onPress}
      style={styles.instant}>
      <Text variant="label">{title}</Text>
      <Text variant="strong">{value}</Text>
    </Touchable>
  );
}

interface PeriodControlsProps {
  data: RegisterData;
  layout: 'row' | 'column';
}

/** The start, the end and the duration presets. */
export function PeriodControls({
  data,
  layout,
}: PeriodControlsProps): ReactElement {
  const {periodSelection, rentalPeriod, duration} = data;
  const {formatDateTime, formatTime} = useFormatters();
  const editor = usePeriodEditor(data);
  const isStartFixed = periodSelection.startAt !== null;
  const resetStart = (): unknown => editor.setStart(null);
  const start: InstantButtonProps = {
    title: 'From',
    value: isStartFixed
      ? formatDateTime(rentalPeriod.startAt)
      : `Now, ${formatTime(rentalPeriod.startAt)}`,
    onPress: () => editor.openPicker('startAt'),
  };
  const end: InstantButtonProps = {
    title: 'Due back',
    value: formatDateTime(rentalPeriod.endAt),
    onPress: () => editor.openPicker('endAt'),
  };
  const presets = (
    <Row gap="sm" isWrapping role="radiogroup" aria-label="Duration">
      {DURATION_PRESETS.map(preset => (
        <Chip
          key={preset.label}
          role="radio"
          label={preset.label}
          isSelected={
            preset.duration.days === duration.days &&
            preset.duration.hours === duration.hours
          }
          onPress={() => editor.setEnd(preset.duration)}
        />
      ))}
    </Row>
  );

  if (layout === 'column') {
    return (
      <Column>
        {presets}
        <ListRow {...start} hasChevron />
        <ListRow {...end} hasChevron />
        {isStartFixed && (
          <Button
            variant="text"
            icon="refresh"
            label="Start now"
            onPress={resetStart}
          />
        )}
        {editor.picker}
      </Column>
    );
  }
  return (
    <>
      <Row gap="sm" justify="space-between" isWrapping flex={1}>
        <Row gap={isStartFixed ? 'none' : 'lg'}>
          <InstantButton {...start} />
          {isStartFixed ? (
            <IconButton
              icon="close-circle"
              iconSize={18}
              color="textSecondary"
              label="Start now"
              onPress={resetStart}
            />
          ) : (
            <Icon name="arrow-forward" size={18} />
          )}
          <InstantButton {...end} />
        </Row>
        {presets}
      </Row>
      {editor.picker}
    </>
  );
}

const styles = StyleSheet.create({
  instant: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
