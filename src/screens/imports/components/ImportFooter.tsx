import type {ImportResource} from '@dueback/domain/api/imports';
import {formatCount} from '@dueback/domain/text';
import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Column} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {getErrorMessage, hasErrorCode} from '../../../services/requestError';
import {NOUN_BY_RESOURCE} from '../importText';
import {countChangedRows} from '../outcomeGroups';
import type {ImportState} from '../useImport';
import {ImportProgress} from './ImportProgress';

function describeImportError(error: unknown): string {
  return hasErrorCode(error, 'timeout', 'unreachable')
    ? 'The server didn’t answer, so the import may have finished. Import again to be sure: nothing is added twice.'
    : getErrorMessage(error);
}

export function ImportFooter({
  resource,
  state,
}: {
  resource: ImportResource;
  state: ImportState;
}): ReactElement | null {
  const isOffline = useIsOffline();
  const {preview, importError} = state;
  if (!preview) {
    return null;
  }
  const changedRowCount = countChangedRows(preview);
  const countText = formatCount(changedRowCount, NOUN_BY_RESOURCE[resource]);
  if (state.isImporting) {
    return (
      <ImportProgress
        countText={countText}
        uploadedFraction={state.uploadedFraction}
      />
    );
  }
  return (
    <Column gap="sm">
      {importError ? (
        <Notice tone="error" message={describeImportError(importError)} />
      ) : null}
      {changedRowCount > 0 && preview.rowErrors.length > 0 && (
        <Text variant="captionStrong" color="error" align="center">
          {formatCount(preview.rowErrors.length, 'rejected row')} will be left
          out.
        </Text>
      )}
      <Button
        label={
          changedRowCount > 0 ? `Import ${countText}` : 'Nothing to import'
        }
        isDisabled={changedRowCount === 0 || isOffline}
        onPress={state.importFile.run}
      />
    </Column>
  );
}
