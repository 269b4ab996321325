import { addDays } from "@school-diary/core"
import { expect } from "vitest"
import type { Year } from "./year"

const INVOICES = `
	select i.number, u.username, i.title, i.amount_tiyin / 100 as amount, i.due_date as due, i.withdrawn,
		i.settled_on as settled
	from invoices i join users u on u.id = i.student_id
	order by i.number`

/** The row of an invoice whose family can still sign in. */
function invoiceRow(year: Year) {
	const { username } = year.pick(year.present("student"))
	const rows = year.db.$client.prepare(INVOICES).all()
	return year.pick(rows.filter((row) => row.username === username))
}

/** Loads the row, and checks that the family sees what it says. */
async function bill(year: Year, row, options = {}) {
	const hasApplied = await year.loadTwice(
		{ invoices: [{ ...row, withdrawn: row.withdrawn ? "yes" : null }] },
		options,
	)
	if (!hasApplied) return false
	const { client } = year.people.find(({ username }) => username === row.username)
	const { invoices, settled } = (await client.get("/invoices")).body
	expect(
		invoices.filter(({ number }) => number === row.number),
		"the family's invoice",
	).toMatchObject(
		row.withdrawn || row.settled
			? []
			: [{ title: row.title, amountTiyin: row.amount * 100, dueDate: row.due }],
	)
	expect(
		settled.filter(({ number }) => number === row.number),
		"the family's payment at the desk",
	).toMatchObject(row.settled ? [{ amountTiyin: row.amount * 100, settledOn: row.settled }] : [])
	return true
}

/** The office bills a family, and corrects the bill. Each step may also settle it at the desk, or take that back. */
export const INVOICE_STEPS = {
	"an invoice": {
		weight: 3,
		take(year: Year) {
			const { username } = year.pick(year.present("student"))
			const due = year.dateNear()
			return bill(year, {
				number: year.fresh("N"),
				username,
				title: "Tuition",
				amount: 4500000,
				due,
				settled: due <= year.today ? due : null,
			})
		},
	},
	"a changed invoice": {
		weight: 10,
		async take(year: Year) {
			const held = invoiceRow(year)
			const change = year.pick([
				{ title: year.fresh("Trip") },
				{ amount: held.amount + 1000 },
				{ due: addDays(held.due, 7) },
			])
			const row = { ...held, ...change, settled: held.settled || held.withdrawn ? null : year.today }
			expect(await bill(year, row), "whether an invoice changed unconfirmed").toBe(false)
			return bill(year, row, { confirm: true })
		},
	},
	"an invoice withdrawn or issued again": {
		weight: 8,
		take(year: Year) {
			const row = invoiceRow(year)
			return bill(
				year,
				{ ...row, withdrawn: !row.withdrawn, settled: null },
				{ confirm: Boolean(row.settled) },
			)
		},
	},
}
