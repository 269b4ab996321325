import { sql, type SQL } from "drizzle-orm"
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
