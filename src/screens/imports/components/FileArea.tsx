import type {ReactElement} from 'react';

import {IconAvatar} from '../../../components/Avatar';
import {Column} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {createStyleHook} from '../../../theme/createStyleHook';
import {radii, spacing} from '../../../theme/theme';
import {LIMITS_TEXT} from '../importText';

interface FileAreaProps {
  /** With a chosen file, the area shrinks to one row. */
  fileName?: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function FileArea({
  fileName,
  isDisabled,
  onPress,
}: FileAreaProps): ReactElement {
  const styles = useStyles();
  if (fileName === undefined) {
    return (
      <Touchable
        aria-label="Choose a file"
        onPress={() => onPress()}
        style={[styles.area, styles.empty]}>
        <IconAvatar icon="cloud-upload-outline" size={72} isRound />
        <Column gap="xs">
          <Text variant="title" align="center">
            Choose a file
          </Text>
          <Text color="textSecondary" align="center">
            {LIMITS_TEXT}
          </Text>
        </Column>
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={`Change file, ${fileName}`}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.area, styles.chosen]}>
      <IconAvatar icon="document-text-outline" />
      <Text variant="strong" numberOfLines={2} style={styles.fileName}>
        {fileName}
      </Text>
      <Text variant="strong" color="accentText">
        Change
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  area: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  empty: {minHeight: 232, padding: spacing.xl, borderRadius: radii.panel},
  chosen: {
    flexDirection: 'row',
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
  },
  fileName: {flex: 1},
}));
