import { quarterOn, rosterOf, schoolDate } from "@school-diary/core"
import { and, gt, inArray, ne, notInArray, sql } from "drizzle-orm"
import type { SQLiteTable } from "drizzle-orm/sqlite-core"
import type { School } from "../../plumbing/context"
import type { Db } from "../../plumbing/database/open"
import { devices } from "../accounts/tables"
import { listQuarters } from "../classes/calendar"
import { membersOf } from "../classes/enrolments"
import { lessons, saves } from "../lessons/tables"
import { threadMembers } from "../messages/tables"
import { findInvoice } from "../tuition/ledger"
import { payments } from "../tuition/tables"
import { findUser } from "../users/users"
import { imports } from "./tables"

/** What others have done since an import took its snapshot. */
export interface Meanwhile {
	/** Another import, a lesson that a teacher added or a new day may change what any row means. */
	overturnsAll: () => boolean
	/**
	 * What the saves, payments, sign-ins and threads since then rest on. If the import leaves all of that as it is,
	 * the school ends as if they had come just after it.
	 */
	grounds: () => unknown
}

function lastRowOf(db: Db, table: SQLiteTable): number {
	return db.get<{ last: number }>(sql`select coalesce(max(rowid), 0) as last from ${table}`).last
}

function watchSaves(db: Db): () => unknown {
	const saved = db
		.select({ no: saves.lessonNo })
		.from(saves)
		.where(gt(saves.no, lastRowOf(db, saves)))
	return () =>
		db
			.select()
			.from(lessons)
			.where(inArray(lessons.no, saved))
			.all()
			.map((lesson) => [
				lesson,
				quarterOn(listQuarters(db), lesson.date)?.term,
				new Set(rosterOf(membersOf(db, lesson.classGroupId), lesson).map((member) => member.studentId)),
			])
}

function watchPayments(db: Db): () => unknown {
	const fields = { no: payments.no, status: payments.status, invoiceId: payments.invoiceId }
	// Most payments are paid, and one that is can take hold of no invoice anew.
	const unpaid = db.select(fields).from(payments).where(ne(payments.status, "paid"))
	const last = lastRowOf(db, payments)
	const before = new Map(unpaid.all().map(({ no, status }) => [no, status]))
	const isWatched = sql`${payments.no} in (
		select value from json_each(${JSON.stringify([...before.keys()])}) union all select no from payments where no > ${last})`
	const live = db
		.select(fields)
		.from(payments)
		.where(and(isWatched, notInArray(payments.status, ["cancelled", "failed"])))
	return () =>
		live
			.all()
			.filter(({ no, status }) => before.get(no) !== status)
			.map(({ invoiceId }) => findInvoice(db, invoiceId))
}

function watchUsersOf(db: Db, table: typeof devices | typeof threadMembers): () => unknown {
	const added = db
		.select({ id: table.userId })
		.from(table)
		.where(sql`rowid > ${lastRowOf(db, table)}`)
	return () => added.all().map(({ id }) => findUser(db, id))
}

/** Call it just before the snapshot is taken. */
export function watch({ db, clock }: School): Meanwhile {
	const standing = (): string => [lastRowOf(db, imports), lastRowOf(db, lessons), schoolDate(clock())].join()
	const stood = standing()
	const watches = [
		watchSaves(db),
		watchPayments(db),
		watchUsersOf(db, devices),
		watchUsersOf(db, threadMembers),
	]
	return { overturnsAll: () => standing() !== stood, grounds: () => watches.map((read) => read()) }
}
