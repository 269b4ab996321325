import { attends, groupBy, MINUTE, overlaps } from "@school-diary/core"
import { BellSchedule } from "../../school/classes/bells"
import { membersOf } from "../../school/classes/enrolments"
import { findClass } from "../../school/classes/lookups"
import { freshViews, textsOf } from "../phone"
import { checkGradebooks } from "./gradebooks"
import { checkExports, checkUnaltered, checkViews, checkWholeYear, storedGrades } from "./grades"
import { gradeRecentLessons, typeSave } from "./saves"
import { STEPS } from "./steps"
import { NoOccasion, type Year } from "./year"

const STEPS_IN_A_YEAR = 25
const DRAWS = Object.entries(STEPS).flatMap(([kind, { weight }]) => Array(weight).fill(kind))

/** One phone of each account syncs after every step. The other misses most, and so meets several changes at once. */
async function checkSync(year: Year) {
	for (const person of year.present()) {
		person.views = freshViews(year.world.school, person)
		const fresh = textsOf(person.views)
		for (const phone of year.dice.chance(15) ? ["phone", "idlePhone"] : ["phone"]) {
			await person[phone].sync()
			person[phone].expectToHold(fresh, `${person.username}'s ${phone}`)
		}
	}
}

function checkBookings(year: Year) {
	const peopleIn = (lesson) => [
		lesson.teacherId,
		...membersOf(year.db, lesson.classGroupId).flatMap((stay) =>
			attends(stay, lesson) ? stay.studentId : [],
		),
	]
	const untaught = year.lessons.filter(({ cancelled, isTaught }) => !cancelled && !isTaught)
	for (const [date, day] of groupBy(untaught, (lesson) => lesson.date))
		for (const [at, one] of day.entries())
			for (const other of day.slice(at + 1).filter((lesson) => overlaps(lesson, one))) {
				const id = peopleIn(one).find((candidate) => peopleIn(other).includes(candidate))
				if (id) throw new Error(`${year.person(id).username} has two lessons at ${one.start} on ${date}`)
			}
}

/** Every lesson rings by its class's bells on its date, and none of today or earlier has moved. */
function checkTimes(year: Year, lessonsBefore) {
	const schedule = new BellSchedule(year.db)
	for (const { id, classGroupId, className, date, period, start, end } of year.lessons) {
		const bell = schedule.ofClass(findClass(year.db, classGroupId), date).find((one) => one.period === period)
		const past = lessonsBefore.filter((lesson) => lesson.id === id && date <= year.today)
		for (const right of [bell, ...past])
			if (right.start !== start || right.end !== end)
				throw new Error(`Period ${period} of ${className} on ${date} is at ${start}, not ${right.start}`)
	}
}

/** Draws kinds of step until one has something to act on. Meanwhile a teacher may be typing offline. */
async function takeStep(year: Year) {
	for (;;) {
		const kind = year.pick(DRAWS)
		year.story.push(`${year.today}: ${kind}`)
		try {
			year.world.advance(MINUTE)
			if (year.dice.chance(35)) year.outbox.push(typeSave(year, year.dice.chance(70)))
			year.world.advance(MINUTE)
			return { kind, hasApplied: await STEPS[kind].take(year) }
		} catch (error) {
			if (!(error instanceof NoOccasion)) throw error
			year.story.pop()
		}
	}
}

/** Checks the whole school after a step, and returns its grades. */
async function check(year: Year, gradesBefore, step) {
	const lessonsBefore = year.lessons
	await year.refresh()
	checkTimes(year, lessonsBefore)
	const grades = storedGrades(year)
	checkUnaltered(year, gradesBefore, grades, step)
	checkBookings(year)
	await checkSync(year)
	checkViews(year, grades)
	await checkGradebooks(year)
	checkExports(year, grades)
	return grades
}

/** Takes a year's steps, checking after each, and returns them. */
export async function live(year: Year) {
	const taken = []
	await year.refresh()
	await checkSync(year)
	await gradeRecentLessons(year)
	let grades = await check(year, [], {})
	while (taken.length < STEPS_IN_A_YEAR) {
		const step = await takeStep(year)
		grades = await check(year, grades, STEPS[step.kind])
		taken.push(step)
	}
	await checkWholeYear(year, grades)
	await checkGradebooks(year, { withOldQuarters: true })
	return { taken, grades: grades.length, compared: [...year.gradesCompared] }
}
