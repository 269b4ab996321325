import { randomUUID } from "node:crypto"
import {
	EMPTY_LOG,
	fieldsOfMark,
	heldIn,
	logAccess,
	MINUTE,
	rosterOfLog,
	toInstant,
	UNTOUCHED_MARK,
} from "@school-diary/core"
import { expect } from "vitest"
import { listQuarters } from "../../school/classes/calendar"
import { NoOccasion, type Year } from "./year"

function anyMark(year: Year) {
	const grade = year.dice.between(2, 5)
	const others = [
		{ grade: null },
		{ attendance: "absent" },
		{ attendance: "late" },
		{ comment: year.fresh("Note") },
	]
	return year.dice.chance(60) ? { grade } : year.pick(others)
}

function asTheAppSends({ lesson, log, roster, texts, marks, editedAt }) {
	const values = [
		...Object.entries(texts).map(([field, value]) => ({ field, value })),
		...[...marks].flatMap(([studentId, mark]) => fieldsOfMark(studentId, mark)),
	]
	const edits = values.map((value) => ({ ...value, editedAt, replaces: heldIn(log, value).editedAt }))
	return { edits, roster, subjectId: lesson.subjectId, savedAt: editedAt }
}

function inShortForm({ roster, texts, marks, editedAt }) {
	const entries = roster.map((studentId) => ({
		...UNTOUCHED_MARK,
		...marks.get(studentId),
		studentId,
		editedAt: marks.has(studentId) ? editedAt : null,
	}))
	return {
		...texts,
		...Object.fromEntries(Object.keys(texts).map((text) => [`${text}EditedAt`, editedAt])),
		entries,
	}
}

/** A lesson's teacher fills in its log from what their phone shows. */
export function typeSave(year: Year, withMarks: boolean, suits = () => true, readPositionOf = anyMark) {
	const { dice, now } = year
	const quarters = listQuarters(year.db)
	const lesson = year.pickLesson((candidate) => {
		const access = logAccess(candidate, quarters, now)
		const isOnPhone = year.person(candidate.teacherId).views?.[`day:${candidate.date}`]
		return isOnPhone && suits(candidate) && (access === "full" || (access === "planOnly" && !withMarks))
	})
	const { views } = year.person(lesson.teacherId)
	const log = views[`log:${lesson.id}`] ?? EMPTY_LOG
	const { enrolments } = views[`enrolments:${lesson.classGroupId}`]
	const roster = rosterOfLog(enrolments, lesson, log.formerStudents).map(({ studentId }) => studentId)
	const marks = new Map(
		roster.filter(() => withMarks && dice.chance(80)).map((id) => [id, readPositionOf(year)]),
	)
	const written =
		withMarks && dice.chance(50) ? [] : year.pick([["topic"], ["homework"], ["topic", "homework"]])
	const texts = Object.fromEntries(written.map((text) => [text, dice.chance(90) ? year.fresh(text) : null]))
	const form = dice.chance(65) ? asTheAppSends : inShortForm
	const content = form({ lesson, log, roster, texts, marks, editedAt: toInstant(now) })
	return {
		lesson,
		marks,
		typedAt: now,
		body: { clientId: randomUUID(), baseVersion: log.version, ...content },
	}
}

/** Sends a save as whoever typed it, again on a newer version if need be, and says whether it was taken. */
export async function sendSave(year: Year, { lesson, marks, typedAt, body }) {
	year.story.push(`  ${lesson.subjectName} of ${lesson.className} on ${lesson.date}, period ${lesson.period}`)
	const put = (save) => year.call(year.person(lesson.teacherId), "put", `/lessons/${lesson.id}/log`, save)
	let reply = await put(body)
	if (reply.status === 409) reply = await put({ ...body, baseVersion: reply.body.log.version })
	if (reply.status !== 200) return false

	for (const [studentId, { grade }] of marks) {
		year.regraded.add(`${lesson.id} ${studentId}`)
		if (grade && typedAt === year.now)
			expect(
				reply.body.entries.find((entry) => entry.studentId === studentId)?.grade,
				"the grade just given",
			).toBe(grade)
	}
	return true
}

/** The ordinary work of a few days, so that the office's changes have grades to land on. */
export async function gradeRecentLessons(year: Year) {
	const anyGrade = () => ({ grade: year.dice.between(2, 5) })
	try {
		for (let left = year.dice.between(1, 2); left > 0; left--) {
			year.world.advance(MINUTE)
			await sendSave(year, typeSave(year, true, undefined, anyGrade))
		}
	} catch (error) {
		if (!(error instanceof NoOccasion)) throw error
	}
}

/** Marks change in a lesson that holds a student only by theirs. Clearing it takes them out of the lesson. */
export function correctFormerStudent(year: Year) {
	const holdsOne = ({ id, teacherId }) => year.person(teacherId).views[`log:${id}`]?.formerStudents.length > 0
	return sendSave(year, typeSave(year, true, holdsOne, year.dice.chance(70) ? () => UNTOUCHED_MARK : anyMark))
}

/** One of the waiting saves arrives: from a teacher who still has the lesson, or from one who has lost it. */
export function sendLateSave(year: Year, isHandedOver: boolean) {
	const hasLost = ({ id, teacherId }) =>
		year.lessons.find((lesson) => lesson.id === id).teacherId !== teacherId
	const save = year.pick(year.outbox.filter(({ lesson }) => hasLost(lesson) === isHandedOver).slice(-3))
	year.outbox.splice(year.outbox.indexOf(save), 1)
	return sendSave(year, save)
}
