import type {ReactElement} from 'react';
import {type FlexStyle, StyleSheet, View, type ViewProps} from 'react-native';

import {spacing} from '../theme/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

export function Column({
  gap = 'md',
  align,
  justify,
  flex,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View {...viewProps} style={[layout, style]} />;
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...stackProps
}: StackProps & {isWrapping?: boolean}): ReactElement {
  return (
    <Column
      {...stackProps}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
});
