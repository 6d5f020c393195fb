import type { Insertable } from "kysely";
import type { Tables } from "../db/tables";
import type { CopyValue } from "./copy-rows";
import type { ImportRun } from "./importer";

/** COPY for records that are already in memory, checked against the table's type. All must have the same fields. */
export async function copyRecords<Table extends keyof Tables>(
  run: ImportRun,
  table: Table,
  records: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const fields = Object.keys(records[0] ?? {});
  function* rows(): Generator<CopyValue[]> {
    for (const record of records as readonly Record<string, CopyValue>[]) yield fields.map((field) => record[field]);
  }
  if (records.length > 0) await run.copy(sqlName(table), fields.map(sqlName), rows());
}

function sqlName(name: string): string {
  return name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
}
