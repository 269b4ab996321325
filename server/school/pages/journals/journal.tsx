import { formatAverage, groupBy, QUARTERS, TERMS, type Locale } from "@school-diary/core"
import type { VNode } from "preact"
import { z } from "zod"
import { findClass, type ClassRow } from "../../classes/lookups"
import { defineJob } from "../../office/apart/jobs"
import { classJournal, type CourseJournal, type JournalLesson } from "../../office/journals/classJournal"
import { journalOfTerm, journalWorkbook } from "../../office/journals/journalFile"
import {
	courseTitle,
	inJournalOrder,
	markSign,
	rowTitle,
	termTitle,
} from "../../office/journals/journalLayout"
import type { TermSpan } from "../../office/journals/termSpan"
import { journalWords as words, termNames } from "../../office/texts/journals"
import {
	Card,
	definePage,
	Filter,
	Hint,
	LinkButton,
	PrintHint,
	Scroller,
	Select,
	Table,
	urlOf,
	useVisit,
} from "../kit"
import { chosenSpan, classChooser, TermSelect } from "./choosing"
import { CLASSES, JOURNAL, JOURNAL_FILE } from "./paths"
import { say } from "./texts"

/** As many as fit across a sheet of A4 on its side. */
const MOST_DATES = 32
const ALL = "all"

const journalJob = defineJob({
	name: "class journal",
	work: (
		school,
		{ classGroup, span, language }: { classGroup: ClassRow; span: TermSpan; language: Locale },
	) => journalWorkbook(journalOfTerm(school, classGroup, span, language), language),
})

function Marks({ course, lessons }: { course: CourseJournal; lessons: JournalLesson[] }): VNode {
	const { t, format, language } = useVisit()
	const hasTotals = lessons.at(-1) === course.lessons.at(-1)
	const hasBrought = lessons[0] === course.lessons[0] && course.rows.some((row) => row.brought.length > 0)
	const months = [...groupBy(lessons, ({ date }) => date.slice(0, 7)).values()]
	return (
		<Scroller label={courseTitle(course)}>
			<table class="marks">
				<thead>
					<tr>
						<th rowSpan={2} class="name">
							{t(words.student())}
						</th>
						{hasBrought && <th rowSpan={2}>{t(words.brought())}</th>}
						{months.map((held) => (
							<th colSpan={held.length}>{format.shortMonth(held[0].date)}</th>
						))}
						{hasTotals &&
							[words.average(), words.absences(), words.final()].map((title) => (
								<th rowSpan={2}>{t(title)}</th>
							))}
					</tr>
					<tr>
						{lessons.map(({ date }) => (
							<th class="day">{Number(date.slice(8))}</th>
						))}
					</tr>
				</thead>
				<tbody>
					{course.rows.map((row, index) => (
						<tr>
							<th scope="row" class="name">{`${index + 1}.\u00a0${rowTitle(row, language)}`}</th>
							{hasBrought && <td>{row.brought.join(" ")}</td>}
							{lessons.map((lesson) => (
								<td>{markSign(row, lesson, language)}</td>
							))}
							{hasTotals &&
								[formatAverage(row.average), row.absences, row.final].map((total) => (
									<td class="total">{total}</td>
								))}
						</tr>
					))}
				</tbody>
			</table>
		</Scroller>
	)
}

function Topics({ lessons, teacherNames }: CourseJournal): VNode {
	const { format } = useVisit()
	const teacher = { title: words.teacher(), cell: (lesson: JournalLesson): string => lesson.teacherName }
	return (
		<Table
			label={words.topicsTab()}
			rows={lessons}
			empty={say.noLessons()}
			columns={[
				{ title: words.date(), kind: "nowrap", cell: (lesson) => format.dayAndMonth(lesson.date) },
				{ title: words.topic(), cell: (lesson) => lesson.topic ?? "—" },
				{ title: words.homework(), cell: (lesson) => lesson.homework },
				...(teacherNames.length > 1 ? [teacher] : []),
			]}
		/>
	)
}

/** On paper each table starts a page, under the course's heading. */
function Course(course: CourseJournal): VNode {
	const { t } = useVisit()
	const { className, quarter, teacherNames, lessons } = course
	const width = Math.ceil(lessons.length / Math.ceil(lessons.length / MOST_DATES))
	const spreads = [...groupBy(lessons, (lesson) => Math.floor(lessons.indexOf(lesson) / width)).values()]
	const tables = spreads.map((shown) => (
		<>
			<Marks course={course} lessons={shown} />
			<p class="soft notes">{t(words.legend())}</p>
		</>
	))
	return (
		<section class="card sheet landscape course">
			{[...tables, <Topics {...course} />].map((table) => (
				<div class="sheet stack">
					<hgroup>
						<h2>{courseTitle(course)}</h2>
						<Hint text={[className, termTitle(quarter), teacherNames].map(t).join(" · ")} />
					</hgroup>
					{table}
				</div>
			))}
		</section>
	)
}

const journalPage = definePage({
	path: JOURNAL,
	input: z.object({ id: z.string(), term: z.enum(QUARTERS).optional(), subject: z.string().optional() }),
	answer(visit, { id, term, subject: asked }) {
		const { school, language } = visit
		const { name, year } = findClass(school.db, id)
		const span = chosenSpan(visit, year, term)
		const courses = inJournalOrder(
			span.quarters.flatMap((quarter) => classJournal(school, id, quarter)),
			language,
		)
		const subjects = new Map(courses.map((course) => [course.subjectId, course.subjectName]))
		const options = [...subjects].map(([value, label]) => ({ value, label }))
		const subject = asked ?? options[0]?.value
		const shown = courses.filter(({ subjectId }) => subject === ALL || subject === subjectId)
		return {
			title: say.journalOf({ name }),
			back: { title: say.classJournals(), url: CLASSES },
			printsBare: true,
			actions: courses.length > 0 && (
				<>
					<LinkButton to={urlOf(JOURNAL_FILE, { id, term: span.term })} label={say.downloadQuarter()} />
					<LinkButton to={urlOf(JOURNAL_FILE, { id, term: "year" })} label={say.downloadYear()} />
				</>
			),
			body: (
				<>
					<Filter>
						<TermSelect span={span} />
						<Select
							name="subject"
							label={say.subject()}
							value={subject}
							options={[{ value: ALL, label: say.allSubjects() }, ...options]}
						/>
					</Filter>
					{shown.length > 0 ? (
						<PrintHint />
					) : (
						<Card>
							<Hint text={say.noLessons()} />
						</Card>
					)}
					{shown.map((course) => (
						<Course {...course} />
					))}
				</>
			),
		}
	},
})

const journalFile = definePage({
	path: JOURNAL_FILE,
	input: z.object({ id: z.string(), term: z.enum(TERMS).optional() }),
	async answer(visit, { id, term }) {
		const { t, school, tools, language } = visit
		const classGroup = findClass(school.db, id)
		const span = chosenSpan(visit, classGroup.year, term)
		return {
			fileName: `${t([say.journalOf({ name: classGroup.name }), termNames[span.term]()])} ${span.year}.xlsx`,
			bytes: await tools.runApart(journalJob, { classGroup, span, language }),
		}
	},
})

export const journalRoutes = [classChooser(CLASSES, say.classJournals(), JOURNAL), journalPage, journalFile]
