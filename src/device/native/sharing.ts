import Share from 'react-native-share';

import type {SharedFile, Sharing} from '../DeviceServices';
import {sanitizeFileName} from './fileName';

async function shareFile({
  fileName,
  mimeType,
  base64Content,
}: SharedFile): Promise<void> {
  // An intent filter does not match a type with parameters, such as "; charset=utf-8".
  const type = mimeType.replace(/\s*;.*/, '');
  await Share.open({
    // With `url` and `filename`, Android appends an extension and iOS does not.
    urls: [`data:${type};base64,${base64Content}`],
    filenames: [sanitizeFileName(fileName)],
    type,
    // The library's FileProvider does not cover its default, the external cache.
    useInternalStorage: true,
    failOnCancel: false,
  });
}

async function shareText(text: string): Promise<void> {
  await Share.open({message: text, failOnCancel: false});
}

export const sharing: Sharing = {shareFile, shareText};
