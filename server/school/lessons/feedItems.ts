import { asFamiliesSee, schoolDate, type LessonChange, type News } from "@school-diary/core"
import type { Db } from "../../plumbing/database/open"
import { findSubject } from "../classes/lookups"
import {
	notifyAfresh,
	previewOf,
	reviseNotifications,
	scopesTold,
	type Audience,
	type Notifier,
} from "../notifications/notify"
import type { LessonRow } from "./log"

/** Nothing for a cancellation or a substitution, which the item's other facts tell. */
function changeOf(before: LessonRow, after: LessonRow): LessonChange | undefined {
	if (after.cancelledAt !== null) return undefined
	if (before.cancelledAt !== null) return "reinstated"
	if (after.plannedTeacherId !== null) return undefined
	return after.addedInFreePeriod && before.plannedTeacherId === null ? "added" : "asPlanned"
}

function newsOf(db: Db, before: LessonRow, after: LessonRow): News {
	return {
		type: "substitution",
		date: after.date,
		period: after.period,
		subjectName: findSubject(db, after.subjectId).name,
		cancelled: after.cancelledAt !== null,
		change: changeOf(before, after),
	}
}

function followSubstitution(db: Db, before: LessonRow, after: LessonRow): void {
	const [then, now] = [before, after].map(({ subjectId, cancelledAt, plannedTeacherId }) =>
		[subjectId, cancelledAt === null, plannedTeacherId === null].join(),
	)
	if (then === now) return
	for (const scope of scopesTold(db, "substitution", after.id))
		reviseNotifications(db, scope, "substitution", after.id, newsOf(db, before, after))
}

function followHomework(school: Notifier, before: LessonRow, after: LessonRow): void {
	const [then, now] = [before, after].map(
		({ topic, homework, cancelledAt }) =>
			asFamiliesSee({ topic, homework, cancelled: cancelledAt !== null }).homework,
	)
	if (then === now && before.subjectId === after.subjectId) return
	const scope = `class:${after.classGroupId}` as const
	if (then && !now) reviseNotifications(school.db, scope, "homework", after.id, null)
	if (!now) return
	notifyAfresh(school, { scope, group: after.group }, after.id, {
		type: "homework",
		date: after.date,
		subjectName: findSubject(school.db, after.subjectId).name,
		homework: previewOf(now),
	})
}

/** Keeps the feeds true to a lesson, whatever changed it: its one homework, if any, and whether it takes place. */
export function followLesson(school: Notifier, before: LessonRow, after: LessonRow): void {
	followHomework(school, before, after)
	followSubstitution(school.db, before, after)
}

/** Tells the class and these teachers of a change, in place of the last one. A past day's lesson is no news. */
export function announceLesson(
	school: Notifier,
	before: LessonRow,
	after: LessonRow,
	teacherIds: string[] = [],
): void {
	if (after.date < schoolDate(school.clock())) return
	const news = newsOf(school.db, before, after)
	const audiences: Audience[] = [
		{ scope: `class:${after.classGroupId}`, group: after.group },
		...teacherIds.map((id): Audience => ({ scope: `user:${id}` })),
	]
	for (const audience of audiences) notifyAfresh(school, audience, after.id, news)
}
