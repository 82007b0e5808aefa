import {useShareDownloadMutation} from '../services/downloadsApi';
import {type AsyncAction, useAsyncAction} from './useAsyncAction';

export interface CsvExport {
  url: string;
  params: object;
  /** Joined into the file's name; undefined parts are omitted. */
  nameParts: (string | undefined)[];
}

export function useCsvExport(): AsyncAction<[CsvExport]> {
  const [shareDownload] = useShareDownloadMutation();
  return useAsyncAction(({nameParts, ...request}) =>
    shareDownload({
      ...request,
      fileName: `${nameParts.filter(Boolean).join(' ')}.csv`,
      mimeType: 'text/csv',
    }).unwrap(),
  );
}
