import type { List } from "@gratweg/core/contract/common";
import { readCursor, toPage, type PageRequest } from "@gratweg/core/contract/paging";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Tables } from "./tables";

/**
 * One page of a query, newest first. Its cost does not grow with the table, given an index that ends in
 * `(timeColumn, id)`. The column is a `timestamptz(3)`, since a cursor holds milliseconds.
 */
export async function selectPage<
  Table extends keyof Tables,
  Column extends string,
  Row extends { id: string } & Record<Column, Date>,
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  timeColumn: Column,
  { cursor, limit }: PageRequest,
): Promise<List<Row>> {
  const time = sql.ref(timeColumn);
  const last = cursor === undefined ? undefined : readCursor(cursor);
  const rest = last ? query.where(sql<boolean>`(${time}, id) < (${last.time}, ${last.id})`) : query;
  const rows = await rest
    .orderBy(time, "desc")
    .orderBy(sql.ref("id"), "desc")
    .limit(limit + 1)
    .execute();
  return toPage(rows as Row[], limit, (row) => row[timeColumn]);
}
