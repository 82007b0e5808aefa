import type {ImportResource} from '@dueback/domain/api/imports';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {SettingsSection} from '../../../components/SettingsSection';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useResponsive} from '../../../hooks/useResponsive';
import {createStyleHook} from '../../../theme/createStyleHook';
import {radii, spacing} from '../../../theme/theme';

const PHONE_COLUMN_COUNT = 3;

const EXAMPLE_BY_RESOURCE: Record<ImportResource, Record<string, string>> = {
  items: {
    Name: 'City bike',
    Units: '8',
    'Daily price': '25',
    'Weekly price': '120',
    Deposit: '100',
    Category: 'Bikes',
    SKU: 'BIKE-01',
  },
  customers: {
    Name: 'Jo Lee',
    'E-mail': 'jo@example.com',
    Phone: '555 0142',
    Notes: 'Frame size M',
  },
};

export function ExampleTable({
  resource,
}: {
  resource: ImportResource;
}): ReactElement {
  const styles = useStyles();
  const {isPhone} = useResponsive();
  const columns = Object.entries(EXAMPLE_BY_RESOURCE[resource]).slice(
    0,
    isPhone ? PHONE_COLUMN_COUNT : undefined,
  );
  return (
    <SettingsSection title="A file like this">
      <Column>
        <Row gap="none" align="stretch" style={styles.table}>
          {columns.map(([header, value]) => (
            <View key={header} style={styles.column}>
              <Text
                variant="captionStrong"
                color="accentText"
                numberOfLines={1}
                style={[styles.cell, styles.header]}>
                {header}
              </Text>
              <Text
                variant="caption"
                color="textPrimary"
                numberOfLines={1}
                style={styles.cell}>
                {value}
              </Text>
            </View>
          ))}
        </Row>
        <Text variant="caption">
          Columns can be in any order, and those of Shopify, Square and
          WooCommerce exports are recognized. You see a preview before anything
          is saved.
        </Text>
      </Column>
    </SettingsSection>
  );
}

const useStyles = createStyleHook(({colors, tints}) => ({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
  },
  column: {flexGrow: 1, flexShrink: 1},
  cell: {paddingLeft: spacing.md, paddingVertical: spacing.md},
  header: {backgroundColor: tints.accent},
}));
