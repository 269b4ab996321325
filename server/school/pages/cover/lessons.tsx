import { groupBy } from "@school-diary/core"
import type { ComponentChildren, VNode } from "preact"
import { findSubject } from "../../classes/lookups"
import type { DatedLesson } from "../../office/cover/lessons"
import type { Phrase } from "../../office/phrases"
import { placeName } from "../../office/register/people"
import { findUser } from "../../users/users"
import { Badge, Card, useVisit } from "../kit"
import { say } from "./texts"

export const LESSON_STYLE = `
.lesson { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr)); gap: 8px 16px; align-items: start; padding-top: 16px; border-top: 1px solid var(--hairline) }
.lesson .badge { margin-top: 4px }`

export function titleOf({ period, className, group }: DatedLesson): Phrase {
	return say.lesson({ period, className: placeName({ className, groups: group ? [group] : [] }) })
}

function Summary({ lesson }: { lesson: DatedLesson }): VNode {
	const { school, t } = useVisit()
	const { start, end, room, plannedTeacherId, plannedSubjectId, subjectId, cancelledAt } = lesson
	const nameOf = (id: string): string => findUser(school.db, id).displayName
	const planned = [nameOf(plannedTeacherId ?? lesson.teacherId)]
	if (plannedSubjectId && plannedSubjectId !== subjectId)
		planned.push(findSubject(school.db, plannedSubjectId).name)
	const facts = [
		`${start}–${end}`,
		findSubject(school.db, subjectId).name,
		...(room ? [say.room({ room })] : []),
	]
	return (
		<div>
			<h3>{t(titleOf(lesson))}</h3>
			<p class="soft">{t(facts)}</p>
			{(plannedTeacherId ?? cancelledAt) !== null && (
				<p class="soft">{t(say.timetabled({ name: planned }))}</p>
			)}
			{cancelledAt !== null && <Badge tone="alert" text={say.cancelled()} />}
			{cancelledAt === null && plannedTeacherId && (
				<Badge tone="info" text={say.coveredBy({ name: nameOf(lesson.teacherId) })} />
			)}{" "}
			{lesson.wasTaught === 1 && <Badge tone="good" text={say.taught()} />}
		</div>
	)
}

/** Lessons by day, each beside what can be done about it. */
export function Days<Lesson extends DatedLesson>(props: {
	lessons: Lesson[]
	controls: (lesson: Lesson) => ComponentChildren
}): VNode {
	const { format, t } = useVisit()
	return (
		<>
			{[...groupBy(props.lessons, ({ date }) => date)].map(([date, lessons]) => (
				<Card title={format.weekdayAndDate(date)}>
					{lessons.map((lesson) => (
						<div class="lesson" role="group" aria-label={t([format.dayAndMonth(date), titleOf(lesson)])}>
							<Summary lesson={lesson} />
							{props.controls(lesson)}
						</div>
					))}
				</Card>
			))}
		</>
	)
}
