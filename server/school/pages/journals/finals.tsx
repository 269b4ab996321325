import { schoolYearName, TERMS, type Locale, type Term } from "@school-diary/core"
import type { VNode } from "preact"
import { z } from "zod"
import { defineJob } from "../../office/apart/jobs"
import { finalsGrid, type FinalsChoice } from "../../office/exports"
import { classesWithoutFinals } from "../../office/journals/termResults"
import { termSpan, type TermSpan } from "../../office/journals/termSpan"
import { cellsOf, toWorkbook } from "../../office/spreadsheet"
import { journalWords, termNames } from "../../office/texts/journals"
import { say as ofReport } from "../../office/texts/report"
import { fullTitle, userNamed, usersWithRole } from "../../users/users"
import {
	Card,
	Columns,
	defineForm,
	definePage,
	FileField,
	Filter,
	Form,
	Hint,
	importFiles,
	LinkButton,
	Notice,
	Select,
	SHEET_FILES,
	SHEET_TYPES,
	ticked,
	urlOf,
	useVisit,
	type Attention,
	type Visit,
} from "../kit"
import { begunYears, chosenSpan, classesInOrder, closingQuarter, NoClasses, TermSelect } from "./choosing"
import { FINALS, FINALS_FILE } from "./paths"
import { say } from "./texts"

const MOST_NAMED = 8

const choiceSchema = z.object({
	year: z.coerce.number().int().optional(),
	term: z.enum(TERMS).optional(),
	class: z.string().max(200).optional(),
	teacher: z.string().max(200).optional(),
})

const finalsJob = defineJob({
	name: "finals sheet",
	work(school, { language, ...choice }: FinalsChoice & { language: Locale }) {
		const grid = finalsGrid(school, choice)
		return grid.length > 1 ? toWorkbook([["finals", cellsOf(grid, language)]], language) : null
	},
})

export function finalsDue(visit: Visit): Attention[] {
	const { school, format } = visit
	const quarter = closingQuarter(visit)
	if (!quarter) return []
	const terms: Term[] = quarter.term === "q4" ? ["q4", "year"] : [quarter.term]
	return terms.flatMap((term) => {
		const lacking = classesWithoutFinals(school.db, termSpan(school, { year: quarter.year, term }))
		if (lacking.length === 0) return []
		const names = lacking.map(({ name }) => name)
		const first = format.sorted(names, String).slice(0, MOST_NAMED)
		const classes = names.length > MOST_NAMED ? ofReport.firstOf({ first, count: names.length }) : first
		const text = say.withoutFinals({ term: termNames[term](), classes })
		return { text, url: urlOf(FINALS, { term }), tone: "caution" }
	})
}

function SheetChoice({ span, choice }: { span: TermSpan; choice: FinalsChoice }): VNode {
	const visit = useVisit()
	const staff = usersWithRole(visit.school.db, "teacher").filter(
		({ activeUntil }) => (activeUntil ?? span.start) >= span.start,
	)
	const teachers = visit.format
		.sorted(staff, (teacher) => teacher.displayName)
		.map((teacher) => ({ value: teacher.username, label: fullTitle(teacher) }))
	const classes = classesInOrder(visit, span.year).map(({ name }) => ({ value: name, label: name }))
	return (
		<Filter action={FINALS_FILE} hidden={{ year: span.year }} submit={say.download()}>
			<TermSelect span={span} offersYear />
			<Select
				name="class"
				label={say.class()}
				blank={say.allClasses()}
				value={choice.class}
				options={classes}
			/>
			<Select
				name="teacher"
				label={journalWords.teacher()}
				blank={say.allTeachers()}
				value={choice.teacher}
				options={teachers}
			/>
		</Filter>
	)
}

const finalsPage = definePage({
	path: FINALS,
	input: choiceSchema.extend({ empty: ticked }),
	answer(visit, { empty, ...choice }) {
		const { t } = visit
		const years = begunYears(visit)
		const year = years.find((one) => one === choice.year) ?? years[0]
		if (year === undefined) return { title: say.finals(), body: <NoClasses /> }
		const span = chosenSpan(visit, year, choice.term ?? closingQuarter(visit, year)?.term)
		const otherYears = years.filter((other) => other !== year)
		return {
			title: [say.finals(), schoolYearName(year)],
			actions: otherYears.map((other) => (
				<LinkButton to={urlOf(FINALS, { year: other })} label={schoolYearName(other)} />
			)),
			body: (
				<>
					{finalsDue(visit).map(({ text, tone }) => (
						<Notice tone={tone}>{t(text)}</Notice>
					))}
					<Columns>
						<Card title={say.stepDownload()}>
							<Hint text={say.howToFill()} />
							{empty && <Notice tone="alert">{t(say.emptySheet())}</Notice>}
							<SheetChoice span={span} choice={choice} />
						</Card>
						<Card title={say.stepUpload()}>
							<Hint text={say.howToLoad()} />
							<Form action={FINALS} submit={say.check()} hasFiles>
								<FileField name="files" label={say.filledSheets()} accept={SHEET_TYPES} multiple required />
							</Form>
						</Card>
					</Columns>
				</>
			),
		}
	},
})

const finalsFile = definePage({
	path: FINALS_FILE,
	input: choiceSchema.required({ year: true }),
	async answer(visit, asked) {
		const { t, school, tools, language } = visit
		const { year, term } = chosenSpan(visit, asked.year, asked.term)
		const bytes = await tools.runApart(finalsJob, { ...asked, term, language })
		if (!bytes) return { redirect: urlOf(FINALS, { ...asked, empty: 1 }) }
		const whose = [asked.class, asked.teacher && userNamed(school.db, asked.teacher)?.displayName]
		const name = t([say.finals(), ...whose.flatMap((part) => part ?? []), termNames[term]()])
		return { fileName: `${name} ${year}.xlsx`, bytes }
	},
})

const upload = defineForm({
	path: FINALS,
	files: SHEET_FILES,
	act: (visit, _input, files) => importFiles(visit, files, FINALS),
})

export const finalsRoutes = [finalsPage, finalsFile, upload]
