import {MAX_NAME_LENGTH} from '@dueback/domain/limits';
import type {ReactElement} from 'react';

import {createStyleHook} from '../theme/createStyleHook';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Input, type InputProps} from './Input';
import {useSingleSubmit} from './scanning/useSingleSubmit';

interface SearchFieldProps extends Pick<
  InputProps,
  'value' | 'onChangeText' | 'trailing' | 'autoFocus' | 'style' | 'ref'
> {
  /** Also the accessibility label. */
  placeholder: string;
  /** The field keeps the focus, so that a keyboard-style scanner can send the next code. */
  onSubmit?(text: string): void;
}

export function SearchField({
  onSubmit,
  trailing,
  style,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const textHandlers = useSingleSubmit(inputProps.onChangeText, onSubmit);
  return (
    <Input
      {...inputProps}
      {...textHandlers}
      label={inputProps.placeholder}
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_NAME_LENGTH}
      blurOnSubmit={!onSubmit}

      style={[styles.box, style]}
      leading={<Icon name="search" size={20} color="textSecondary" />}
      trailing={
        <>
          {inputProps.value !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear search"
              color="textSecondary"
              onPress={() => inputProps.onChangeText('')}
            />
          )}
          {trailing}
        </>
      }
    />
  );
}

const useStyles = createStyleHook(({colors}) => ({
  box: {
    minHeight: 48,
    paddingLeft: 14,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
