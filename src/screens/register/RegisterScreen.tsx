import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Panel} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Column, Row} from '../../components/Stack';
import {useResponsive} from '../../hooks/useResponsive';
import {sizes, spacing} from '../../theme/theme';
import {CART_BAR_INSET, CartBar} from './components/CartBar';
import {CartView} from './components/CartView';
import {ClosedLocationState} from './components/ClosedLocationState';
import {ItemBrowser} from './components/ItemBrowser';
import {CompactPeriodBar, PeriodBar} from './components/PeriodBar';
import {getPeriodError} from './periodSelection';
import {useRegisterData} from './useRegisterData';
import {useResumeCheckout} from './useResumeCheckout';

const CART_PANEL_WIDTH = 400;
const MIN_COLUMN_WIDTH = 176;
const MIN_COLUMN_COUNT = 2;
const PERIOD_BAR_MIN_WIDTH = 720;

export function RegisterScreen(): ReactElement {
  const data = useRegisterData();
  const {width, isWide} = useResponsive();
  useResumeCheckout(data.location.id);
  const sidebarsWidth = isWide ? sizes.rail + CART_PANEL_WIDTH + spacing.lg : 0;
  const gridWidth = width - sidebarsWidth - 2 * spacing.lg;

  if (!data.location.active) {
    return <ClosedLocationState name={data.location.name} />;
  }
  return (
    <Screen>
      <Row flex={1} gap="lg" align="stretch">
        <Column flex={1}>
          {gridWidth >= PERIOD_BAR_MIN_WIDTH ? (
            <PeriodBar data={data} />
          ) : (
            <CompactPeriodBar data={data} />
          )}
          <Notice tone="error" message={getPeriodError(data.rentalPeriod)} />
          <ItemBrowser
            data={data}
            columnCount={Math.max(
              MIN_COLUMN_COUNT,
              Math.floor(gridWidth / MIN_COLUMN_WIDTH),
            )}
            bottomPadding={isWide ? 0 : CART_BAR_INSET}
          />
          {!isWide && <CartBar data={data} />}
        </Column>
        {isWide && (
          <Panel style={styles.cartPanel}>
            <CartView data={data} title="Cart" />
          </Panel>
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cartPanel: {
    width: CART_PANEL_WIDTH,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
});
