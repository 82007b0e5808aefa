import type {ColumnType} from 'kysely';

/** The driver reads BOOLEAN as 0 or 1 and accepts a boolean. */
export type BooleanColumn = ColumnType<0 | 1, boolean, boolean>;

/** `Entity` with the properties of `Columns` added or replaced. */
export type Table<Entity, Columns> = Omit<Entity, keyof Columns> & Columns;
