import { sql, type GetColumnData, type SQL } from "drizzle-orm"
import type { SQLiteColumn } from "drizzle-orm/sqlite-core"

type Stored<Value> = Value extends boolean ? 0 | 1 : Value
type Cells<Columns extends SQLiteColumn[]> = { [At in keyof Columns]: Stored<GetColumnData<Columns[At]>> }

/** Selects all the rows as one value, in no set order, since the driver is slow to hand over each cell. */
export function jsonRows<Columns extends SQLiteColumn[]>(...columns: Columns): SQL<Cells<Columns>[]> {
	const cells = columns.map((column) => (column.dataType === "json" ? sql`json(${column})` : column))
	return sql`json_group_array(json_array(${sql.join(cells, sql`, `)}))`.mapWith(
		(text: string) => JSON.parse(text) as Cells<Columns>[],
	)
}

/** A placeholder's JSON list, as a table to join to by `LISTED`. For `in`, SQLite would first build an index of it. */
export function listIn(placeholder: string): SQL {
	return sql`(select value from json_each(${sql.placeholder(placeholder)})) listed`
}

export const LISTED: SQL = sql`listed.value`
