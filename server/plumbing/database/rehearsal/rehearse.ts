import { getTableName, type Table } from "drizzle-orm"
import type { Db } from "../open"
import { createDelta, dropDelta, finds, planOf, type Delta, type Storing } from "./delta"
import { stageDormant, type Dormancy } from "./dormant"
import { tableShapes } from "./shapes"
import { blank, copy, overlay } from "./standIns"

/** The tables that are too long for the usual way: to be copied, compared and stored whole. */
export interface Staging {
	/** Long ones, read where they are. They take no upsert, and their new rows are numbered again when stored. */
	inPlace: Table[]
	/** These start empty, and are not stored. */
	scratch: Table[]
	/** Copied ones that a job may change wholesale, by their names in SQL. */
	wholesale?: Record<string, Pick<Storing, "telltales"> & { dormancy?: Dormancy }>
}

export interface Rehearsal<Result> {
	result: Result
	hasChanges: boolean
	/** These write dormant rows. Call them before the next two, each inside a `school.write` of its own. */
	preparations: (() => void)[]
	/** Whether a row that the job changed or removed has been changed since. What it only read is not checked. */
	isOutdated: () => boolean
	/** Stores the job's changes. Call it inside `school.write`, after `isOutdated`. */
	apply: () => void
	/** Frees the memory that holds them. */
	discard: () => void
}

let rehearsals = 0

function isAmong(tables: Table[], { shape }: Delta): boolean {
	return tables.some((table) => getTableName(table) === shape.name)
}

/**
 * Runs a long job on a private snapshot of the database, with no write lock. The job uses `db` as ever and sees
 * its own writes, which can then be stored in a few statements for each table. It must not await.
 */
export function rehearse<Result>(
	db: Db,
	{ inPlace, scratch, wholesale }: Staging,
	job: () => Result,
): Rehearsal<Result> {
	const client = db.$client
	const inSnapshot = client.transaction((): Rehearsal<Result> => {
		const suffix = rehearsals++
		const deltas = tableShapes(db).map((shape) => createDelta(client, shape, suffix))
		const standIns = deltas.map((delta) => {
			if (isAmong(scratch, delta)) return blank(delta)
			return isAmong(inPlace, delta) ? overlay(delta) : copy(delta)
		})
		for (const { enter } of standIns) client.exec(enter)
		const result = job()
		for (const { leave } of standIns) client.exec(leave)

		const preparing: string[] = []
		const plans = deltas.flatMap((delta) => {
			const { telltales, dormancy } = wholesale?.[delta.shape.name] ?? {}
			if (dormancy) preparing.push(...stageDormant(client, delta, dormancy))
			return planOf(client, delta, { keepsSerials: !isAmong(inPlace, delta), telltales }) ?? []
		})
		const statements = plans.flatMap((plan) => plan.statements)
		return {
			result,
			hasChanges: statements.length > 0,
			preparations: preparing.map((statement) => () => void client.exec(statement)),
			isOutdated: () => plans.some(({ outdatedRows }) => finds(client, outdatedRows)),
			apply: () => void client.exec(["pragma defer_foreign_keys = ON", ...statements].join(";")),
			discard: () => deltas.forEach((delta) => dropDelta(client, delta)),
		}
	})
	// A view cannot be a parent, so foreign keys are checked when the changes are stored.
	client.pragma("foreign_keys = OFF")
	try {
		return inSnapshot.deferred()
	} finally {
		client.pragma("foreign_keys = ON")
	}
}
