import {z} from 'zod';

import {businessDateSchema, idSchema} from './fields';

export type ImportResource = 'items' | 'customers';

/** By column header: a field, `field:locationId`, or null to ignore the column. */
export type ColumnMapping = Record<string, string | null>;

const COLUMN_MAPPING_MESSAGE = 'Send a JSON object such as {"Product": "name"}';

const columnMappingSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue(COLUMN_MAPPING_MESSAGE);
      return z.NEVER;
    }
  })
  .pipe(z.record(z.string(), z.string().nullable(), COLUMN_MAPPING_MESSAGE));

/** The multipart fields beside `file`. */
export const importOptionsSchema = z.strictObject({
  locationId: idSchema.optional(),
  columnMapping: columnMappingSchema.default({}),
  dryRun: z.stringbool().default(false),
});

/** `from` and `to` limit the business date on which an order was created. */
export const orderExportQuerySchema = z.object({
  locationId: idSchema.optional(),
  from: businessDateSchema.optional(),
  to: businessDateSchema.optional(),
});

export type ImportOptions = z.output<typeof importOptionsSchema>;
export type OrderExportQuery = z.output<typeof orderExportQuerySchema>;

/** A refused mapping lists these too, as `details.columns`. */
export interface ImportColumn {
  /** Unique within the file. */
  header: string;
  /** The column's first value, or empty text. */
  sample: string;
  target: ColumnMapping[string];
}

export interface RowError {
  /** As a spreadsheet shows it. */
  rowNumber: number;
  message: string;
}

export type RowOutcome = 'created' | 'updated' | 'unchanged';

interface RowPreview {
  rowNumber: number;
  outcome: RowOutcome;
  name: string;
  /** The changes of an updated row; the values of any other. */
  details: string[];
}

export interface ImportResult {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  rowErrors: RowError[];
  /** The first rows of each outcome. */
  rowPreviews: RowPreview[];
  columns: ImportColumn[];
  warnings: string[];
  /** The sign on every amount of the file, when it is not the business's currency. */
  foreignCurrencySign: string | null;
}
