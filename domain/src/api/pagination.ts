import {z} from 'zod';

import {DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE} from '../limits';

const MAX_CURSOR_LENGTH = 2000;

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Resource> {
  data: Resource[];
  nextCursor: string | null;
}
