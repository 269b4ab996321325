import { eq, sql } from "drizzle-orm"
import { placeholders, prepared } from "../../../plumbing/database/prepared"
import { notify, reviseNotifications } from "../../notifications/notify"
import { cancelUnbegun } from "../../tuition/checkout"
import { holdOn, touchTuition } from "../../tuition/ledger"
import { invoices } from "../../tuition/tables"
import { BadValue } from "../problems"
import type { Row } from "../sheets/rows"
import type { ImportContext } from "./context"
import { stableId } from "./ids"

const invoiceById = prepared((db) =>
	db
		.select()
		.from(invoices)
		.where(eq(invoices.id, sql.placeholder("id")))
		.prepare(),
)
const upsertInvoice = prepared((db) =>
	db
		.insert(invoices)
		.values(placeholders("id", "number", "studentId", "title", "amountTiyin", "dueDate", "withdrawn"))
		.onConflictDoUpdate({
			target: invoices.id,
			set: placeholders("title", "amountTiyin", "dueDate", "withdrawn"),
		})
		.prepare(),
)

export function loadInvoices(context: ImportContext, rows: Row<"invoices">[]): void {
	const { db, school } = context
	context.problems.each(rows, ({ number, title, amount: amountTiyin, due: dueDate, ...row }) => {
		const studentId = context.directory.person(row.username, "student", "username").id
		// A spreadsheet turns 0001 into 1, which must not bill a family twice.
		const id = stableId("invoice", number.toLowerCase().replace(/^0+/, ""))
		const held = invoiceById(db).get({ id })
		if (held && held.studentId !== studentId)
			throw new BadValue(
				`Invoice ${held.number} is another student's. Withdraw it, and give this one a new number.`,
				"number",
			)

		const withdrawn = (row.withdrawn === undefined ? held?.withdrawn : row.withdrawn) ?? false
		if (!context.differs("invoices", held, { title, amountTiyin, dueDate, withdrawn })) return
		const hold = held && holdOn(school, held)
		if (hold === "paid" || hold === "reserved") {
			throw new BadValue(
				`Invoice ${number} is ${hold === "paid" ? "paid" : "being paid now"}, so it cannot be changed or withdrawn.`,
				"number",
			)
		}

		upsertInvoice(db).run({
			id,
			number,
			studentId,
			title,
			amountTiyin,
			dueDate,
			withdrawn: Number(withdrawn),
		})
		touchTuition(db, studentId)
		const scope = `user:${studentId}` as const
		if (held) {
			cancelUnbegun(school, id)
			reviseNotifications(db, scope, "invoice", id, null)
		}
		if (!withdrawn) notify(school, { scope }, id, { type: "invoice", title, amountTiyin, dueDate })
	})
}
