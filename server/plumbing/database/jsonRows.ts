import { Column, is, sql, type GetColumnData, type SQL } from "drizzle-orm"
import type { SQLiteColumn } from "drizzle-orm/sqlite-core"

type Field = SQLiteColumn | SQL
type Stored<Value> = Value extends boolean ? 0 | 1 : Value
type Cell<Of> = Of extends SQLiteColumn
	? Stored<GetColumnData<Of>>
	: Of extends SQL<infer Value>
		? Value
		: never
type Cells<Fields extends Field[]> = { [At in keyof Fields]: Cell<Fields[At]> }

/** Selects all the rows as one value, in no set order, since the driver is slow to hand over each cell. */
export function jsonRows<Fields extends Field[]>(...fields: Fields): SQL<Cells<Fields>[]> {
	const cells = fields.map((field) =>
		is(field, Column) && field.dataType === "json" ? sql`json(${field})` : field,
	)
	return sql`json_group_array(json_array(${sql.join(cells, sql`, `)}))`.mapWith(
		(text: string) => JSON.parse(text) as Cells<Fields>[],
	)
}

/** A placeholder's JSON list, as a table to join to by `LISTED`. For `in`, SQLite would first build an index of it. */
export function listIn(placeholder: string): SQL {
	return sql`(select value from json_each(${sql.placeholder(placeholder)})) listed`
}

export const LISTED: SQL = sql`listed.value`
