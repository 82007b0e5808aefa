import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Icon} from '../../../components/Icon';
import {SelectSheet} from '../../../components/SelectSheet';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {sizes, spacing} from '../../../theme/theme';
import {
  getReportTitle,
  REPORT_OPTIONS,
  type ReportName,
} from '../reportOptions';

interface ReportPickerProps {
  value: ReportName;
  onChange(value: ReportName): void;
}

/** A title that opens the list of reports. On a phone, `ReportMenu` would show only three of them. */
export function ReportPicker({
  value,
  onChange,
}: ReportPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const title = getReportTitle(value);
  return (
    <>
      <Touchable
        aria-label={`Choose report, ${title}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}>
        <Text variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Icon name="chevron-down-circle" color="accentText" />
      </Touchable>
      {isOpen && (
        <SelectSheet
          title="Reports"
          options={REPORT_OPTIONS}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: {flexShrink: 1},
});
