import {
  buildSignaturePath,
  convertToSignaturePoint,
  extendStroke,
  type Signature,
  SIGNATURE_HEIGHT,
  SIGNATURE_STROKE_WIDTH,
  SIGNATURE_WIDTH,
  type SignatureStroke,
} from '@dueback/domain/documents/signature';
import {memo, type ReactElement, useRef, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Svg, {Line, Path, Text as SvgText} from 'react-native-svg';

import {createStyleHook} from '../../../theme/createStyleHook';
import {fonts, lightTheme, radii, typography} from '../../../theme/theme';

// The pad is dark on white in both themes, as the signature is in the PDF.
const PAD_COLORS = lightTheme.colors;
const BASELINE_Y = SIGNATURE_HEIGHT * 0.76;
const BASELINE_INSET = 60;

const SignaturePath = memo(
  ({signature}: {signature: Signature}): ReactElement => (
    <Path
      d={buildSignaturePath(signature)}
      fill="none"
      stroke={PAD_COLORS.textPrimary}
      strokeWidth={SIGNATURE_STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ),
);

interface SignaturePadProps {
  value: Signature;
  /** Called at the end of each stroke. */
  onChange(signature: Signature): void;
  isInvalid: boolean;
}

export function SignaturePad({
  value,
  onChange,
  isInvalid,
}: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const [padWidth, setPadWidth] = useState(SIGNATURE_WIDTH);
  const [activeStroke, setActiveStroke] = useState<SignatureStroke>([]);
  // Several touch events can arrive between two renders.
  const activeStrokeRef = useRef(activeStroke);
  const hintFontSize = (typography.body.fontSize * SIGNATURE_WIDTH) / padWidth;

  function updateActiveStroke(stroke: SignatureStroke): void {
    activeStrokeRef.current = stroke;
    setActiveStroke(stroke);
  }

  function appendPoint(position: {x: number; y: number}): void {
    const point = convertToSignaturePoint(position, padWidth);
    updateActiveStroke(extendStroke(activeStrokeRef.current, point, value));
  }

  function completeStroke(): void {
    if (activeStrokeRef.current.length > 0) {
      onChange([...value, activeStrokeRef.current]);
      updateActiveStroke([]);
    }
  }

  const gesture = usePanGesture({
    // Activating at distance 0 claims the touch before an enclosing ScrollView can.
    minDistance: 0,
    maxPointers: 1,
    disableReanimated: true,
    testID: 'signature-gesture',
    onBegin: appendPoint,
    onUpdate: appendPoint,
    onFinalize: completeStroke,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Signature pad"
        onLayout={event =>
          setPadWidth(event.nativeEvent.layout.width || padWidth)
        }
        style={[styles.pad, isInvalid && styles.invalid]}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
          <Line
            x1={BASELINE_INSET}
            x2={SIGNATURE_WIDTH - BASELINE_INSET}
            y1={BASELINE_Y}
            y2={BASELINE_Y}
            stroke={PAD_COLORS.inputBorder}
            strokeWidth={3}
          />
          {value.length === 0 && (
            <SvgText
              x={BASELINE_INSET}
              y={BASELINE_Y + hintFontSize * 1.5}
              fill={PAD_COLORS.textSecondary}
              fontFamily={fonts.medium}
              fontSize={hintFontSize}>
              Sign here
            </SvgText>
          )}
          <SignaturePath signature={value} />
          <SignaturePath signature={[activeStroke]} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  pad: {
    width: '100%',
    aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.button,
    backgroundColor: PAD_COLORS.background,
  },
  invalid: {borderColor: colors.error},
}));
