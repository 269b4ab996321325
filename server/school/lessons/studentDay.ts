import {
	asFamiliesSee,
	attends,
	diarySchema,
	lessonSchema,
	type Diary,
	type Lesson,
	type Mark,
} from "@school-diary/core"
import { eq } from "drizzle-orm"
import type { Viewer } from "../../plumbing/context"
import { jsonRows, LISTED, listIn } from "../../plumbing/database/jsonRows"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { EMPTY_OBJECT, jsonList, jsonWriter, withFields, type Json } from "../../plumbing/http/json"
import { remembered } from "../../plumbing/sync/memo"
import { stayOn } from "../classes/enrolments"
import { readBeforeJoining, readClassDay, readOffRoster, type NumberedLesson } from "./diary"
import { offRosterDaysOf } from "./offRoster"
import { entries } from "./tables"

/** A lesson as all its families get it, and each student's own mark. */
interface SharedLesson extends Pick<Lesson, "date" | "group" | "start"> {
	json: Json<Omit<Lesson, "entry">>
	/** The day's lessons share these two lists. */
	studentNos: number[]
	marks: Json<Mark | null>[]
	/** A character for each student, whose code is the place of their mark. A quarter's marks then take a few MB. */
	places: string
}

const writeLesson = jsonWriter(lessonSchema.omit({ entry: true }))
const writeEntry = jsonWriter(lessonSchema.shape.entry)
const writeFirstDay = jsonWriter(diarySchema.omit({ lessons: true }))
const NO_ENTRY = writeEntry(null)

const marksOfLessons = prepared((db) =>
	db
		.select({
			rows: jsonRows(entries.lessonNo, entries.studentNo, entries.attendance, entries.grade, entries.comment),
		})
		.from(listIn("lessonNos"))
		.crossJoin(entries)
		.where(eq(entries.lessonNo, LISTED))
		.prepare(),
)

function share(db: Db, lessons: NumberedLesson[]): SharedLesson[] {
	const logged = lessons.filter((lesson) => lesson.logVersion > 0).map((lesson) => lesson.no)
	const rows = marksOfLessons(db).get({ lessonNos: JSON.stringify(logged) })?.rows ?? []
	const studentNos = [...new Set(rows.map((row) => row[1]))]
	const marks = [NO_ENTRY]
	const placeOfMark = new Map<string, number>()
	const placesIn = new Map(logged.map((no) => [no, studentNos.map(() => 0)]))
	for (const [lessonNo, studentNo, attendance, grade, comment] of rows) {
		const key = comment === null ? attendance + (grade ?? "") : `${attendance}${grade} ${comment}`
		if (!placeOfMark.has(key))
			placeOfMark.set(key, marks.push(writeEntry({ attendance, grade, comment })) - 1)
		const places = placesIn.get(lessonNo) ?? []
		places[studentNos.indexOf(studentNo)] = placeOfMark.get(key) ?? 0
	}
	return lessons.map((lesson) => ({
		date: lesson.date,
		group: lesson.group,
		start: lesson.start,
		json: writeLesson(asFamiliesSee(lesson)),
		studentNos,
		marks,
		places: String.fromCharCode(...(placesIn.get(lesson.no) ?? [])),
	}))
}

const sharedDay = remembered<[string, string], SharedLesson[]>({
	// About a quarter of fifty classes.
	max: 3000,
	key: (classGroupId, date) => classGroupId + date,
	until: (classGroupId, date) => [[`class:${classGroupId}`, "day", date]],
	read: (db, classGroupId, date) => share(db, readClassDay(db, classGroupId, date)),
})

/** A student's own lessons on a date, in order of time. */
export function readStudentDay(db: Db, student: Pick<Viewer, "id" | "no">, date: string): Json<Diary> {
	const stay = stayOn(db, student.id, date)
	const own = stay ? sharedDay(db, stay.classGroupId, date).filter((lesson) => attends(stay, lesson)) : []
	if (offRosterDaysOf(db, student).some((day) => day.date === date)) {
		own.push(...share(db, readOffRoster(db, student.no, date)))
		own.sort((one, other) => one.start.localeCompare(other.start))
	}
	const lessons = own.map(({ json, studentNos, marks, places }) =>
		withFields(json, { entry: marks[places.charCodeAt(studentNos.indexOf(student.no))] ?? NO_ENTRY }),
	)
	const beforeJoining = stay?.from === date ? readBeforeJoining(db, stay) : []
	return withFields(beforeJoining.length > 0 ? writeFirstDay({ beforeJoining }) : EMPTY_OBJECT, {
		lessons: jsonList(lessons),
	})
}
