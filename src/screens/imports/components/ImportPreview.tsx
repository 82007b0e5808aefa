import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {EmptyState, ErrorState} from '../../../components/EmptyState';
import {SkeletonList} from '../../../components/Skeleton';
import {getErrorMessage, hasErrorCode} from '../../../services/requestError';
import type {ImportState} from '../useImport';
import {OutcomeList} from './OutcomeList';

interface ImportPreviewProps {
  state: ImportState;
  /** Omit when the columns are already visible. */
  onShowColumns?(): void;
}

function PreviewError({
  state,
  onShowColumns,
}: ImportPreviewProps): ReactElement {
  const message = getErrorMessage(state.previewError);
  if (state.isMappingRefused) {
    return (
      <EmptyState
        icon="git-compare-outline"
        tone="warning"
        title="Check the columns"
        message={message}
        action={
          onShowColumns && {label: 'Show columns', onPress: onShowColumns}
        }
      />
    );
  }
  if (hasErrorCode(state.previewError, 'invalid_input', 'payload_too_large')) {
    return (
      <EmptyState
        icon="document-outline"
        tone="error"
        title="This file can’t be imported"
        message={message}
        action={{label: 'Choose another file', onPress: state.chooseFile.run}}
      />
    );
  }
  return <ErrorState error={state.previewError} onRetry={state.retryPreview} />;
}

export function ImportPreview(props: ImportPreviewProps): ReactElement {
  const {preview, previewError} = props.state;
  if (preview) {
    return <OutcomeList result={preview} />;
  }
  return (
    <ScrollView contentContainerStyle={styles.placeholder}>
      {previewError ? (
        <PreviewError {...props} />
      ) : (
        <SkeletonList rowCount={5} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({placeholder: {flexGrow: 1}});
