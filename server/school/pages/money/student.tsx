import { dateSchema, idSchema, type Tone } from "@school-diary/core"
import type { VNode } from "preact"
import { z } from "zod"
import { found } from "../../../plumbing/http/refusal"
import { stayOn } from "../../classes/enrolments"
import { cellsOfInvoice, REVISIONS, type Revision } from "../../office/money/bills"
import { findStudent, invoicesOf, totalOf, type StandingInvoice } from "../../office/money/standing"
import { BadValue } from "../../office/problems"
import { findInvoice, type InvoiceHold } from "../../tuition/ledger"
import { fullTitle } from "../../users/users"
import {
	Badge,
	because,
	Card,
	Choices,
	defineForm,
	definePage,
	Facts,
	Field,
	Form,
	fullDate,
	importRows,
	LinkButton,
	many,
	money,
	Table,
	urlOf,
	useVisit,
	type Section,
	type Visit,
} from "../kit"
import { billing, desk } from "./invoiceTexts"
import { AMOUNT, DUE, PURPOSE, Sum } from "./parts"
import { PATHS } from "./paths"
import { say, states } from "./texts"

const TONES: Record<keyof typeof states, Tone> = {
	open: "info",
	overdue: "alert",
	reserved: "caution",
	paid: "good",
	settled: "good",
	withdrawn: "quiet",
}
const DONE = { withdraw: desk.withdrew, reissue: desk.reissued, unsettle: desk.unsettled }
const revisionSchema = z.enum(["withdraw", "reissue", "unsettle"] satisfies Revision[])

/** Refuses a form from a page that showed the invoice otherwise, as when another clerk was quicker. */
function requireHold(
	{ school }: Visit,
	studentId: string,
	invoiceId: string,
	expected: InvoiceHold | null,
): StandingInvoice {
	const invoice = found(
		invoicesOf(school, studentId).find(({ id }) => id === invoiceId),
		"invoice",
	)
	if (invoice.hold === expected) return invoice
	throw new BadValue(desk.hasChanged({ number: invoice.number, state: states[invoice.hold ?? "open"]() }))
}

function State({ hold, dueDate, settledOn }: StandingInvoice): VNode {
	const { today, format } = useVisit()
	const state = hold ?? (dueDate < today ? "overdue" : "open")
	return (
		<>
			<Badge tone={TONES[state]} text={states[state]()} />{" "}
			{settledOn && <small class="soft beneath">{format.fullDate(settledOn)}</small>}
		</>
	)
}

function Revise({ id, hold }: StandingInvoice): VNode | null {
	const revision = revisionSchema.options.find((one) => REVISIONS[one].from === hold)
	if (!revision) return null
	return (
		<Form
			action={urlOf(PATHS.invoice, { id })}
			hidden={{ revision }}
			submit={desk[revision]()}
			look="plain"
		/>
	)
}

function Till({ id, payable }: { id: string; payable: StandingInvoice[] }): VNode {
	const { today } = useVisit()
	const options = payable.toReversed().map(({ id: value, title, amountTiyin, dueDate }) => ({
		value,
		label: desk.choice({ title, amount: money(amountTiyin), due: fullDate(dueDate) }),
	}))
	return (
		<Card title={desk.takePayment()}>
			<Facts facts={[[say.owed(), <Sum tiyin={totalOf(payable)} />]]} />
			<Form action={urlOf(PATHS.settle, { id })} submit={desk.settle()}>
				<div class="one-a-line">
					<Choices
						name="invoices"
						label={desk.which()}
						options={options}
						value={options.length === 1 ? options[0]?.value : []}
						multiple
					/>
				</div>
				<Field type="date" name="settled" label={desk.paidOn()} value={today} max={today} required />
			</Form>
		</Card>
	)
}

const page = definePage({
	path: PATHS.student,
	input: z.object({ id: idSchema }),
	answer({ school, today }, { id }) {
		const student = findStudent(school.db, id)
		const invoices = invoicesOf(school, id)
		const payable = invoices.filter(({ hold }) => hold === null)
		return {
			title: fullTitle(student, stayOn(school.db, id, today)?.className),
			back: { title: say.debts(), url: PATHS.debts },
			actions: <LinkButton to={urlOf(PATHS.newBill, { student: id })} label={billing.newBill()} />,
			body: (
				<>
					{payable.length > 0 && <Till id={id} payable={payable} />}
					<Card title={desk.allInvoices()}>
						<Table<StandingInvoice>
							label={desk.allInvoices()}
							rows={invoices}
							empty={desk.noInvoices()}
							columns={[
								PURPOSE,
								AMOUNT,
								DUE,
								{ title: say.state(), kind: "nowrap", cell: (row) => <State {...row} /> },
								{ title: say.action(), cell: (row) => <Revise {...row} /> },
							]}
						/>
					</Card>
				</>
			),
		}
	},
})

const settle = defineForm({
	path: PATHS.settle,
	input: z.object({
		id: idSchema,
		invoices: many(idSchema).refine((ids) => ids.length > 0, because(desk.tickOne())),
		settled: dateSchema,
	}),
	act(visit, { id, invoices, settled }) {
		const name = findStudent(visit.school.db, id).displayName
		const paid = [...new Set(invoices)].map((invoiceId) => requireHold(visit, id, invoiceId, null))
		const notice = desk.settled({
			name,
			amount: money(totalOf(paid)),
			date: fullDate(settled),
			numbers: paid.map(({ number }) => number),
		})
		return importRows(
			visit,
			{ invoices: paid.map((one) => ({ ...cellsOfInvoice(one), settled })) },
			{ notice },
		)
	},
})

const revise = defineForm({
	path: PATHS.invoice,
	input: z.object({ id: idSchema, revision: revisionSchema }),
	act(visit, { id, revision }) {
		const { db } = visit.school
		const student = findStudent(db, findInvoice(db, id).studentId)
		const { from, cells } = REVISIONS[revision]
		const invoice = requireHold(visit, student.id, id, from)
		const notice = DONE[revision]({
			name: student.displayName,
			number: invoice.number,
			amount: money(invoice.amountTiyin),
		})
		return importRows(visit, { invoices: [{ ...cellsOfInvoice(invoice), ...cells }] }, { notice })
	},
})

export const studentRoutes: Section["routes"] = [page, settle, revise]
