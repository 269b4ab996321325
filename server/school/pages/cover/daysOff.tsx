import type { VNode } from "preact"
import { z } from "zod"
import { listDaysOff, rowsOfDaysOff, type DayOff } from "../../office/cover/daysOff"
import type { Phrase } from "../../office/phrases"
import { BadValue } from "../../office/problems"
import { openClassNames } from "../../office/register/classes"
import * as cell from "../../office/sheets/cells"
import {
	asCell,
	Card,
	defineForm,
	definePage,
	Form,
	fullDate,
	Hint,
	importRows,
	Row,
	Select,
	Table,
	useVisit,
} from "../kit"
import { dateInput, datesOf, faultOfRange, MOST_DAYS, RangeFields } from "./dates"
import { DAYS_OFF, UNDO_DAY_OFF } from "./paths"
import { say } from "./texts"

function Declared({ title, days }: { title: Phrase; days: DayOff[] }): VNode {
	const { format } = useVisit()
	return (
		<Card title={title}>
			<Table
				label={title}
				rows={days}
				empty={say.noDaysOff()}
				columns={[
					{
						title: say.date(),
						cell: ({ date, className }) => (
							<>
								<p>{`${format.shortWeekday(date)}, ${format.fullDate(date)}`}</p>
								<Hint text={className ?? say.wholeSchool()} />
							</>
						),
					},
					{
						title: say.action(),
						cell: ({ date, className }) => (
							<Form
								action={UNDO_DAY_OFF}
								hidden={{ date, class: className }}
								submit={say.takeBack()}
								look="plain"
							/>
						),
					},
				]}
			/>
		</Card>
	)
}

const page = definePage({
	path: DAYS_OFF,
	answer({ school: { db }, today, format }) {
		const days = listDaysOff(db, today)
		const past = days.filter(({ date }) => date < today).reverse()
		const classes = format.sorted(openClassNames(db, today), String).map((value) => ({ value, label: value }))
		const body = (
			<>
				<Card>
					<Form action={DAYS_OFF} submit={say.declare()}>
						<Row>
							<RangeFields />
							<Select name="class" label={say.forWhom()} options={classes} blank={say.wholeSchool()} />
						</Row>
						<Hint text={say.whatDayOffDoes()} />
					</Form>
				</Card>
				<Declared title={say.comingDaysOff()} days={days.slice(past.length)} />
				{past.length > 0 && <Declared title={say.pastDaysOff()} days={past} />}
			</>
		)
		return { title: say.daysOff(), body }
	},
})

const forWhom = z.object({ class: asCell(cell.className).optional() })

const declareForm = defineForm({
	path: DAYS_OFF,
	input: forWhom.extend({ from: dateInput, until: dateInput.optional() }),
	act(visit, { from, until = from, class: className = null }) {
		const fault = faultOfRange({ from, until }, MOST_DAYS.off)
		if (fault) throw new BadValue(fault, "until")
		const rows = rowsOfDaysOff(visit.school.db, { from, until }, className)
		if (rows.length === 0) throw new BadValue(say.noSchoolDays(), "from")
		const notice = say.declared({ whom: className ?? say.wholeSchool(), dates: datesOf({ from, until }) })
		return importRows(visit, { "days-off": rows }, { notice, preview: true, fields: { date: "from" } })
	},
})

const takeBackForm = defineForm({
	path: UNDO_DAY_OFF,
	input: forWhom.extend({ date: dateInput }),
	act(visit, { date, class: className = null }) {
		const notice = say.dayOffUndone({ whom: className ?? say.wholeSchool(), date: fullDate(date) })
		return importRows(visit, { "days-off": [{ date, class: className, cancelled: "yes" }] }, { notice })
	},
})

export const dayOffRoutes = [page, declareForm, takeBackForm]
