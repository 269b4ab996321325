import { Column, is } from "drizzle-orm"

type Values = Record<string, unknown>

interface Query<Row> {
	all: (values: Values) => Row[]
	values: (values: Values) => unknown[][]
}

/**
 * Runs a prepared select of `fields`, none of them nested, as its `all` would. Drizzle works out anew for
 * every value how to decode it, which on the busiest reads costs twice what SQLite does.
 */
export function flatRows<Row>(
	fields: Record<keyof Row, unknown>,
	query: Query<Row>,
): (values: Values) => Row[] {
	const columns = Object.entries(fields).map(([name, field], index) => ({
		name,
		index,
		decoder: is(field, Column) ? field : null,
	}))
	return (values) =>
		query.values(values).map((cells) => {
			const row: Values = {}
			for (const { name, index, decoder } of columns) {
				const cell = cells[index]
				row[name] = decoder && cell !== null ? decoder.mapFromDriverValue(cell) : cell
			}
			return row as Row
		})
}
