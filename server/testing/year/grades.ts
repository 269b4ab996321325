import {
	averageOf,
	courseMembers,
	groupBy,
	quarterId,
	quarterOn,
	rankStudents,
	rosterOf,
	totalOf,
} from "@school-diary/core"
import { expect } from "vitest"
import { listQuarters } from "../../school/classes/calendar"
import { staysOf } from "../../school/classes/enrolments"
import { finalsGrid, historyGrid } from "../../school/office/exports"
import { classJournal } from "../../school/office/journals/classJournal"
import type { Year } from "./year"

const GRADES = `
	select l.id as lessonId, u.id as studentId, e.grade
	from entries e join lessons l on l.no = e.lesson_no join users u on u.no = e.student_no
	where e.grade is not null`

/** Every stored grade, with its lesson's subject and quarter: what each view and export is held to. */
export function storedGrades(year: Year) {
	const quarters = listQuarters(year.db)
	const rows = year.db.$client.prepare(GRADES).all()
	return rows.map((row) => {
		const lesson = year.lessons.find(({ id }) => id === row.lessonId)
		const quarter = quarters.find(({ start, end }) => start <= lesson.date && lesson.date <= end)
		if (!quarter) throw new Error(`A grade of ${lesson.date} is in no quarter`)
		return { ...lesson, ...row, quarter: quarterId(quarter), term: quarter.term }
	})
}

function expectSameLines(shown: string[], wanted: string[], where: string) {
	if (shown.sort().join() !== wanted.sort().join()) expect(shown, where).toEqual(wanted)
}

function expectSameGrades(shown, wanted, where: string) {
	const line = ({ lessonId, studentId, subjectId, grade }) =>
		`${grade} of ${studentId} in lesson ${lessonId}, subject ${subjectId}`
	expectSameLines(shown.filter(({ grade }) => grade).map(line), wanted.map(line), where)
}

const totalIn = (grades) => totalOf(grades.map(({ grade }) => grade))
const having = (grades, values) =>
	grades.filter((grade) => Object.keys(values).every((key) => grade[key] === values[key]))
const marksIn = ({ id, subjectId }, entries) =>
	entries.map((entry) => ({ ...entry, lessonId: id, subjectId }))

function viewsOfKind({ views }, kind: string) {
	return Object.keys(views)
		.filter((key) => key.startsWith(`${kind}:`))
		.map((key) => [key.slice(kind.length + 1), views[key]])
}

const lessonsOf = (person) => viewsOfKind(person, "day").flatMap(([, day]) => day.lessons)
const keptBy = ({ views }, grades) => grades.filter(({ date }) => views[`day:${date}`])

function checkDiary(student, lessons, own) {
	const shown = lessons.flatMap((lesson) => marksIn(lesson, [{ ...lesson.entry, studentId: student.id }]))
	expectSameGrades(shown, own, `the diary of ${student.username}`)
}

function checkQuarter(student, quarter: string, { subjects }, own) {
	const where = `the grades of ${student.username} in ${quarter}`
	const shown = subjects.flatMap(({ subjectId, grades }) =>
		grades.map((given) => ({ ...given, subjectId, studentId: student.id })),
	)
	expectSameGrades(shown, having(own, { quarter }), where)
	expectSameLines(
		subjects.map(({ name, average }) => `${name} ${average}`),
		subjects.map(({ name, grades }) => `${name} ${averageOf(totalIn(grades))}`),
		where,
	)
}

function checkStudent(student, grades) {
	const own = having(grades, { studentId: student.id })
	checkDiary(student, lessonsOf(student), keptBy(student, own))
	for (const [quarter, view] of viewsOfKind(student, "grades")) checkQuarter(student, quarter, view, own)
}

/** A course's own lessons, and whatever its students got in its subject until they left it. */
function gradesOfCourses({ views }, classGroupId: string, quarter: string, grades) {
	const { subjects } = views["classes:"].classes.find(({ id }) => id === classGroupId)
	const span = views["calendar:"].quarters.find((one) => quarterId(one) === quarter)
	const isIn = (given, group) =>
		(given.classGroupId === classGroupId && given.group === group) ||
		courseMembers(views[`enrolments:${classGroupId}`].enrolments, group, span).some(
			({ studentId, until }) => studentId === given.studentId && given.date <= (until ?? given.date),
		)
	return grades.filter((given) =>
		subjects.some(({ id, group }) => id === given.subjectId && isIn(given, group)),
	)
}

function checkTeacher(teacher, grades) {
	const { views, username, id: teacherId } = teacher
	const lessons = lessonsOf(teacher)
	const logged = (lesson) => marksIn(lesson, views[`log:${lesson.id}`]?.entries ?? [])
	expectSameGrades(
		lessons.flatMap(logged),
		keptBy(teacher, having(grades, { teacherId })),
		`the logs of ${username}`,
	)

	for (const [id, gradebook] of viewsOfKind(teacher, "gradebook")) {
		const [classGroupId, quarter] = id.split("/")
		const { start, end } = views["calendar:"].quarters.find((one) => quarterId(one) === quarter)
		const own = having(lessons, { classGroupId }).filter(({ date }) => start <= date && date <= end)
		const shown = [
			...own.flatMap(logged),
			...gradebook.lessons.flatMap((lesson) => marksIn(lesson, lesson.entries)),
		]
		const ofQuarter = having(grades, { quarter })
		const wanted = new Set([
			...having(ofQuarter, { classGroupId, teacherId }),
			...gradesOfCourses(teacher, classGroupId, quarter, ofQuarter),
		])
		expectSameGrades(shown, [...wanted], `gradebook ${id} of ${username}`)
	}
}

/** The server remembers rankings, so a fresh sync could be as stale as the phone. */
function checkRankings(teacher, grades) {
	for (const { term, students } of viewsOfKind(teacher, "classFinals").flatMap(([, view]) => view.terms)) {
		const totals = students.map(({ studentId }) => {
			const own = having(grades, term === "year" ? { studentId } : { studentId, term })
			return [...groupBy(own, (given) => given.subjectId).values()].map(totalIn)
		})
		const line = (standing, at) =>
			`${students[at].displayName} ${standing?.rank ?? ""} ${standing?.average ?? ""}`
		expectSameLines(students.map(line), rankStudents(totals).map(line), `the ranking of ${term}`)
	}
}

/** Each grade has one value and subject on every phone. */
export function checkViews(year: Year, grades) {
	for (const student of year.present("student")) checkStudent(student, grades)
	for (const teacher of year.present("teacher")) {
		checkTeacher(teacher, grades)
		checkRankings(teacher, grades)
	}
}

function checkHistory(year: Year, classGroupId: string, grades) {
	const line = ({ date, period, subjectName }, username) => [date, period, subjectName, username].join(" ")
	const history = groupBy(historyGrid(year.db, classGroupId).slice(1), (row) => row.slice(0, 4).join(" "))
	const wanted = groupBy(having(grades, { classGroupId }), (given) =>
		line(given, year.person(given.studentId).username),
	)
	for (const key of new Set([...history.keys(), ...wanted.keys()])) {
		const exported = history.get(key)?.map((row) => row[6]) ?? []
		const held = wanted.get(key)?.map(({ grade }) => grade) ?? []
		// The export cannot tell a lesson that late marks revived from one of its subject in the same period.
		const alike = having(year.lessons, { classGroupId, isTaught: 1 }).filter((one) =>
			key.startsWith(line(one, "")),
		)
		const standing = alike.length > 1 ? held.filter((grade) => exported.includes(grade)) : exported.slice(-1)
		expectSameLines(standing.filter(Boolean), held, `the exported history of ${key}`)
	}
}

function checkFinalsSheet(year: Year, quarter, grades) {
	const date = quarter.end < year.today ? quarter.end : year.today
	const listed = having(grades, { quarter: quarterId(quarter) }).filter(
		({ studentId }) => rosterOf(staysOf(year.db, studentId), { date, group: null }).length > 0,
	)
	const exported = finalsGrid(year.world.school, quarter).slice(1)
	expectSameLines(
		exported.flatMap(([, , , username, , subject, average]) =>
			average ? `${username} ${subject} ${average}` : [],
		),
		averageLines(listed, (given) => `${year.person(given.studentId).username} ${given.subjectName}`),
		`the exported averages of ${quarter.term}`,
	)
}

/** Each journal has its class's grades, and the average of all that a student has in the subject. */
function checkJournals(year: Year, quarter, grades) {
	const ofQuarter = having(grades, { quarter: quarterId(quarter) })
	for (const [classGroupId, ofClass] of groupBy(ofQuarter, (given) => given.classGroupId)) {
		const courses = classJournal(year.world.school, classGroupId, quarter)
		const shown = courses.flatMap(({ subjectId, lessons, rows }) =>
			rows.flatMap(({ studentId, marks, average, hasLeft }) => {
				if (!hasLeft) expect(average).toBe(averageOf(totalIn(having(ofQuarter, { studentId, subjectId }))))
				return lessons.flatMap(({ id }) =>
					marks.get(id)?.grade ? `${id} ${studentId} ${marks.get(id).grade}` : [],
				)
			}),
		)
		const wanted = ofClass.map(({ lessonId, studentId, grade }) => `${lessonId} ${studentId} ${grade}`)
		expectSameLines(shown, wanted, `a class's journal of ${quarter.term}`)
	}
}

export function checkExports(year: Year, grades) {
	for (const id of new Set(having(year.lessons, { isTaught: 1 }).map((lesson) => lesson.classGroupId)))
		checkHistory(year, id, grades)
	const quarter = quarterOn(listQuarters(year.db), year.today)
	if (quarter) checkFinalsSheet(year, quarter, grades)
}

/** The whole year, with the quarters that phones no longer keep. */
export async function checkWholeYear(year: Year, grades) {
	const quarters = listQuarters(year.db)
	for (const quarter of quarters) {
		checkFinalsSheet(year, quarter, grades)
		checkJournals(year, quarter, grades)
	}
	for (const student of year.present("student")) {
		const read = async (path) => (await student.client.get(path)).body
		const own = having(grades, { studentId: student.id })
		for (const id of quarters.map(quarterId))
			checkQuarter(student, id, await read(`/grades?quarter=${id}`), own)
		for (const [date, ofDay] of groupBy(own, (given) => given.date))
			checkDiary(student, (await read(`/diary?date=${date}`)).lessons, ofDay)
	}
}

function averageLines(grades, keyOf) {
	return [...groupBy(grades, keyOf)].map(([key, own]) => `${key} ${averageOf(totalIn(own))}`)
}

/** A step changes no grade but those that its save names, and no other average, except that a merge joins two. */
export function checkUnaltered(year: Year, before, after, { altersAverages }) {
	const merged = before.map((given) => ({
		...given,
		subjectId: year.mergedInto.get(given.subjectId) ?? given.subjectId,
	}))
	const [then, now] = [merged, after].map((grades) =>
		grades.filter(({ lessonId, studentId }) => !year.regraded.has(`${lessonId} ${studentId}`)),
	)
	year.regraded.clear()
	year.mergedInto.clear()
	expectSameGrades(now, then, "the grades that this step did not give")
	const keyOf = ({ studentId, subjectId, quarter }) => `${studentId} ${subjectId} ${quarter}`
	if (!altersAverages) expectSameLines(averageLines(now, keyOf), averageLines(then, keyOf), "the averages")
}
