import type {ImportResource} from '@dueback/domain/api/imports';
import {MAX_IMPORT_ROW_COUNT, MAX_UPLOAD_BYTES} from '@dueback/domain/limits';

const MAX_SIZE_TEXT = `${MAX_UPLOAD_BYTES / 1024 ** 2} MB`;

export const LIMITS_TEXT = `CSV or Excel (.xlsx), up to ${MAX_SIZE_TEXT} and ${MAX_IMPORT_ROW_COUNT.toLocaleString('en')} rows`;

export const OVERSIZED_FILE_MESSAGE = `The file is larger than ${MAX_SIZE_TEXT}. Split it into smaller files.`;

export const NOUN_BY_RESOURCE: Record<ImportResource, string> = {
  items: 'item',
  customers: 'customer',
};
