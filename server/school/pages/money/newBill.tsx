import { dateSchema, idSchema, TITLE_LIMIT } from "@school-diary/core"
import type { VNode } from "preact"
import { z } from "zod"
import { currentClasses, studentsOf } from "../../office/addressees"
import { rowsToBill, type Payer } from "../../office/money/bills"
import { findStudent } from "../../office/money/standing"
import type { Phrase, Wordable } from "../../office/phrases"
import { BadValue } from "../../office/problems"
import * as cell from "../../office/sheets/cells"
import { fullTitle } from "../../users/users"
import {
	asCell,
	Card,
	Choices,
	defineForm,
	definePage,
	Facts,
	Field,
	Form,
	fullDate,
	Hint,
	importRows,
	many,
	money,
	urlOf,
	useVisit,
	type Section,
	type Visit,
} from "../kit"
import { billing } from "./invoiceTexts"
import { PATHS } from "./paths"
import { say } from "./texts"

const SCHOOL = "school"

const billSchema = z.object({
	student: idSchema.optional(),
	/** Classes' ids, or the whole school. */
	to: many(z.string()),
	title: asCell(cell.name(TITLE_LIMIT)),
	amount: asCell(cell.amount),
	due: dateSchema,
})

function payersOf(
	{ school }: Visit,
	{ student, to, due }: z.infer<typeof billSchema>,
): { payers: Payer[]; whom: Wordable } {
	if (student) {
		const one = findStudent(school.db, student)
		return { payers: [one], whom: one.displayName }
	}
	if (to.length === 0) throw new BadValue(billing.tickSome(), "to")
	const classes = currentClasses(school).filter(({ id }) => to.includes(SCHOOL) || to.includes(id))
	const payers = studentsOf(school, classes, due)
	if (payers.length === 0) throw new BadValue(billing.nobodyThere(), "to")
	return { payers, whom: to.includes(SCHOOL) ? billing.wholeSchool() : classes.map(({ name }) => name) }
}

function Whom({ student }: { student?: string }): VNode {
	const { school } = useVisit()
	if (student) return <Facts facts={[[billing.to(), fullTitle(findStudent(school.db, student))]]} />
	const classes = currentClasses(school).map(({ id, name }) => ({ value: id, label: name }))
	return (
		<Choices
			name="to"
			label={billing.to()}
			options={[{ value: SCHOOL, label: billing.wholeSchool() }, ...classes]}
			hint={billing.toHelp()}
			multiple
		/>
	)
}

const page = definePage({
	path: PATHS.newBill,
	input: billSchema.pick({ student: true }),
	answer: ({ school }, { student }) => ({
		title: billing.newBill(),
		back: { title: billing.bills(), url: student ? urlOf(PATHS.student, { id: student }) : PATHS.bills },
		body:
			!student && currentClasses(school).length === 0 ? (
				<Card>
					<Hint text={billing.nobodyToBill()} />
				</Card>
			) : (
				<Card>
					<Form action={PATHS.newBill} hidden={{ student }} submit={billing.preview()}>
						<Whom student={student} />
						<Field
							name="title"
							label={say.purpose()}
							hint={billing.purposeHelp()}
							maxLength={TITLE_LIMIT}
							required
						/>
						<Field name="amount" label={billing.amountEach()} inputMode="decimal" maxLength={30} required />
						<Field type="date" name="due" label={say.due()} required />
					</Form>
				</Card>
			),
	}),
})

const issue = defineForm({
	path: PATHS.newBill,
	input: billSchema,
	act(visit, input) {
		const { student, title, amount, due } = input
		const { payers, whom } = payersOf(visit, input)
		const invoices = rowsToBill(visit.school.db, payers, { title, amountTiyin: amount, dueDate: due })
		if (invoices.length === 0) throw new BadValue(billing.allBilled({ title }), "title")

		const leftOut = payers.length - invoices.length
		const inFull = (said: Phrase): Phrase =>
			leftOut === 0 ? said : billing.withLeftOut({ said, count: leftOut })
		const figures = { title, whom, count: invoices.length, total: money(amount * invoices.length) }
		return importRows(
			visit,
			{ invoices },
			{
				preview: inFull(billing.toIssue({ ...figures, amount: money(amount), due: fullDate(due) })),
				notice: inFull(billing.issued(figures)),
				to: student ? urlOf(PATHS.student, { id: student }) : PATHS.bills,
			},
		)
	},
})

export const newBillRoutes: Section["routes"] = [page, issue]
