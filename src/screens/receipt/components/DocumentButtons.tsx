import {type DocumentKind, getPdfFileName} from '@dueback/domain/api/documents';
import type {Order} from '@dueback/domain/api/orders';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button, type ButtonProps} from '../../../components/Button';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useShareDownloadMutation} from '../../../services/downloadsApi';
import {spacing} from '../../../theme/theme';
import {EmailDocumentSheet} from './EmailDocumentSheet';

/** The server renders every document, so the button is disabled offline. */
export function DocumentButton(props: ButtonProps): ReactElement {
  const isOffline = useIsOffline();
  return (
    <Button
      variant="tinted"
      size="small"
      isDisabled={isOffline}
      style={styles.button}
      {...props}
    />
  );
}

interface DocumentButtonsProps {
  order: Order;
  kind: DocumentKind;
}

/** The E-mail and PDF buttons, for a `Row`. */
export function DocumentButtons({
  order,
  kind,
}: DocumentButtonsProps): ReactElement {
  const [isEmailSheetOpen, setIsEmailSheetOpen] = useState(false);
  const [shareDownload] = useShareDownloadMutation();
  const sharePdf = useAsyncAction(() =>
    shareDownload({
      url: `/orders/${order.id}/${kind}/pdf`,
      fileName: getPdfFileName(kind, order.number),
      mimeType: 'application/pdf',
    }).unwrap(),
  );
  return (
    <>
      <DocumentButton
        label="E-mail"
        accessibilityLabel={`E-mail ${kind}`}
        icon="mail-outline"
        onPress={() => setIsEmailSheetOpen(true)}
      />
      <DocumentButton
        label="PDF"
        accessibilityLabel={`Share ${kind} PDF`}
        icon="share-outline"
        isLoading={sharePdf.isRunning}
        onPress={sharePdf.run}
      />
      {isEmailSheetOpen && (
        <EmailDocumentSheet
          order={order}
          kind={kind}
          onClose={() => setIsEmailSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, flexBasis: 92, paddingHorizontal: spacing.sm},
});
