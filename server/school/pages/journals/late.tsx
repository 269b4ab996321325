import { DAY, quarterOn } from "@school-diary/core"
import type { VNode } from "preact"
import { z } from "zod"
import { listQuarters } from "../../classes/calendar"
import { courseTitle } from "../../office/journals/journalLayout"
import {
	countLateChanges,
	listLateChanges,
	type BareMark,
	type LateChange,
} from "../../office/journals/lateChanges"
import type { Wordable } from "../../office/phrases"
import { journalWords } from "../../office/texts/journals"
import {
	Badge,
	Card,
	definePage,
	fullMoment,
	Hint,
	LinkButton,
	offsetOf,
	pageNumber,
	Pager,
	Row,
	urlOf,
	useVisit,
	type Attention,
	type Visit,
} from "../kit"
import { JOURNAL, LATE } from "./paths"
import { say } from "./texts"

const PER_PAGE = 20

export function lateThisWeek({ school }: Visit): Attention[] {
	const count = countLateChanges(school.db, school.clock() - 7 * DAY)
	return count > 0 ? [{ text: say.lateThisWeek({ count }), url: LATE, tone: "info" }] : []
}

function markInWords({ attendance, grade }: BareMark): Wordable {
	if (attendance === "absent") return say.absent()
	return [grade ?? say.noGrade(), ...(attendance === "late" ? [say.wasLate()] : [])]
}

function Change({ save, teacherName, lesson, marks, texts, comments }: LateChange): VNode {
	const { t, format, school } = useVisit()
	const term = quarterOn(listQuarters(school.db), lesson.date)?.term
	const when = t([format.fullDate(lesson.date), say.periodNo({ period: lesson.period })])
	const lines = [
		...marks.map(({ studentName: name, before, after }) =>
			say.markChanged({ name, before: markInWords(before), after: markInWords(after) }),
		),
		...(marks.length === 0 ? [say.noMarkChanged()] : []),
		...comments.map(({ studentName: name, comment }) => say.commented({ name, comment })),
		...texts.map(([field, text]) => `${t(journalWords[field]())}: ${t(text)}`),
	]
	return (
		<Card title={[lesson.className, courseTitle(lesson), when].join(" · ")}>
			<Row>
				{save.isAfterLock && <Badge tone="caution" text={say.afterLock()} />}
				{save.isFromFormerTeacher && <Badge tone="caution" text={say.fromFormer()} />}
				{save.isResent && <Badge text={say.resent()} />}
				<Hint
					text={[teacherName, save.deviceName, t(say.arrived({ when: fullMoment(save.arrivedAt) }))].join(
						" · ",
					)}
				/>
			</Row>
			<ul class="written">
				{lines.map((line) => (
					<li>{t(line)}</li>
				))}
			</ul>
			<LinkButton
				to={urlOf(JOURNAL, { id: lesson.classGroupId, term, subject: lesson.subjectId })}
				label={say.journalOf({ name: lesson.className })}
			/>
		</Card>
	)
}

export const latePage = definePage({
	path: LATE,
	input: z.object({ page: pageNumber }),
	answer({ school: { db } }, { page }) {
		const total = countLateChanges(db)
		const changes = listLateChanges(db, { limit: PER_PAGE, offset: offsetOf(page, total, PER_PAGE) })
		return {
			title: say.late(),
			body: (
				<>
					<Hint text={say.whatIsLate()} />
					{total === 0 && (
						<Card>
							<Hint text={say.nothingLate()} />
						</Card>
					)}
					{changes.map((change) => (
						<Change {...change} />
					))}
					<Pager page={page} total={total} size={PER_PAGE} />
				</>
			),
		}
	},
})
