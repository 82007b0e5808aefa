import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useResponsive} from '../../hooks/useResponsive';
import {Column} from '../Stack';

/** Lays out fields in equal columns on a tablet, and stacks them on a phone. */
export function FieldRow({children}: PropsWithChildren): ReactElement {
  const {isPhone} = useResponsive();
  return (
    <Column gap="lg" style={!isPhone && styles.row}>
      {Children.map(
        children,
        child => child && <View style={!isPhone && styles.cell}>{child}</View>,
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  cell: {flex: 1},
});
