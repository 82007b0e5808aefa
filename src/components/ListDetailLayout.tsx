import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useResponsive} from '../hooks/useResponsive';
import {Panel} from './Card';
import {Column, Row} from './Stack';

interface ListDetailLayoutProps {
  list: ReactNode;
  /** Rendered in a panel, and only when `isWide`. Otherwise the screen pushes its detail route. */
  detail: ReactNode;
}

export function ListDetailLayout({
  list,
  detail,
}: ListDetailLayoutProps): ReactElement {
  const {isWide} = useResponsive();
  return (
    <Row flex={1} gap="lg" align="stretch">
      <Column style={isWide ? styles.listPane : styles.fill}>{list}</Column>
      {isWide && <Panel style={styles.fill}>{detail}</Panel>}
    </Row>
  );
}

const styles = StyleSheet.create({
  listPane: {width: '40%', maxWidth: 400},
  fill: {flex: 1},
});
