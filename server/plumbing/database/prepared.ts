import { is, Placeholder, sql, type Query, type SQL } from "drizzle-orm"
import type { Db } from "./open"

/** Builds something once per database, as a rule a prepared statement: `query(db).all({ … })`. */
export function prepared<Built>(build: (db: Db) => Built): (db: Db) => Built {
	const built = new WeakMap<Db, Built>()
	return (db) => {
		const known = built.get(db)
		if (known !== undefined) return known
		const fresh = build(db)
		built.set(db, fresh)
		return fresh
	}
}

/** A placeholder for each name, to give a prepared insert or update its values. */
export function placeholders<Name extends string>(...names: Name[]): Record<Name, SQL> {
	return Object.fromEntries(names.map((name) => [name, sql`${sql.placeholder(name)}`])) as Record<Name, SQL>
}

/** A write that runs for many rows, with its values from `placeholders`. Drizzle would look for those anew each time. */
export function rowWriter(db: Db, query: { toSQL: () => Query }): (row: Record<string, unknown>) => void {
	const { sql: text, params } = query.toSQL()
	const statement = db.$client.prepare(text)
	const names = params.map((param) => (is(param, Placeholder) ? (param.name as string) : null))
	return (row) => void statement.run(...names.map((name, at) => (name === null ? params[at] : row[name])))
}
