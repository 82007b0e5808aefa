import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {useResponsive} from '../hooks/useResponsive';
import {spacing} from '../theme/theme';
import {Dialog} from './Dialog';
import {IconButton} from './IconButton';
import {Column, Row} from './Stack';
import {Text} from './Text';

const DEFAULT_MAX_WIDTH = 560;
const FIXED_HEIGHT = 680;

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** For content that fills the sheet and does its own scrolling, such as a `List` or a camera. */
  hasFixedHeight?: boolean;
  /** Applies to the tablet's card. */
  maxWidth?: number;
}

/** A bottom sheet on a phone and a centred card on a tablet. It is open while mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  hasFixedHeight,
  maxWidth = DEFAULT_MAX_WIDTH,
  children,
}: SheetProps): ReactElement {
  const {isPhone} = useResponsive();
  const gutters = {paddingHorizontal: isPhone ? spacing.lg : spacing.xl};
  const bottomGutter = {paddingBottom: gutters.paddingHorizontal};
  return (
    <Dialog
      label={title}
      placement={isPhone ? 'bottom' : 'center'}
      maxWidth={isPhone ? undefined : maxWidth}
      height={hasFixedHeight ? FIXED_HEIGHT : undefined}
      onDismiss={onClose}>
      <Row style={[styles.header, {paddingLeft: gutters.paddingHorizontal}]}>
        <Column flex={1} gap="none">
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Column>
        <IconButton
          icon="close"
          label="Close"
          color="textSecondary"
          onPress={onClose}
        />
      </Row>
      {hasFixedHeight ? (
        <Column flex={1} style={[gutters, !footer && bottomGutter]}>
          {children}
        </Column>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            gutters,
            !footer && bottomGutter,
          ]}>
          {children}
        </ScrollView>
      )}
      {footer ? (
        <Column style={[styles.footer, gutters, bottomGutter]}>{footer}</Column>
      ) : null}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.lg,
    paddingRight: spacing.md,
    paddingBottom: spacing.lg,
  },
  content: {gap: spacing.lg, paddingBottom: spacing.xs},
  footer: {paddingTop: spacing.lg},
});
