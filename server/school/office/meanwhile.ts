import { groupBy, quarterOn, rosterOf, schoolDate } from "@school-diary/core"
import { and, getTableColumns, gt, inArray, ne, notInArray, sql } from "drizzle-orm"
import type { SQLiteTable } from "drizzle-orm/sqlite-core"
import type { School } from "../../plumbing/context"
import { flatRows } from "../../plumbing/database/flatRows"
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
	/** Runs a write of the import's own, which overturns nothing. */
	ignore: (write: () => void) => void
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
	const savedLessons = flatRows(
		getTableColumns(lessons),
		db.select().from(lessons).where(inArray(lessons.no, saved)).prepare(),
	)
	return () => {
		const quarters = listQuarters(db)
		return [...groupBy(savedLessons({}), (lesson) => lesson.classGroupId)].flatMap(
			([classGroupId, ofClass]) => {
				const members = membersOf(db, classGroupId)
				return ofClass.map((lesson) => [
					lesson,
					quarterOn(quarters, lesson.date)?.term,
					rosterOf(members, lesson)
						.map((member) => member.studentId)
						.sort()
						.join(),
				])
			},
		)
	}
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
	const standing = (): string => [lastRowOf(db, imports), lastRowOf(db, lessons)].join()
	let stood = standing()
	const today = schoolDate(clock())
	const watches = [
		watchSaves(db),
		watchPayments(db),
		watchUsersOf(db, devices),
		watchUsersOf(db, threadMembers),
	]
	return {
		overturnsAll: () => standing() !== stood || schoolDate(clock()) !== today,
		ignore(write) {
			write()
			stood = standing()
		},
		grounds: () => watches.map((read) => read()),
	}
}
