import {getLocalDateTime, parseLocalDateTime} from '@dueback/domain/time/zones';
import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useTheme} from '../../context/ThemeContext';
import type {DateTimePickerProps} from '../DeviceServices';

const MAX_WIDTH = 420;
const MINUTES_PER_HOUR = 60;

/**
 * Returns the fixed-offset zone nearest to the device's. It skips no wall-clock
 * time and, unlike UTC, makes the calendar highlight the device's current date.
 */
function getPickerTimezone(): string {
  const hoursBehindUtc = Math.round(
    new Date().getTimezoneOffset() / MINUTES_PER_HOUR,
  );
  return hoursBehindUtc < 0
    ? `Etc/GMT${hoursBehindUtc}`
    : `Etc/GMT+${hoursBehindUtc}`;
}

export function IosDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const {colors, isDark} = useTheme();
  const [timezone] = useState(getPickerTimezone);
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet
      title={title}
      maxWidth={MAX_WIDTH}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selectedValue)} />}>
      <NativeDateTimePicker
        testID="native-date-time-picker"
        mode={mode}
        display="inline"
        timeZoneName={timezone}
        value={parseLocalDateTime(selectedValue, timezone)}
        onValueChange={(_event, date) =>
          setSelectedValue(getLocalDateTime(date, timezone))
        }
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accentText}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
