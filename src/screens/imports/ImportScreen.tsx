import {type ReactElement, useLayoutEffect} from 'react';

import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import type {RootScreenProps} from '../../navigation/routes';
import {ExampleTable} from './components/ExampleTable';
import {FileArea} from './components/FileArea';
import {ImportReview} from './components/ImportReview';
import {ImportSummary} from './components/ImportSummary';
import {ExportSection} from './ExportSection';
import {useImport} from './useImport';

export function ImportScreen({
  navigation,
  route,
}: RootScreenProps<'Import'>): ReactElement {
  const {resource} = route.params;
  const state = useImport(resource);

  useLayoutEffect(() => {
    navigation.setOptions({title: `Import ${resource}`});
  }, [navigation, resource]);

  if (state.result) {
    return (
      <ImportSummary
        resource={resource}
        result={state.result}
        onChooseFile={state.chooseFile.run}
        onDone={navigation.goBack}
      />
    );
  }
  if (state.input) {
    return <ImportReview input={state.input} state={state} />;
  }
  return (
    <Screen isScrollable maxWidth={800}>
      <Column gap="xl">
        <FileArea onPress={state.chooseFile.run} />
        <ExampleTable resource={resource} />
        <ExportSection resources={[resource]} />
      </Column>
    </Screen>
  );
}
