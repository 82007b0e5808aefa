import {getCurrencyDigits} from '@dueback/domain/money/currency';
import type {ReactElement} from 'react';

import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useBusiness} from '../../../hooks/sessionHooks';
import {createStyleHook} from '../../../theme/createStyleHook';
import {radii, sizes} from '../../../theme/theme';
import {appendAmountKey} from '../cashAmounts';

const DIGIT_ROWS = ['123', '456', '789'];

interface KeypadProps {
  /** An amount in major units, as typed so far. */
  text: string;
  onChangeText(text: string): void;
}

export function Keypad({text, onChangeText}: KeypadProps): ReactElement {
  const {currency} = useBusiness();
  const styles = useStyles();

  function renderKey(key: string): ReactElement {
    return (
      <Touchable
        key={key}
        aria-label={key === '.' ? 'Decimal point' : key}
        onPress={() => onChangeText(appendAmountKey(text, key, currency))}
        style={styles.key}>
        <Text variant="title">{key}</Text>
      </Touchable>
    );
  }

  return (
    <Column gap="sm" style={styles.grow}>
      {DIGIT_ROWS.map(digits => (
        <Row key={digits} gap="sm" align="stretch" style={styles.grow}>
          {[...digits].map(renderKey)}
        </Row>
      ))}
      <Row gap="sm" align="stretch" style={styles.grow}>
        {renderKey(getCurrencyDigits(currency) === 0 ? '00' : '.')}
        {renderKey('0')}
        <Touchable
          aria-label="Delete digit"
          onPress={() => onChangeText(text.slice(0, -1))}
          onLongPress={() => onChangeText('')}
          style={styles.key}>
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  grow: {flexGrow: 1},
  key: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
}));
