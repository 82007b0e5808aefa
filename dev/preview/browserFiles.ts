import {toByteArray} from 'base64-js';

import type {PickedFile, SharedFile} from '../../src/device/DeviceServices';

export async function pickFile(
  acceptedTypes: string,
): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = acceptedTypes;
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) {
    return null;
  }
  return {
    name: file.name,
    uri: URL.createObjectURL(file),
    sizeBytes: file.size,
    formDataPart: file,
  };
}

export async function downloadFile(file: SharedFile): Promise<void> {
  const bytes = new Uint8Array(toByteArray(file.base64Content));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], {type: file.mimeType}));
  link.download = file.fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
