import {
  Children,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';

import {createStyleHook} from '../theme/createStyleHook';
import {radii, sizes, spacing} from '../theme/theme';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Bold text at the right, such as an amount. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** `plain` has no border or background, for use inside a card. */
  variant?: 'card' | 'plain';
  onPress?(): void;
}

/** `children`, such as badges, wrap below the subtitle. */
export function ListRow({
  title,
  subtitle,
  leading,
  value,
  trailing,
  hasChevron,
  isSelected,
  isDisabled,
  variant = 'card',
  onPress,
  children,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const style = [styles.row, styles[variant], isSelected && styles.selected];
  const maxLineCount = variant === 'card' ? 2 : undefined;
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <Text variant="strong" numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {Children.toArray(children).length > 0 && (
          <Row gap="sm" isWrapping style={styles.footer}>
            {children}
          </Row>
        )}
      </View>
      {value !== undefined && (
        <Text variant="strong" isTabular>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </>
  );
  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  card: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  plain: {minHeight: sizes.touchTarget},
  selected: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  body: {flex: 1, gap: 2},
  footer: {marginTop: spacing.xs},
}));
