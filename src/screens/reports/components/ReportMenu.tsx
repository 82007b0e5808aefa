import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {createStyleHook} from '../../../theme/createStyleHook';
import {radii, sizes, spacing} from '../../../theme/theme';
import {REPORT_OPTIONS, type ReportName} from '../reportOptions';

interface ReportMenuProps {
  /** Otherwise the menu is a horizontal strip. */
  isSidebar: boolean;
  value: ReportName;
  onChange(value: ReportName): void;
}

export function ReportMenu({
  isSidebar,
  value,
  onChange,
}: ReportMenuProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      role="tablist"
      aria-label="Reports"
      horizontal={!isSidebar}
      showsHorizontalScrollIndicator={false}
      style={[styles.menu, isSidebar && styles.sidebar]}
      contentContainerStyle={
        isSidebar ? styles.sidebarContent : styles.stripContent
      }>
      {REPORT_OPTIONS.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}>
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <Text
              color={isSelected ? color : 'textPrimary'}
              style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({colors, tints}) => ({
  menu: {
    flexGrow: 0,
    flexShrink: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  sidebar: {width: 184, borderRadius: radii.card},
  sidebarContent: {gap: spacing.xs, padding: spacing.sm},
  stripContent: {padding: spacing.xs},
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  selected: {backgroundColor: tints.accent},
  label: {flexShrink: 1},
}));
