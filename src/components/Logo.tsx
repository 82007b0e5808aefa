import type {ReactElement} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';

import {useTheme} from '../context/ThemeContext';

const ARROW_ROTATIONS = ['rotate(0)', 'rotate(180)'];

export function Logo({size}: {size: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
      <Circle r={50} fill={colors.onAccent} />
      {ARROW_ROTATIONS.map(rotation => (
        <G
          key={rotation}
          transform={rotation}
          fill={colors.accentDark}
          stroke={colors.accentDark}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path
            d="M-21.3-14.9A26 26 0 0 1 25.4-5.4"
            fill="none"
            strokeWidth={7.5}
          />
          <Path d="M15.6-5.4 34.8-8.2 26.9 5.6Z" strokeWidth={3.5} />
        </G>
      ))}
    </Svg>
  );
}
