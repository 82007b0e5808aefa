import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Logo} from '../../../components/Logo';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme/theme';

function Wordmark(): ReactElement {
  return (
    <Row>
      <Logo size={44} />
      <Text variant="headline" color="onAccent">
        Dueback
      </Text>
    </Row>
  );
}

export function BrandBar(): ReactElement {
  return (
    <View style={styles.bar}>
      <Wordmark />
    </View>
  );
}

export function BrandPanel(): ReactElement {
  return (
    <Column justify="space-between" style={styles.panel}>
      <View style={styles.watermark}>
        <Logo size={520} />
      </View>
      <Wordmark />
      <Column>
        <Text variant="display" color="onAccent" style={styles.tagline}>
          {'Rent it out.\nGet it back.'}
        </Text>
        <Text color="onAccent">
          The point of sale for rental stores, at the counter and online.
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {padding: spacing.xl},
  panel: {width: '42%', padding: 48, overflow: 'hidden'},
  watermark: {position: 'absolute', top: '8%', right: -190, opacity: 0.1},
  tagline: {fontSize: 44, lineHeight: 52},
});
