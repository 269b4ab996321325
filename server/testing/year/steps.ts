import { randomUUID } from "node:crypto"
import { addDays, momentOf, quarterOn, studentsTaught } from "@school-diary/core"
import { listQuarters, readCalendar } from "../../school/classes/calendar"
import { findClass } from "../../school/classes/lookups"
import { CORRECTION_STEPS } from "./correctionSteps"
import { storedGrades } from "./grades"
import { INVOICE_STEPS } from "./invoiceSteps"
import { PEOPLE_STEPS } from "./peopleSteps"
import { correctFormerStudent, gradeRecentLessons, sendLateSave, sendSave, typeSave } from "./saves"
import {
	anyTeacher,
	colleagueFor,
	datedStudentRow,
	handOver,
	studentRow,
	substitute,
	timetableRows,
} from "./sheetRows"
import { GROUPS, PERIODS, SUBJECTS, WEEKDAYS } from "./smallSchool"
import { NoOccasion, type Year } from "./year"

interface Step {
	/** How often it is drawn, beside the others that have something to act on. */
	weight: number
	/** Set on the few changes of the office that may alter an average. */
	altersAverages?: true
	/** Says whether the step applied. */
	take: (year: Year) => boolean | Promise<boolean>
}

function other(year: Year, choices: string[], held: string) {
	return year.pick(choices.filter((choice) => choice !== held))
}

/** A teacher and one of the classes that they have lessons with. */
function anyClassTaught(year: Year) {
	const teacher = year.pick(year.present("teacher"))
	return {
		teacher,
		taught: year.pick(teacher.views["classes:"].classes.filter(({ subjects }) => subjects.length > 0)),
	}
}

/** Everything that can happen in a year. A new kind of change needs only a row here. */
export const STEPS: Record<string, Step> = {
	"days pass": {
		weight: 17,
		async take(year) {
			const date = addDays(year.today, year.pick([1, 2, 2, 5, 7, 9, 12, 22]))
			year.world.setTime(momentOf(date, year.pick(["07:00", "09:20", "15:00"])))
			await gradeRecentLessons(year)
			return true
		},
	},

	marks: { weight: 20, take: (year) => sendSave(year, typeSave(year, true)) },
	"a plan": { weight: 6, take: (year) => sendSave(year, typeSave(year, false)) },
	"a late save": { weight: 10, take: (year) => sendLateSave(year, false) },
	"a former teacher's late save": { weight: 30, take: (year) => sendLateSave(year, true) },
	"a former student's mark is corrected": { weight: 30, take: correctFormerStudent },
	"an added lesson": {
		weight: 5,
		async take(year) {
			const { teacher, taught } = anyClassTaught(year)
			const { id: subjectId, group } = year.pick(taught.subjects)
			const { date } = year.pickLesson((lesson) => lesson.date >= year.today)
			const { slots = [] } = (await teacher.client.get(`/classes/${taught.id}/slots?date=${date}`)).body
			const { period } = year.pick(slots.filter(({ free }) => free || year.dice.chance(20)))
			const lesson = { clientId: randomUUID(), classGroupId: taught.id, subjectId, group, date, period }
			return (await year.call(teacher, "post", "/lessons", { ...lesson, room: "9" })).status === 200
		},
	},
	"a thread": {
		weight: 5,
		async take(year) {
			const { teacher, taught } = anyClassTaught(year)
			// A homeroom teacher hears of every change to a student anyway.
			if (taught.isHomeroom && year.dice.chance(75)) throw new NoOccasion()
			const { enrolments } = teacher.views[`enrolments:${taught.id}`]
			const { studentId } = year.pick(studentsTaught(taught, enrolments, year.today))
			const thread = { clientId: randomUUID(), studentId, subject: "Progress", body: year.fresh("Hello") }
			return (await year.call(teacher, "post", "/threads", thread)).status === 200
		},
	},

	"a substitute": {
		weight: 5,
		take(year) {
			const lesson = year.pickLesson()
			return substitute(year, lesson, { teacher: colleagueFor(year, [lesson]) })
		},
	},
	"another subject": {
		weight: 4,
		take(year) {
			const lesson = year.pickLesson()
			return substitute(year, lesson, {
				subject: other(year, SUBJECTS, lesson.subjectName),
				teacher: anyTeacher(year),
			})
		},
	},
	"another room": {
		weight: 1,
		take: (year) => substitute(year, year.pickLesson(), { room: year.fresh("R") }),
	},
	"a cancellation": {
		weight: 4,
		take(year) {
			const lesson = year.pickLesson(
				({ isTaught, cancelled }) => !(isTaught || cancelled) || year.dice.chance(20),
			)
			return substitute(year, lesson, { cancelled: "yes" })
		},
	},
	"a substitution or cancellation taken back": {
		weight: 7,
		take(year) {
			const lesson = year.pickLesson(({ isSubstitution, cancelled }) => isSubstitution || cancelled)
			return substitute(year, lesson, {})
		},
	},

	"a day off": {
		weight: 3,
		take(year) {
			const { date, className } = year.pickLesson()
			return year.load({ "days-off": [{ date, class: year.pick([className, null]) }] })
		},
	},
	"a day off taken back": {
		weight: 5,
		take(year) {
			const { date, classGroupId } = year.pick(readCalendar(year.db).daysOff)
			const className = classGroupId && findClass(year.db, classGroupId).name
			return year.load({ "days-off": [{ date, class: className, cancelled: "yes" }] })
		},
	},
	"a corrected term": {
		weight: 2,
		altersAverages: true,
		take(year) {
			const quarters = listQuarters(year.db)
			const quarter = year.pick([quarterOn(quarters, year.today) ?? quarters[0], year.pick(quarters)])
			const next = quarters[quarters.indexOf(quarter) + 1]
			const days = year.pick([-5, -2, -1, 1, 2, 5])
			const shifted = (term, edge) => ({ ...term, [edge]: addDays(term[edge], days) })
			const movesBreak = next && year.dice.chance(60)
			return year.load({
				terms: movesBreak
					? [shifted(quarter, "end"), shifted(next, "start")]
					: [shifted(quarter, year.pick(["start", "end"]))],
			})
		},
	},

	"a new timetable": {
		weight: 4,
		take(year) {
			const timetable = timetableRows(year, (rows, row) => {
				const others = rows.filter((one) => one !== row)
				const times = WEEKDAYS.flatMap((weekday) => PERIODS.map((period) => ({ weekday, period })))
				const isFree = (time) =>
					!rows.some(({ weekday, period }) => weekday === time.weekday && period === time.period)
				const time = year.pick(times.filter((one) => isFree(one) || year.dice.chance(20)))
				const course = { subject: year.pick(SUBJECTS), teacher: anyTeacher(year) }
				return year.pick([
					[...others, { ...row, ...time }],
					[...others, { ...row, ...course }],
					[...rows, { ...row, ...time, ...course, group: year.pick([null, ...GROUPS]) }],
					others.length > 0 ? others : rows,
				])
			})
			return year.load({ timetable })
		},
	},
	"a course goes to a colleague": {
		weight: 2,
		take: (year) =>
			year.load({ timetable: handOver(year, (_former, lessons) => colleagueFor(year, lessons)) }),
	},
	"a new teacher": {
		weight: 1,
		take(year) {
			const teachers = [{ username: year.fresh("t.new"), name: year.fresh("Teacher") }]
			const timetable = handOver(year, ({ username, displayName }) => {
				if (year.dice.chance(40)) teachers.push({ username, name: displayName, until: year.dateNear(0, 8) })
				return teachers[0].username
			})
			return year.load({ teachers, timetable })
		},
	},
	"a new homeroom teacher": {
		weight: 1,
		take(year) {
			const { name, shift, homeroomId } = findClass(year.db, year.pick(year.lessons).classGroupId)
			return year.load({ classes: [{ class: name, shift, homeroom: anyTeacher(year, homeroomId) }] })
		},
	},

	"a move backdated over a grade": {
		weight: 8,
		take(year) {
			const { studentId, className, date: from } = year.pick(storedGrades(year))
			const row = studentRow(year, [year.person(studentId)])
			return year.load({ students: [{ ...row, class: other(year, year.classNames, className), from }] })
		},
	},
	"a move to another class": {
		weight: 3,
		take(year) {
			const row = studentRow(year)
			const from = year.dice.chance(80) ? year.dateNear() : null
			return year.load({ students: [{ ...row, class: other(year, year.classNames, row.class), from }] })
		},
	},
	"a move to another group": {
		weight: 3,
		take(year) {
			const row = studentRow(year)
			const groups = year.dice.chance(80) ? other(year, GROUPS, row.groups) : GROUPS.join()
			return year.load({ students: [{ ...row, groups, from: year.dateNear() }] })
		},
	},
	"a joiner": {
		weight: 1,
		take(year) {
			const place = { class: year.pick(year.classNames), groups: year.pick(GROUPS), from: year.dateNear() }
			return year.load({ students: [{ username: year.fresh("s.new"), name: year.fresh("Pupil"), ...place }] })
		},
	},
	"a leaver": {
		weight: 4,
		take: (year) =>
			year.load({ students: [{ ...studentRow(year), until: year.dateNear(4, 8) }] }, { confirm: true }),
	},
	"a leaver who stays after all": {
		weight: 14,
		take(year) {
			const leavers = year.people.filter(({ role, activeUntil }) => role === "student" && activeUntil)
			return year.load({ students: [{ ...datedStudentRow(year, leavers), until: null }] }, { confirm: true })
		},
	},
	...PEOPLE_STEPS,
	...CORRECTION_STEPS,
	...INVOICE_STEPS,
	"a final": {
		weight: 1,
		take(year) {
			const { term } = year.pick(listQuarters(year.db))
			const final = { term, subject: year.pick(year.lessons).subjectName, grade: year.dice.between(2, 5) }
			return year.load({ finals: [{ ...final, username: studentRow(year).username }] })
		},
	},
}
