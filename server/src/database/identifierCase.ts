/**
 * Code names tables and columns in camelCase, and the database in snake_case. Kysely's
 * CamelCasePlugin converts them too, but it copies each query tree and inspects each value.
 */
import {
  ColumnNode,
  type KyselyPlugin,
  MysqlDialect,
  MysqlQueryCompiler,
  type QueryCompiler,
  ReferenceNode,
  type SelectionNode,
  type SelectQueryNode,
  type UnknownRow,
} from 'kysely';

/** Identifiers come from the source code, so the cache is bounded. */
function memoizeConversion(
  convertName: (name: string) => string,
): (name: string) => string {
  const resultByName = new Map<string, string>();
  return name => {
    let result = resultByName.get(name);
    if (result === undefined) {
      result = convertName(name);
      resultByName.set(name, result);
    }
    return result;
  };
}

/** Leaves an upper-case name, such as information_schema's `TABLE_NAME`, unchanged. */
export const convertToSnakeCase = memoizeConversion(name =>
  name.replace(/(?<=[a-z\d])[A-Z]/g, letter => `_${letter.toLowerCase()}`),
);

const convertToCamelCase = memoizeConversion(name =>
  name.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase()),
);

export class SnakeCaseQueryCompiler extends MysqlQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(convertToSnakeCase(identifier));
  }

  /** An outer query, and a union's ORDER BY, refer to a column by its snake_case name. */
  private canAliasSelection(): boolean {
    const query = this.parentNode as SelectQueryNode;
    return query === this.nodeStack[0] && !query.setOperations;
  }

  /** Gives a result column its camelCase name as an alias, which spares `renameColumns` a copy of each row. */
  protected override visitSelection(node: SelectionNode): void {
    super.visitSelection(node);
    const {selection} = node;
    if (
      this.canAliasSelection() &&
      ReferenceNode.is(selection) &&
      ColumnNode.is(selection.column)
    ) {
      const {name} = selection.column.column;
      this.append(` as \`${super.sanitizeIdentifier(name)}\``);
    }
  }
}

export class SnakeCaseDialect extends MysqlDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseQueryCompiler();
  }
}

function renameColumns(rows: UnknownRow[]): UnknownRow[] {
  const columns = Object.keys(rows[0] ?? {}).map(columnName => ({
    columnName,
    propertyName: convertToCamelCase(columnName),
  }));
  if (columns.every(column => column.columnName === column.propertyName)) {
    return rows;
  }
  // V8 copies an object's layout at once, but turns a wide object that grows by computed keys into a hash table.
  const emptyRow = Object.fromEntries(
    columns.map(({propertyName}) => [propertyName, null]),
  );
  return rows.map(row => {
    const renamedRow: UnknownRow = {...emptyRow};
    for (const {columnName, propertyName} of columns) {
      renamedRow[propertyName] = row[columnName];
    }
    return renamedRow;
  });
}

export const camelCaseResultPlugin: KyselyPlugin = {
  transformQuery: ({node}) => node,
  transformResult: async ({result}) => ({
    ...result,
    rows: renameColumns(result.rows),
  }),
};
