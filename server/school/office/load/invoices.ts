import { toSom } from "@school-diary/core"
import { eq, sql } from "drizzle-orm"
import { placeholders, prepared } from "../../../plumbing/database/prepared"
import { notify, reviseNotifications } from "../../notifications/notify"
import { cancelUnbegun } from "../../tuition/checkout"
import { holdOn, touchTuition } from "../../tuition/ledger"
import { invoices } from "../../tuition/tables"
import { findUser } from "../../users/users"
import type { Wordable } from "../phrases"
import { BadValue } from "../problems"
import type { Row } from "../sheets/rows"
import { say } from "../texts/invoices"
import { changedColumns } from "./changedColumns"
import type { ImportContext } from "./context"
import { stableId } from "./ids"

/** A family hears of a year's invoices at most from one import. More would bury its feed, and hold up teachers' saves. */
const NOTICES_PER_FAMILY = 12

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

type Terms = Pick<typeof invoices.$inferSelect, "title" | "amountTiyin" | "dueDate" | "withdrawn">

function shown({
	title,
	amountTiyin,
	dueDate,
	withdrawn,
}: Terms): Record<"title" | "amount" | "due" | "withdrawn", Wordable> {
	return { title, amount: toSom(amountTiyin), due: dueDate, withdrawn: withdrawn ? say.withdrawn() : null }
}

export function loadInvoices(context: ImportContext, rows: Row<"invoices">[]): void {
	const { db, school } = context
	const notices = new Map<string, number>()
	context.problems.each(rows, ({ number, title, amount: amountTiyin, due: dueDate, ...row }) => {
		const { id: studentId, displayName: name } = context.directory.student(row.username)
		// A spreadsheet turns 0001 into 1, which must not bill a family twice.
		const id = stableId("invoice", number.toLowerCase().replace(/^0+/, ""))
		const held = invoiceById(db).get({ id })
		if (held && held.studentId !== studentId)
			throw new BadValue(
				say.anothersInvoice({
					number: held.number,
					name: findUser(db, held.studentId).displayName,
					bill: say.bill(shown(held)),
				}),
				"number",
			)

		const withdrawn = (row.withdrawn === undefined ? held?.withdrawn : row.withdrawn) ?? false
		const [old, now] = [held && shown(held), shown({ title, amountTiyin, dueDate, withdrawn })]
		const columns = changedColumns(old, now)
		if (Object.keys(columns).length === 0) return
		const hold = held && holdOn(school, held)
		if (hold === "paid") throw new BadValue(say.invoicePaid({ number }), "number")
		if (hold === "reserved") throw new BadValue(say.invoiceBeingPaid({ number }), "number")
		const reworded = Object.keys(columns).find((column) => column !== "withdrawn")
		if (old && reworded)
			context.needsConfirming(
				row.place,
				say.replacesInvoice({ number, name, old: say.bill(old), now: say.bill(now) }),
				reworded,
			)

		context.record({ what: "invoices", change: held ? "changed" : "added", name: [number, name], columns })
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
		const told = notices.get(studentId) ?? 0
		if (withdrawn || told === NOTICES_PER_FAMILY) return
		notices.set(studentId, told + 1)
		notify(school, { scope }, id, { type: "invoice", title, amountTiyin, dueDate })
	})
}
