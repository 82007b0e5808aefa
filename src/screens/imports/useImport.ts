import type {
  ImportColumn,
  ImportResource,
  ImportResult,
} from '@dueback/domain/api/imports';
import {MAX_UPLOAD_BYTES} from '@dueback/domain/limits';
import {useState} from 'react';

import {useConfirm} from '../../context/ConfirmContext';
import {useDeviceServices} from '../../context/DeviceServicesContext';
import {useToast} from '../../context/ToastContext';
import {useBusiness, useOptionalActiveLocation} from '../../hooks/sessionHooks';
import {type AsyncAction, useAsyncAction} from '../../hooks/useAsyncAction';
import {
  type ImportInput,
  useApplyImportMutation,
  usePreviewImportMutation,
} from '../../services/importsApi';
import {convertToRequestError} from '../../services/requestError';
import {OVERSIZED_FILE_MESSAGE} from './importText';

export interface ImportState {
  /** Undefined until a file is chosen. */
  input: ImportInput | undefined;
  columns: ImportColumn[];
  /** Undefined while the current input is being checked. */
  preview: ImportResult | undefined;
  previewError: unknown;
  /** Whether another mapping or location can resolve `previewError`. */
  isMappingRefused: boolean;
  result: ImportResult | undefined;
  importError: unknown;
  isImporting: boolean;
  uploadedFraction: number;
  chooseFile: AsyncAction<[]>;
  importFile: AsyncAction<[]>;
  retryPreview(): void;
  selectLocation(locationId: string): void;
  selectTarget(header: string, target: ImportColumn['target']): void;
}

function getRefusedColumns(error: unknown): ImportColumn[] | undefined {
  return error
    ? (convertToRequestError(error).details?.columns as
        ImportColumn[] | undefined)
    : undefined;
}

export function useImport(resource: ImportResource): ImportState {
  const {filePicker} = useDeviceServices();
  const {currency} = useBusiness();
  const activeLocation = useOptionalActiveLocation();
  const confirm = useConfirm();
  const toast = useToast();
  const [previewImport, previewState] = usePreviewImportMutation();
  const [applyImport, applyState] = useApplyImportMutation();
  const [input, setInput] = useState<ImportInput>();
  /** Shown until the preview of a changed input arrives. */
  const [pendingColumns, setPendingColumns] = useState<ImportColumn[]>([]);
  const [uploadedFraction, setUploadedFraction] = useState(0);

  const refusedColumns = getRefusedColumns(previewState.error);
  const columns =
    previewState.data?.columns ?? refusedColumns ?? pendingColumns;

  function changeInput(
    nextInput: ImportInput,
    nextColumns: ImportColumn[],
  ): void {
    setInput(nextInput);
    setPendingColumns(nextColumns);
    applyState.reset();
    previewImport(nextInput);
  }

  const chooseFile = useAsyncAction(async () => {
    const file = await filePicker.pickSpreadsheet();
    if (!file) {
      return;
    }
    if ((file.sizeBytes ?? 0) > MAX_UPLOAD_BYTES) {
      toast.showError(OVERSIZED_FILE_MESSAGE);
      return;
    }
    changeInput(
      {
        resource,
        file,
        locationId: input?.locationId ?? activeLocation?.id,
        columnMapping: {},
      },
      [],
    );
  });

  const importFile = useAsyncAction(async () => {
    const sign = previewState.data?.foreignCurrencySign;
    const isConfirmed =
      !sign ||
      (await confirm({
        title: `Import ${sign} amounts as ${currency}?`,
        message: `Your prices are in ${currency}. The file’s numbers are taken as they are, without conversion.`,
        confirmLabel: `Import as ${currency}`,
      }));
    if (input && isConfirmed) {
      setUploadedFraction(0);
      await applyImport({...input, onProgress: setUploadedFraction});
    }
  });

  return {
    input,
    columns,
    preview: previewState.data,
    previewError: previewState.error,
    isMappingRefused: refusedColumns !== undefined,
    result: applyState.data,
    importError: applyState.error,
    isImporting: applyState.isLoading,
    uploadedFraction,
    chooseFile,
    importFile,
    retryPreview: () => input && changeInput(input, columns),
    selectLocation: locationId =>
      input && changeInput({...input, locationId}, columns),
    selectTarget: (header, target) =>
      input &&
      changeInput(
        {...input, columnMapping: {...input.columnMapping, [header]: target}},
        columns.map(column =>
          column.header === header ? {...column, target} : column,
        ),
      ),
  };
}
