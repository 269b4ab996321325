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
	// V8 gives a parsed object a fixed layout, which is far quicker to copy than one built key by key.
	const blank = JSON.parse(
		JSON.stringify(Object.fromEntries(columns.map(({ name }) => [name, null]))),
	) as Values
	return (values) =>
		query.values(values).map((cells) => {
			const row = { ...blank }
			for (const { name, index, decoder } of columns) {
				const cell = cells[index]
				if (cell !== null) row[name] = decoder ? decoder.mapFromDriverValue(cell) : cell
			}
			return row as Row
		})
}
