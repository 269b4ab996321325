import type Sqlite from "better-sqlite3"
import { agree, type Shape } from "./shapes"

/** What a rehearsal did to one table, in two temporary tables that keep its rowids. A changed row is in both. */
export interface Delta {
	shape: Shape
	was: string
	now: string
}

function finds(client: Sqlite.Database, source: string): boolean {
	return client.prepare(`select 1 from ${source}`).get() !== undefined
}

export function createDelta(client: Sqlite.Database, shape: Shape, suffix: number): Delta {
	const [was, now] = [`${shape.name}_was_${suffix}`, `${shape.name}_now_${suffix}`]
	for (const table of [was, now])
		client.exec(`create temp table ${table} as select ${shape.columns} from main.${shape.name} limit 0`)
	return { shape, was, now }
}

export function dropDelta(client: Sqlite.Database, { was, now }: Delta): void {
	client.exec(`drop table ${was}; drop table ${now}`)
}

/** Whether someone else has changed a row that the delta changes or removes. */
export function isOutdated(client: Sqlite.Database, { shape, was }: Delta): boolean {
	const isSame = agree("was", "held", ["rowid", ...shape.columns])
	return finds(client, `${was} was where not exists (select 1 from main.${shape.name} held where ${isSame})`)
}

/** The few statements that do to the real table what the rehearsal did. None if it did nothing. */
export function statementsOf(
	client: Sqlite.Database,
	{ shape, was, now }: Delta,
	keepsSerials: boolean,
): string[] {
	if (!finds(client, was) && !finds(client, now)) return []
	const { name, serial, columns, indexes } = shape
	const differingIn = (column: string): string =>
		`${was} was cross join ${now} now on now.rowid = was.rowid where not ${agree("was", "now", [column])}`
	// To set a column is to rewrite its indexes, whether or not its value changes.
	const changed = columns.filter((column) => finds(client, differingIn(column)))
	// Two rows may be swapping a unique value.
	const freeing = changed
		.filter((column) => indexes.some((index) => index.isUnique && index.columns.includes(column)))
		.map(
			(column) =>
				`update main.${name} set ${column} = randomblob(16) where rowid in (select was.rowid from ${differingIn(column)})`,
		)
	const updating = `
		update main.${name} as held set (${changed}) = (select ${changed} from ${now} where rowid = held.rowid)
		where rowid in (select rowid from ${was})`
	const added = serial && keepsSerials ? ["rowid", ...columns] : columns
	const onlyWas = `${was} where rowid not in (select rowid from ${now})`
	const onlyNow = `${now} where rowid not in (select rowid from ${was})`
	return [
		finds(client, onlyWas) ? `delete from main.${name} where rowid in (select rowid from ${onlyWas})` : [],
		changed.length > 0 ? [...freeing, updating] : [],
		finds(client, onlyNow)
			? `insert into main.${name} (${added}) select ${added} from ${onlyNow} order by rowid`
			: [],
	].flat()
}
