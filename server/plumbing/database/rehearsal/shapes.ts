import type { Db } from "../open"
import { prepared } from "../prepared"

/** A table as SQLite describes it. The names of columns are quoted. */
export interface Shape {
	name: string
	/** The statements that make the table and its indexes. */
	definitions: string[]
	/** The column that is another name for the rowid. */
	serial: string | undefined
	/** All the others. */
	columns: string[]
	primaryKey: string[]
	indexes: { columns: string[]; isUnique: boolean }[]
	/** Its foreign keys, with no quotes. */
	parents: { table: string; from: string; to: string }[]
}

// While any foreign key is unmet, SQLite searches a table's children for each row that it adds.
const PARENTS_FIRST = `
	select name from sqlite_schema own where type = 'table' and name not glob 'sqlite_*' and name not glob '__*'
	order by (select count(*) from pragma_foreign_key_list(own.name)),
		(select count(*) from sqlite_schema other, pragma_foreign_key_list(other.name) where "table" = own.name) desc`

export const tableShapes: (db: Db) => Shape[] = prepared(({ $client: client }) => {
	const texts = (query: string, ...values: string[]): string[] =>
		client
			.prepare<string[], string>(query)
			.pluck()
			.all(...values)
	const quoted = (source: string, of: string): string[] =>
		texts(`select '"' || name || '"' from ${source}`, of)

	return texts(PARENTS_FIRST).map((name) => {
		const primaryKey = quoted("pragma_table_info(?) where pk order by pk", name)
		const indexes = client
			.prepare<[string], { name: string; unique: number; origin: string }>(
				"select * from pragma_index_list(?)",
			)
			.all(name)
		const serial = indexes.some((index) => index.origin === "pk") ? undefined : primaryKey[0]
		return {
			name,
			definitions: texts(
				"select sql from sqlite_schema where tbl_name = ? and sql not null order by type desc",
				name,
			),
			serial,
			columns: quoted("pragma_table_info(?)", name).filter((column) => column !== serial),
			primaryKey,
			indexes: indexes.map((index) => ({
				columns: quoted("pragma_index_info(?)", index.name),
				isUnique: index.unique === 1,
			})),
			parents: client
				.prepare<[string], Shape["parents"][number]>("select * from pragma_foreign_key_list(?)")
				.all(name),
		}
	})
})

/** SQL that is true where two rows hold the same in these columns. */
export function agree(one: string, other: string, columns: string[]): string {
	return `(${columns.map((column) => `${one}.${column} is ${other}.${column}`).join(" and ")})`
}
