import { groupBy, type Locale } from "@school-diary/core"
import type { Cell } from "write-excel-file/node"
import type { School } from "../../../plumbing/context"
import type { ClassRow } from "../../classes/lookups"
import { word } from "../phrases"
import { BadValue } from "../problems"
import { cellsOf, toCsv, worded, workbookOf, type Grid } from "../spreadsheet"
import { journalWords as say } from "../texts/journals"
import { classJournal, type CourseJournal } from "./classJournal"
import { courseTitle, inJournalOrder, markSign, rowTitle, termTitle } from "./journalLayout"
import type { TermSpan } from "./termSpan"

type Line = (string | number | null)[]

const LONGEST_TAB_NAME = 31
const HEAD_LINES = 2
const TOPIC_WIDTHS = [28, 10, 12, 8, 60, 60, 30]

/** The journal of a quarter, or of each quarter of a year. */
export function journalOfTerm(
	school: School,
	{ id, name }: ClassRow,
	{ quarters }: TermSpan,
	language: Locale,
): CourseJournal[] {
	const courses = quarters.flatMap((quarter) => classJournal(school, id, quarter))
	if (courses.length === 0) throw new BadValue(say.noLessons({ name }))
	return inJournalOrder(courses, language)
}

function marksTable(course: CourseJournal, language: Locale): Line[] {
	const { className, quarter, teacherNames, lessons, rows } = course
	const title = [className, courseTitle(course), termTitle(quarter), teacherNames]
	const hasBrought = rows.some((row) => row.brought.length > 0)
	const totals = [...(hasBrought ? [say.brought()] : []), say.average(), say.absences(), say.final()]
	const dates = lessons.map(({ date }) => `${date.slice(8)}.${date.slice(5, 7)}`)
	return [
		[title.map((part) => word(part, language)).join(" · ")],
		[say.student(), ...dates, ...totals].map((heading) => word(heading, language)),
		...rows.map((row) => [
			rowTitle(row, language),
			...lessons.map((lesson) => markSign(row, lesson, language)),
			...(hasBrought ? [row.brought.join(" ")] : []),
			row.average,
			row.absences,
			row.final,
		]),
		[word(say.legend(), language)],
		[],
	]
}

function topicsGrid(courses: CourseJournal[]): Grid {
	const lessons = courses.flatMap((course) => course.lessons)
	return [
		["subject", "group", "date", "period", "topic", "homework", "teacher"],
		...lessons.map(({ subjectName, group, date, period, topic, homework, teacherName }) => [
			subjectName,
			group,
			date,
			period,
			topic,
			homework,
			teacherName,
		]),
	]
}

/** Excel limits a tab's name, and the number keeps two that are cut short apart. */
function tabName(title: string, index: number): string {
	const name = `${index + 1}. ${title.replace(/[[\]/\\:*?]/g, " ").replaceAll("'", "’")}`
	return name
		.slice(0, LONGEST_TAB_NAME)
		.replace(/\p{Surrogate}$/u, "")
		.trim()
}

export function journalCsv(courses: CourseJournal[], language: Locale): string {
	return toCsv([
		...courses.flatMap((course) => marksTable(course, language)),
		...worded(topicsGrid(courses), language),
	])
}

/** A tab for each course, and one of every topic and homework. */
export function journalWorkbook(courses: CourseJournal[], language: Locale): Promise<Buffer> {
	const styled = (line: Line, index: number): Cell[] =>
		index < HEAD_LINES ? line.map((value) => ({ value: String(value), fontWeight: "bold" })) : line
	const tabs = [...groupBy(courses, courseTitle)].map(([title, quarters], index) => ({
		sheet: tabName(title, index),
		data: quarters.flatMap((course) => marksTable(course, language).map(styled)),
		columns: [34, ...Array<number>(Math.min(...quarters.map(({ lessons }) => lessons.length))).fill(6)],
		stickyColumnsCount: 1,
	}))
	const topics = {
		sheet: word(say.topicsTab(), language),
		data: cellsOf(topicsGrid(courses), language),
		columns: TOPIC_WIDTHS,
		stickyRowsCount: 1,
	}
	return workbookOf(
		[...tabs, topics].map((tab) => ({
			...tab,
			columns: tab.columns.map((width) => ({ width })),
			orientation: "landscape" as const,
		})),
	)
}
