import { z } from "zod"
import { debtsByStudent, studentsByClass } from "../../office/money/debts"
import { debtsFile } from "../../office/money/files"
import { totalOf } from "../../office/money/standing"
import { searchByName } from "../../office/names/search"
import {
	Badge,
	Card,
	Checkbox,
	definePage,
	Facts,
	Field,
	Filter,
	Hint,
	LinkButton,
	money,
	pageNumber,
	pageOf,
	Pager,
	Select,
	Table,
	ticked,
	urlOf,
	type Section,
} from "../kit"
import { billing } from "./invoiceTexts"
import { Day, StudentLink, Sum } from "./parts"
import { PATHS } from "./paths"
import { say } from "./texts"

const className = z.string().max(40).optional()

const list = definePage({
	path: PATHS.debts,
	input: z.object({
		name: z.string().max(120).optional(),
		class: className,
		overdue: ticked,
		page: pageNumber,
	}),
	answer({ school }, { name, class: ofClass, overdue, page }) {
		const students = studentsByClass(school)
		const classes = [...new Set(students.flatMap((one) => one.className ?? []))]
		const debts = debtsByStudent(school)
		const rows = (name ? searchByName(students, name) : students.filter(({ id }) => debts.has(id)))
			.map((student) => ({ ...student, debt: debts.get(student.id) }))
			.filter((row) => (!ofClass || row.className === ofClass) && (!overdue || row.debt?.overdueTiyin))
		const owed = rows.flatMap((row) => row.debt ?? [])
		return {
			title: say.debts(),
			actions: (
				<>
					<LinkButton to={PATHS.newBill} label={billing.newBill()} look="main" />
					<LinkButton to={urlOf(PATHS.debtsFile, { class: ofClass })} label={say.download()} />
				</>
			),
			body: (
				<Card>
					<Filter>
						<Field type="search" name="name" label={say.name()} value={name} maxLength={120} />
						<Select
							name="class"
							label={say.class()}
							options={classes.map((one) => ({ value: one, label: one }))}
							value={ofClass}
							blank={say.allClasses()}
						/>
						<Checkbox name="overdue" label={say.onlyOverdue()} checked={overdue} />
					</Filter>
					<Facts
						facts={[
							[say.debtors(), owed.length],
							[say.owed(), <Sum tiyin={totalOf(owed)} />],
							[say.overdue(), <Sum tiyin={owed.reduce((sum, debt) => sum + debt.overdueTiyin, 0)} />],
						]}
					/>
					<Table
						label={say.debts()}
						rows={pageOf(rows, page)}
						empty={name ? say.nobody() : say.noDebts()}
						columns={[
							{ title: say.student(), cell: (row) => <StudentLink id={row.id} name={row.displayName} /> },
							{ title: say.class(), kind: "nowrap", cell: (row) => row.className },
							{
								title: say.owed(),
								kind: "number",
								cell: ({ debt }) => <Sum tiyin={debt?.amountTiyin ?? 0} />,
							},
							{
								title: say.overdue(),
								kind: "number",
								cell: ({ debt }) =>
									debt?.overdueTiyin ? <Badge tone="alert" text={money(debt.overdueTiyin)} /> : null,
							},
							{
								title: say.firstDue(),
								kind: "number",
								cell: ({ debt }) => debt && <Day date={debt.firstDue} />,
							},
						]}
					/>
					<Pager page={page} total={rows.length} />
					<Hint text={say.debtsHelp()} />
				</Card>
			),
		}
	},
})

const download = definePage({
	path: PATHS.debtsFile,
	input: z.object({ class: className }),
	answer: async ({ tools, language, t, today }, { class: ofClass }) => ({
		fileName: `${[t(say.debts()), ofClass, today].filter(Boolean).join(" ")}.xlsx`,
		bytes: await tools.runApart(debtsFile, { language, ofClass }),
	}),
})

export const debtRoutes: Section["routes"] = [list, download]
