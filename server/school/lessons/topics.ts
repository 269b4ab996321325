import { isDeepStrictEqual } from "node:util"
import type { Lesson, TopicList, TopicListSave } from "@school-diary/core"
import { and, between, eq, gte, inArray, isNotNull, isNull, ne, not, or, sql } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { Refusal } from "../../plumbing/http/refusal"
import { touch } from "../../plumbing/sync/changes"
import type { ReadContext } from "../../plumbing/sync/source"
import { currentSubjectId, idsOfSubject } from "../classes/lookups"
import { classesTaught } from "../classes/teaching"
import { lessons, topicLists } from "./tables"

type Course = Pick<Lesson, "classGroupId" | "subjectId" | "group">
type HeldList = Pick<TopicList, "version" | "since" | "lines">

const WHOLE_CLASS = ""
const IN_CLASS = eq(lessons.classGroupId, sql.placeholder("classGroupId"))
const IN_RANGE = between(lessons.date, sql.placeholder("from"), sql.placeholder("until"))

const listOfCourse = prepared((db) =>
	db
		.select()
		.from(topicLists)
		.where(
			and(
				eq(topicLists.classGroupId, sql.placeholder("classGroupId")),
				eq(topicLists.subjectId, sql.placeholder("subjectId")),
				eq(topicLists.group, sql.placeholder("group")),
			),
		)
		.prepare(),
)
const coursesMet = prepared((db) =>
	db
		.selectDistinct({
			classGroupId: lessons.classGroupId,
			subjectId: lessons.subjectId,
			group: lessons.group,
		})
		.from(lessons)
		.where(and(IN_CLASS, IN_RANGE, eq(lessons.teacherId, sql.placeholder("teacherId"))))
		.prepare(),
)
const lessonsNotKept = prepared((db) =>
	db
		.select({ id: lessons.id, date: lessons.date, period: lessons.period, topic: lessons.topic })
		.from(lessons)
		.where(
			and(
				IN_CLASS,
				eq(lessons.subjectId, sql.placeholder("subjectId")),
				sql`${lessons.group} is ${sql.placeholder("group")}`,
				gte(lessons.date, sql.placeholder("since")),
				isNotNull(lessons.topic),
				isNull(lessons.cancelledAt),
				or(ne(lessons.teacherId, sql.placeholder("teacherId")), not(IN_RANGE)),
			),
		)
		.orderBy(lessons.date, lessons.period)
		.prepare(),
)

/** The lists of subjects that were merged read as one, until the next save makes them one. */
function readList(db: Db, course: Course): HeldList | undefined {
	const rows = idsOfSubject(db, course.subjectId).flatMap((subjectId) =>
		listOfCourse(db).all({ ...course, subjectId, group: course.group ?? WHOLE_CLASS }),
	)
	const [since] = rows.map((row) => row.since).sort()
	if (since === undefined) return undefined
	return {
		since,
		version: rows.reduce((sum, row) => sum + row.version, 0),
		lines: rows.flatMap((row) => row.lines),
	}
}

/** A list that keeps most of its topics was edited. Any other is new, and counts from the running quarter. */
function sinceOf(
	{ quarters, today }: ReadContext,
	held: HeldList | undefined,
	{ lines }: TopicListSave,
): string {
	const before = new Set(held?.lines.map(({ topic }) => topic))
	const kept = [...before].filter((topic) => lines.some((line) => line.topic === topic))
	if (held && kept.length > before.size / 2) return held.since
	return quarters.find(({ start, end }) => start <= today && today <= end)?.start ?? today
}

function coursesTaught(context: ReadContext, classGroupId: string): Course[] {
	const taught = classesTaught(context).find(({ id }) => id === classGroupId)
	return taught?.subjects.map(({ id, group }) => ({ classGroupId, subjectId: id, group })) ?? []
}

/** The lists of the viewer's courses in a class, and of those in which they have a lesson as a substitute. */
export function readTopicLists(context: ReadContext, classGroupId: string): { lists: TopicList[] } {
	const { db, viewer, range } = context
	const asked = { classGroupId, teacherId: viewer.id, ...range }
	const all = [...coursesTaught(context, classGroupId), ...coursesMet(db).all(asked)]
	const courses = new Map(all.map((course) => [`${course.subjectId}/${course.group ?? WHOLE_CLASS}`, course]))
	return {
		lists: [...courses.values()].flatMap((course) => {
			const list = readList(db, course)
			if (!list) return []
			const { subjectId, group } = course
			return {
				subjectId,
				group,
				...list,
				otherLessons: lessonsNotKept(db).all({ ...asked, ...course, since: list.since }),
			}
		}),
	}
}

/** Replaces a course's list. Saving what it already holds does nothing, so a repeat is safe. Call it inside `school.write`. */
export function saveTopicList(context: ReadContext, classGroupId: string, save: TopicListSave): void {
	const { db } = context
	const subjectId = currentSubjectId(db, save.subjectId)
	const course = coursesTaught(context, classGroupId).find(
		(own) => own.subjectId === subjectId && own.group === save.group,
	)
	if (!course)
		throw new Refusal(403, "not_your_subject", "You do not teach this subject to this class or group.")
	const held = readList(db, course)
	if (isDeepStrictEqual(held?.lines ?? [], save.lines)) return
	if ((held?.version ?? 0) !== save.baseVersion)
		throw new Refusal(409, "stale_topics", "The list has changed since this version.")

	const group = course.group ?? WHOLE_CLASS
	db.delete(topicLists)
		.where(
			and(
				eq(topicLists.classGroupId, classGroupId),
				inArray(topicLists.subjectId, idsOfSubject(db, subjectId)),
				eq(topicLists.group, group),
			),
		)
		.run()
	db.insert(topicLists)
		.values({
			...course,
			group,
			version: save.baseVersion + 1,
			since: sinceOf(context, held, save),
			lines: save.lines,
		})
		.run()
	touch(db, `staff:${classGroupId}`, "topics", classGroupId)
}
