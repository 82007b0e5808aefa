import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import {createStyleHook} from '../../../theme/createStyleHook';
import {radii, sizes, spacing} from '../../../theme/theme';

/** The share of the bar for the upload. The rest represents the server's transaction. */
const UPLOAD_SHARE_PERCENT = 50;

export function ImportProgress({
  countText,
  uploadedFraction,
}: {
  countText: string;
  uploadedFraction: number;
}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const percent = Math.round(uploadedFraction * UPLOAD_SHARE_PERCENT);
  const label =
    uploadedFraction < 1
      ? 'Step 1 of 2: sending the file'
      : `Step 2 of 2: saving ${countText}`;
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      justify="center"
      style={styles.container}>
      <Row gap="sm" justify="center">
        <ActivityIndicator color={colors.accentText} />
        <Text variant="strong">{label}</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
    </Column>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  container: {minHeight: sizes.control},
  track: {
    height: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
  },
  fill: {flex: 1, borderRadius: radii.round, backgroundColor: colors.accent},
}));
