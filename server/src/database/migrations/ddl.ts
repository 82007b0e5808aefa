import {type Migration, sql} from 'kysely';

export const ID = 'VARCHAR(36) CHARACTER SET ascii COLLATE ascii_bin';
export const SHA_256 = 'CHAR(64) CHARACTER SET ascii COLLATE ascii_bin';

/** DDL does not roll back, so each table is created only if a failed run has not left it behind. */
export function createTablesMigration(
  definitionByTable: Record<string, string>,
): Migration {
  return {
    async up(database) {
      for (const [table, definition] of Object.entries(definitionByTable)) {
        await sql
          .raw(
            `CREATE TABLE IF NOT EXISTS ${table} (${definition})
             ENGINE = InnoDB CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci`,
          )
          .execute(database);
      }
    },
  };
}
