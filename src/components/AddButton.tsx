import type {ReactElement} from 'react';

import {createStyleHook} from '../theme/createStyleHook';
import {FLOATING_SHADOW, radii, spacing} from '../theme/theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const DIAMETER = 60;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_INSET = DIAMETER + 2 * spacing.lg;

export interface AddButtonProps {
  /** Read by screen readers, such as "Add item". */
  label: string;
  onPress(): void;
}

/** Floats at the bottom right of its parent. */
export function AddButton({label, onPress}: AddButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name="add" size={30} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  button: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
  },
}));
