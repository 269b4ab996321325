import { groupBy, type DateRange } from "@school-diary/core"
import type { VNode } from "preact"
import { z } from "zod"
import { listSubjects } from "../../classes/lookups"
import { lessonsToCover, type LessonToCover } from "../../office/cover/absence"
import { lessonsOfLeavers } from "../../office/cover/lessons"
import { fullTitle, usersWithRole, type UserRow } from "../../users/users"
import { Card, definePage, Filter, Form, Hint, Notice, Select, useVisit, type Choice } from "../kit"
import { dateInput, faultOfRange, MOST_DAYS, RangeFields } from "./dates"
import { Days } from "./lessons"
import { COVER } from "./paths"
import { CANCEL, subjectField, TAKE_BACK, teacherField } from "./saveCover"
import { say } from "./texts"

type Chooser = (teachers: UserRow[]) => Choice[]

function Controls({ lesson, choicesOf }: { lesson: LessonToCover; choicesOf: Chooser }): VNode | null {
	const { school } = useVisit()
	if (lesson.wasTaught) return null
	if (!lesson.canBeNamed) return <Hint text={say.addedByTeacher()} />
	const options = [
		...((lesson.plannedTeacherId ?? lesson.cancelledAt) === null
			? []
			: [{ value: TAKE_BACK, label: say.asTimetabled() }]),
		...(lesson.cancelledAt === null ? [{ value: CANCEL, label: say.cancelLesson() }] : []),
		...[...groupBy(lesson.free, ({ fit }) => fit)].map(([fit, own]) => ({
			group: say[fit](),
			options: choicesOf(own.map(({ teacher }) => teacher)),
		})),
	]
	const subjects = listSubjects(school.db).flatMap(({ id, name }) =>
		id === lesson.subjectId ? [] : { value: id, label: name },
	)
	const hint = lesson.free.length === 0 ? say.nobodyFree() : undefined
	return (
		<>
			<Select
				name={teacherField(lesson)}
				label={say.takenBy()}
				hint={hint}
				options={options}
				blank={say.noChange()}
			/>
			<Select name={subjectField(lesson)} label={say.subject()} options={subjects} blank={say.noChange()} />
		</>
	)
}

function Lessons({
	absent,
	range,
	choicesOf,
}: {
	absent: UserRow
	range: DateRange
	choicesOf: Chooser
}): VNode {
	const { school, t } = useVisit()
	const fault = faultOfRange(range, MOST_DAYS.cover)
	if (fault) return <Notice tone="alert">{t(fault)}</Notice>
	const lessons = lessonsToCover(school.db, absent.id, range)
	if (lessons.length === 0) return <Notice>{t(say.noLessons({ name: absent.displayName }))}</Notice>
	const days = (
		<Days lessons={lessons} controls={(lesson) => <Controls lesson={lesson} choicesOf={choicesOf} />} />
	)
	if (lessons.every(({ wasTaught }) => wasTaught)) return days
	return (
		<Form action={COVER} hidden={{ teacher: absent.id, ...range }} submit={say.save()}>
			{days}
			<Hint text={say.areTold()} />
		</Form>
	)
}

export const absencePage = definePage({
	path: COVER,
	input: z.object({ teacher: z.string(), from: dateInput, until: dateInput }).partial(),
	answer({ school: { db }, today, format }, { teacher, from = today, until }) {
		const teachers = format.sorted(usersWithRole(db, "teacher"), (one) => one.displayName)
		const byName = groupBy(teachers, (one) => one.displayName)
		const choicesOf: Chooser = (some) => {
			const ids = new Set(some.map(({ id }) => id))
			return teachers
				.filter(({ id }) => ids.has(id))
				.map((one) => ({
					value: one.id,
					label: byName.get(one.displayName)?.[1] ? fullTitle(one) : one.displayName,
				}))
		}
		const absent = teachers.find(({ id }) => id === teacher)
		const leavers = lessonsOfLeavers(db, { from, until: "9999" }).map(({ id }) => id)
		const offered = teachers.filter(
			(one) => (one.activeUntil ?? from) >= from || leavers.includes(one.id) || one === absent,
		)
		const body = (
			<>
				<Card>
					{teachers.length > 0 && (
						<Filter submit={say.showLessons()}>
							<Select
								name="teacher"
								label={say.absent()}
								options={choicesOf(offered)}
								value={teacher}
								blank
								required
							/>
							<RangeFields from={from} until={until} />
						</Filter>
					)}
					{!absent && <Hint text={teachers.length > 0 ? say.pickTeacher() : say.noTeachers()} />}
				</Card>
				{absent && <Lessons absent={absent} range={{ from, until: until ?? from }} choicesOf={choicesOf} />}
			</>
		)
		return { title: say.absence(), body }
	},
})
