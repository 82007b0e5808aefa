import {type ReactElement, useEffect} from 'react';
import type {DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {useTheme} from '../context/ThemeContext';
import {radii} from '../theme/theme';
import {Column, Row} from './Stack';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({
  height,
  width = '100%',
  radius = radii.tile,
}: SkeletonProps): ReactElement {
  const {colors} = useTheme();
  const opacity = useSharedValue(0.3);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.75, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View
      style={[
        {
          height,
          width,
          borderRadius: radius,
          backgroundColor: colors.surfaceRaised,
        },
        pulseStyle,
      ]}
    />
  );
}

interface SkeletonListProps {
  rowCount?: number;
  rowHeight?: number;
  columnCount?: number;
}

export function SkeletonList({
  rowCount = 4,
  rowHeight = 70,
  columnCount = 1,
}: SkeletonListProps): ReactElement {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {Array.from({length: rowCount}, (_row, rowIndex) => (
        <Row key={rowIndex}>
          {Array.from({length: columnCount}, (_column, columnIndex) => (
            <Column key={columnIndex} flex={1}>
              <Skeleton height={rowHeight} />
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
