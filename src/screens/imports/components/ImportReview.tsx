import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Panel} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import type {Option} from '../../../components/options';
import {Screen} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Column, Row} from '../../../components/Stack';
import {useResponsive} from '../../../hooks/useResponsive';
import type {ImportInput} from '../../../services/importsApi';
import {getErrorMessage} from '../../../services/requestError';
import type {ImportState} from '../useImport';
import {ColumnMappingList} from './ColumnMappingList';
import {FileArea} from './FileArea';
import {ImportFooter} from './ImportFooter';
import {ImportPreview} from './ImportPreview';

type PaneName = 'preview' | 'columns';

const PANE_OPTIONS: Option<PaneName>[] = [
  {value: 'preview', label: 'Preview'},
  {value: 'columns', label: 'Columns'},
];

/** Shows the mapping beside the preview, or one at a time in a narrow window. */
export function ImportReview({
  input,
  state,
}: {
  input: ImportInput;
  state: ImportState;
}): ReactElement {
  const {isWide} = useResponsive();
  const [paneName, setPaneName] = useState<PaneName>('preview');
  const fileArea = (
    <FileArea
      fileName={input.file.name}
      isDisabled={state.isImporting}
      onPress={state.chooseFile.run}
    />
  );
  const mapping = <ColumnMappingList input={input} state={state} />;
  const footer = <ImportFooter resource={input.resource} state={state} />;

  if (isWide) {
    return (
      <Screen>
        <Row flex={1} gap="lg" align="stretch">
          <Column style={styles.sidebar}>
            {fileArea}
            {mapping}
          </Column>
          <Panel style={styles.panel}>
            <ImportPreview state={state} />
            {footer}
          </Panel>
        </Row>
      </Screen>
    );
  }
  return (
    <Screen>
      {fileArea}
      <SegmentedControl
        label="View"
        size="small"
        options={PANE_OPTIONS}
        value={paneName}
        onChange={setPaneName}
      />
      {paneName === 'preview' ? (
        <ImportPreview
          state={state}
          onShowColumns={() => setPaneName('columns')}
        />
      ) : (
        <>
          {state.isMappingRefused && (
            <Notice
              tone="warning"
              message={getErrorMessage(state.previewError)}
            />
          )}
          {mapping}
        </>
      )}
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({sidebar: {width: 400}, panel: {flex: 1}});
