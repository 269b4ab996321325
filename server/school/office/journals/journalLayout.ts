import { attends, FORMATS, schoolYearName, type Locale, type Term } from "@school-diary/core"
import { word, type Phrase } from "../phrases"
import { journalWords, termNames } from "../texts/journals"
import type { CourseJournal, JournalLesson, JournalRow } from "./classJournal"

export function termTitle({ year, term }: { year: number; term: Term }): Phrase {
	return journalWords.termOfYear({ term: termNames[term](), year: schoolYearName(year) })
}

export function courseTitle({ subjectName, group }: Pick<CourseJournal, "subjectName" | "group">): string {
	return group === null ? subjectName : `${subjectName} (${group})`
}

export function rowTitle({ displayName: name, hasLeft }: JournalRow, language: Locale): string {
	return hasLeft ? word(journalWords.left({ name }), language) : name
}

/** What stands in a student's cell, as `journalWords.legend` explains. */
export function markSign(row: JournalRow, lesson: JournalLesson, language: Locale): string | number | null {
	const mark = row.marks.get(lesson.id)
	if (!mark) return row.stays.some((stay) => attends(stay, lesson)) ? null : "·"
	const { attendance, grade } = mark
	return attendance === "present"
		? grade
		: `${grade ?? ""} ${word(journalWords[attendance](), language)}`.trim()
}

/** Courses and their students by name. A course's quarters keep their order. */
export function inJournalOrder(courses: CourseJournal[], language: Locale): CourseJournal[] {
	const { sorted } = FORMATS[language]
	return sorted(courses, courseTitle).map((course) => ({
		...course,
		rows: sorted(course.rows, (row) => row.displayName),
	}))
}
