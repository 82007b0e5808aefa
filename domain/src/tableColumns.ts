/** `money` is in minor units, `date` is `YYYY-MM-DD`, and `localDateTime` is `YYYY-MM-DDTHH:mm`. Null is an empty cell. */
export type TableColumn<Row> = {
  header: string;
  /** A ratio has no column total. */
  isRatio?: boolean;
} & (
  | {type: 'text' | 'date' | 'localDateTime'; getValue(row: Row): string | null}
  | {type: 'money' | 'number' | 'percent'; getValue(row: Row): number | null}
);

type KeyOfType<Row, Value> = {
  [Key in keyof Row]: Row[Key] extends Value | null ? Key : never;
}[keyof Row];

export function createTextColumn<Row>(
  header: string,
  key: KeyOfType<Row, string>,
  type: 'text' | 'date' | 'localDateTime' = 'text',
): TableColumn<Row> {
  return {header, type, getValue: row => row[key] as string | null};
}

export function createNumberColumn<Row>(
  header: string,
  key: KeyOfType<Row, number>,
  type: 'money' | 'number' | 'percent' = 'number',
): TableColumn<Row> {
  return {header, type, getValue: row => row[key] as number | null};
}

export function createMoneyColumn<Row>(
  header: string,
  key: KeyOfType<Row, number>,
): TableColumn<Row> {
  return createNumberColumn(header, key, 'money');
}
