import type {CalendarView} from '@dueback/domain/api/planning';
import {DAY_COUNT_BY_VIEW} from '@dueback/domain/availability/calendar';
import {addDaysToBusinessDate} from '@dueback/domain/time/zones';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Stack';
import {ZonedDateTimePicker} from '../../components/ZonedDateTimePicker';
import {useFormatters} from '../../hooks/useFormatters';

interface CalendarDateControlsProps {
  view: CalendarView;
  date: string;
  isToday: boolean;
  /** Null selects the current date. */
  onChange(date: string | null): void;
}

export function CalendarDateControls({
  view,
  date,
  isToday,
  onChange,
}: CalendarDateControlsProps): ReactElement {
  const {formatBusinessDate} = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dayCount = DAY_COUNT_BY_VIEW[view];
  const lastDate = addDaysToBusinessDate(date, dayCount - 1);
  const stepName = view === 'days' ? 'two weeks' : 'day';
  const label =
    view === 'days'
      ? `${formatBusinessDate(date, 'd MMM')} – ${formatBusinessDate(lastDate, 'd MMM')}`
      : formatBusinessDate(date, 'EEE d MMM');

  function selectDate(selectedDate: string): void {
    setIsPickerOpen(false);
    onChange(selectedDate);
  }

  return (
    <Row gap="none" style={styles.controls}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${stepName}`}
        isDisabled={isToday}
        onPress={() => onChange(addDaysToBusinessDate(date, -dayCount))}
      />
      <Chip
        icon="calendar-outline"
        label={label}
        onPress={() => setIsPickerOpen(true)}
      />
      <IconButton
        icon="chevron-forward"
        label={`Next ${stepName}`}
        onPress={() => onChange(addDaysToBusinessDate(date, dayCount))}
      />
      <Button
        label="Today"
        variant="text"
        isDisabled={isToday}
        onPress={() => onChange(null)}
      />
      {isPickerOpen && (
        <ZonedDateTimePicker
          title="Go to date"
          mode="date"
          value={date}
          onConfirm={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: {flexGrow: 1, justifyContent: 'space-between'},
});
