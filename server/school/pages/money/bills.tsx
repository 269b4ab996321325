import { groupBy, idSchema } from "@school-diary/core"
import type { VNode } from "preact"
import { z } from "zod"
import {
	cellsOfInvoice,
	invoicesOfBill,
	listBills,
	REVISIONS,
	type BilledInvoice,
	type BillTally,
} from "../../office/money/bills"
import { totalOf } from "../../office/money/standing"
import { BadValue } from "../../office/problems"
import { findInvoice } from "../../tuition/ledger"
import {
	Card,
	defineForm,
	definePage,
	Facts,
	Form,
	Hint,
	importRows,
	LinkButton,
	money,
	pageNumber,
	pageOf,
	Pager,
	Row,
	Table,
	urlOf,
	type Column,
	type Section,
} from "../kit"
import { billing, desk } from "./invoiceTexts"
import { AMOUNT, Day, DUE, Sum } from "./parts"
import { PATHS } from "./paths"
import { say } from "./texts"

const revisionSchema = z.enum(["withdraw", "reissue"])
const WORDS = {
	withdraw: { all: billing.withdrawAll, done: billing.withdrew },
	reissue: { all: billing.reissueAll, done: billing.reissued },
}

const COUNTS: Column<Pick<BillTally, "issued" | "owed" | "withdrawn">>[] = [
	{ title: billing.countIssued(), kind: "number", cell: (row) => row.issued },
	{ title: billing.countPaid(), kind: "number", cell: (row) => row.issued - row.owed - row.withdrawn },
	{ title: billing.countOwed(), kind: "number", cell: (row) => row.owed },
	{ title: billing.countWithdrawn(), kind: "number", cell: (row) => row.withdrawn },
]

/** For one class's invoices, or with no class for all of them. */
function Revisions({
	id,
	invoices,
	ofClass,
}: {
	id: string
	invoices: BilledInvoice[]
	ofClass?: string
}): VNode {
	const offered = revisionSchema.options.filter((revision) =>
		invoices.some(({ hold }) => hold === REVISIONS[revision].from),
	)
	return (
		<Row>
			{offered.map((revision) => (
				<Form
					action={urlOf(PATHS.bill, { id })}
					hidden={{ revision, class: ofClass ?? "" }}
					submit={ofClass ? desk[revision]() : WORDS[revision].all()}
					look="plain"
				/>
			))}
		</Row>
	)
}

const list = definePage({
	path: PATHS.bills,
	input: z.object({ page: pageNumber }),
	answer({ school }, { page }) {
		const bills = listBills(school.db)
		return {
			title: billing.bills(),
			actions: <LinkButton to={PATHS.newBill} label={billing.newBill()} look="main" />,
			body: (
				<Card>
					<Table<BillTally>
						label={billing.bills()}
						rows={pageOf(bills, page)}
						empty={desk.noInvoices()}
						columns={[
							{
								title: say.purpose(),
								cell: ({ id, title }) => <a href={urlOf(PATHS.bill, { id })}>{title}</a>,
							},
							AMOUNT,
							DUE,
							...COUNTS,
						]}
					/>
					<Pager page={page} total={bills.length} />
				</Card>
			),
		}
	},
})

const page = definePage({
	path: PATHS.bill,
	input: z.object({ id: idSchema }),
	answer({ school }, { id }) {
		const bill = findInvoice(school.db, id)
		const all = invoicesOfBill(school, bill)
		if (all.length === 1) return { redirect: urlOf(PATHS.student, { id: bill.studentId }) }
		const classes = [...groupBy(all, (invoice) => invoice.className)].map(([name, invoices]) => ({
			name,
			invoices,
			issued: invoices.length,
			owed: invoices.filter(({ hold }) => hold === null || hold === "reserved").length,
			withdrawn: invoices.filter(({ hold }) => hold === "withdrawn").length,
		}))
		return {
			title: bill.title,
			back: { title: billing.bills(), url: PATHS.bills },
			body: (
				<Card>
					<Facts
						facts={[
							[say.amount(), <Sum tiyin={bill.amountTiyin} />],
							[say.due(), <Day date={bill.dueDate} />],
						]}
					/>
					<Hint text={billing.withdrawHelp()} />
					<Revisions id={id} invoices={all} />
					<Table<(typeof classes)[number]>
						label={billing.bills()}
						rows={classes}
						empty={null}
						columns={[
							{
								title: say.class(),
								kind: "nowrap",
								cell: ({ name }) => name && <a href={urlOf(PATHS.debts, { class: name })}>{name}</a>,
							},
							...COUNTS,
							{
								title: say.action(),
								cell: ({ name, invoices }) =>
									name && <Revisions id={id} invoices={invoices} ofClass={name} />,
							},
						]}
					/>
				</Card>
			),
		}
	},
})

const revise = defineForm({
	path: PATHS.bill,
	input: z.object({ id: idSchema, revision: revisionSchema, class: z.string().optional() }),
	act(visit, { id, revision, class: ofClass }) {
		const bill = findInvoice(visit.school.db, id)
		const { from, cells } = REVISIONS[revision]
		const chosen = invoicesOfBill(visit.school, bill).filter(
			({ hold, className }) => hold === from && (!ofClass || className === ofClass),
		)
		if (chosen.length === 0) throw new BadValue(billing.noneLeft())
		const notice = WORDS[revision].done({
			title: bill.title,
			count: chosen.length,
			total: money(totalOf(chosen)),
		})
		const invoices = chosen.map((one) => ({ ...cellsOfInvoice(one), ...cells }))
		return importRows(visit, { invoices }, { notice, preview: true })
	},
})

export const billRoutes: Section["routes"] = [list, page, revise]
