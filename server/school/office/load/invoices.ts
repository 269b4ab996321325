import { toSom } from "@school-diary/core"
import { eq, sql } from "drizzle-orm"
import { placeholders, prepared } from "../../../plumbing/database/prepared"
import { notify, reviseNotifications } from "../../notifications/notify"
import { cancelUnbegun } from "../../tuition/checkout"
import { followInvoice, invoiceNews } from "../../tuition/feedItems"
import { holdOn, touchTuition, type InvoiceRow } from "../../tuition/ledger"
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
const TERMS = ["title", "amountTiyin", "dueDate", "withdrawn", "settledOn"] as const
const upsertInvoice = prepared((db) =>
	db
		.insert(invoices)
		.values(placeholders("id", "number", "studentId", ...TERMS))
		.onConflictDoUpdate({
			target: invoices.id,
			set: placeholders(...TERMS),
		})
		.prepare(),
)

type Terms = Pick<InvoiceRow, (typeof TERMS)[number]>

function shown(terms: Terms): Record<"title" | "amount" | "due" | "withdrawn" | "settled", Wordable> {
	return {
		title: terms.title,
		amount: toSom(terms.amountTiyin),
		due: terms.dueDate,
		withdrawn: terms.withdrawn ? say.withdrawn() : null,
		settled: terms.settledOn,
	}
}

/** Refuses a change under money that has come or is on its way, and doubts one that an outdated sheet would make. */
function checkChange(
	context: ImportContext,
	{ place, number }: Row<"invoices">,
	held: InvoiceRow,
	terms: Terms,
): void {
	const hold = holdOn(context.school, held)
	if (hold === "paid") throw new BadValue(say.invoicePaid({ number }), "number")
	if (hold === "reserved") throw new BadValue(say.invoiceBeingPaid({ number }), "number")

	const [old, now] = [shown(held), shown(terms)]
	const reworded = (["title", "amount", "due"] as const).find((column) => old[column] !== now[column])
	if (held.settledOn && terms.settledOn && (reworded || terms.withdrawn))
		throw new BadValue(say.invoiceSettled({ number }), reworded ?? "withdrawn")

	const name = findUser(context.db, held.studentId).displayName
	if (reworded)
		context.needsConfirming(
			place,
			say.replacesInvoice({ number, name, old: say.bill(old), now: say.bill(now) }),
			reworded,
		)
	if (held.settledOn && !terms.settledOn)
		context.needsConfirming(place, say.unsettlesInvoice({ number, name, date: held.settledOn }), "settled")
}

export function loadInvoices(context: ImportContext, rows: Row<"invoices">[]): void {
	const { db, school } = context
	const notices = new Map<string, number>()
	context.problems.each(rows, (row) => {
		const { number, title, amount: amountTiyin, due: dueDate } = row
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
		const settledOn = (row.settled === undefined ? held?.settledOn : row.settled) ?? null
		const terms = { title, amountTiyin, dueDate, withdrawn, settledOn }
		const columns = changedColumns(held && shown(held), shown(terms))
		if (Object.keys(columns).length === 0) return
		if (held) checkChange(context, row, held, terms)
		if (settledOn && withdrawn) throw new BadValue(say.settledAndWithdrawn({ number }), "settled")
		if (settledOn && settledOn > context.today) throw new BadValue(say.settledAhead(), "settled")

		context.record({ what: "invoices", change: held ? "changed" : "added", name: [number, name], columns })
		upsertInvoice(db).run({ ...terms, id, number, studentId, withdrawn: Number(withdrawn) })
		touchTuition(db, studentId)
		const scope = `user:${studentId}` as const
		if (held) {
			cancelUnbegun(school, id)
			if (settledOn) followInvoice(db, { ...terms, id, studentId }, "settled")
			else reviseNotifications(db, scope, "invoice", id, null)
		}
		const told = notices.get(studentId) ?? 0
		if (withdrawn || settledOn || told === NOTICES_PER_FAMILY) return
		notices.set(studentId, told + 1)
		notify(school, { scope }, id, invoiceNews(terms))
	})
}
