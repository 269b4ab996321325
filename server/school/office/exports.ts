import { schoolDate, schoolTime } from "@school-diary/core"
import { eq, isNotNull } from "drizzle-orm"
import { alias } from "drizzle-orm/sqlite-core"
import type { School } from "../../plumbing/context"
import type { Db } from "../../plumbing/database/open"
import { devices } from "../accounts/tables"
import { classGroups, subjects } from "../classes/tables"
import { entryHistory, lessons, saves } from "../lessons/tables"
import { paymentAt, reversedAt } from "../tuition/ledger"
import { invoices, payments } from "../tuition/tables"
import { users } from "../users/tables"
import { findUser } from "../users/users"
import { classNamed } from "./classNamed"
import { gradersIn } from "./journals/graders"
import { termResults } from "./journals/termResults"
import { termSpan, type TermChoice } from "./journals/termSpan"
import { Staff } from "./load/staff"
import { termCell, type Grid } from "./spreadsheet"
import { cellWords } from "./texts/exports"

export interface FinalsChoice extends TermChoice {
	class?: string
	teacher?: string
}

export function schoolMoment(time: number | null): string | null {
	return time === null ? null : `${schoolDate(time)} ${schoolTime(time)}`
}

/** Each student's averages, as a finals sheet whose `grade` column the office fills in. */
export function finalsGrid(school: School, choice: FinalsChoice): Grid {
	const { db } = school
	const span = termSpan(school, choice)
	const { year, term } = span
	const teacher = choice.teacher ? new Staff(db).named(choice.teacher.trim(), span.asOf, "teacher") : null
	const classes = choice.class
		? [classNamed(school, choice.class, year)]
		: db.select().from(classGroups).where(eq(classGroups.year, year)).orderBy(classGroups.name).all()

	const rows = classes.flatMap((classGroup) => {
		const gradersOf = teacher && gradersIn(db, classGroup.id, span)
		return termResults(db, classGroup.id, span).flatMap(({ studentId, displayName, groups, subjects }) => {
			const student = [year, termCell(term), classGroup.name, findUser(db, studentId).username, displayName]
			return subjects
				.filter(
					({ id, isCurrent }) => isCurrent && (!gradersOf || gradersOf(id, groups).includes(teacher.id)),
				)
				.map(({ name, average, finals }) => [...student, name, average, finals[term] ?? null])
		})
	})
	return [["year", "term", "class", "username", "name", "subject", "average", "grade"], ...rows]
}

/** Every change of a grade or attendance in a class's lessons, in the order that they arrived. */
export function historyGrid(db: Db, classGroupId: string): Grid {
	const teachers = alias(users, "teachers")
	const rows = db
		.select({
			date: lessons.date,
			period: lessons.period,
			subject: subjects.name,
			username: users.username,
			name: users.displayName,
			attendance: entryHistory.attendance,
			grade: entryHistory.grade,
			teacher: teachers.displayName,
			device: saves.deviceName,
			editedAt: entryHistory.editedAt,
			arrivedAt: saves.arrivedAt,
		})
		.from(lessons)
		.innerJoin(saves, eq(saves.lessonNo, lessons.no))
		.innerJoin(entryHistory, eq(entryHistory.saveNo, saves.no))
		.innerJoin(users, eq(users.no, entryHistory.studentNo))
		.innerJoin(subjects, eq(subjects.id, lessons.subjectId))
		.innerJoin(devices, eq(devices.id, saves.deviceId))
		.innerJoin(teachers, eq(teachers.id, devices.userId))
		.where(eq(lessons.classGroupId, classGroupId))
		.orderBy(saves.no, users.displayName)
		.all()
	return [
		[
			"date",
			"period",
			"subject",
			"username",
			"name",
			"attendance",
			"grade",
			"teacher",
			"device",
			"edited",
			"arrived",
		],
		...rows.map(({ editedAt, arrivedAt, ...row }) => [
			...Object.values(row),
			schoolMoment(editedAt),
			schoolMoment(arrivedAt),
		]),
	]
}

/** Every payment that a provider began. */
export function paymentsGrid({ db, clock }: School): Grid {
	const rows = db
		.select({
			payment: payments,
			number: invoices.number,
			title: invoices.title,
			username: users.username,
			name: users.displayName,
		})
		.from(payments)
		.innerJoin(invoices, eq(invoices.id, payments.invoiceId))
		.innerJoin(users, eq(users.id, invoices.studentId))
		.where(isNotNull(payments.providerTxnId))
		.orderBy(payments.no)
		.all()
	return [
		[
			"invoice",
			"title",
			"username",
			"name",
			"provider",
			"transaction",
			"amount",
			"status",
			"begun",
			"paid",
			"refund due",
			"refunded",
			"receipt",
		],
		...rows.map(({ payment, ...invoice }) => {
			const { provider, providerTxnId, amountTiyin, status, reservedAt, paidAt, refundDue } = paymentAt(
				payment,
				clock(),
			)
			const reversal = reversedAt(payment)
			return [
				...Object.values(invoice),
				provider,
				providerTxnId,
				amountTiyin / 100,
				status,
				schoolMoment(reservedAt),
				schoolMoment(paidAt),
				refundDue && payment.refundedOn === null ? cellWords.yes() : null,
				reversal === null ? payment.refundedOn : schoolDate(reversal),
				payment.receiptNumber,
			]
		}),
	]
}
