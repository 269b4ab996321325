import { z } from "zod"
import { canBeNamed } from "../../office/cover/absence"
import { arrangedLessons, lessonsOfSchool } from "../../office/cover/lessons"
import { rowToTakeBack } from "../../office/cover/rows"
import { BadValue } from "../../office/problems"
import {
	Card,
	defineForm,
	definePage,
	Field,
	Filter,
	Form,
	fullDate,
	Hint,
	importRows,
	pageNumber,
	pageOf,
	Pager,
} from "../kit"
import { dateInput } from "./dates"
import { Days, titleOf } from "./lessons"
import { ARRANGED } from "./paths"
import { say } from "./texts"

const page = definePage({
	path: ARRANGED,
	input: z.object({ from: dateInput.optional(), page: pageNumber }),
	answer({ school, today }, { from = today, page }) {
		const lessons = arrangedLessons(school.db, { from, until: "9999" })
		const body = (
			<>
				<Card>
					<Filter>
						<Field name="from" type="date" label={say.since()} value={from} required />
					</Filter>
					{lessons.length === 0 && <Hint text={say.nothingArranged()} />}
				</Card>
				<Days
					lessons={pageOf(lessons, page)}
					controls={({ id, date, wasTaught }) =>
						!wasTaught && (
							<Form action={ARRANGED} hidden={{ id, date }} submit={say.asTimetabled()} look="plain" />
						)
					}
				/>
				<Pager page={page} total={lessons.length} />
			</>
		)
		return { title: say.arranged(), body }
	},
})

const takeBackForm = defineForm({
	path: ARRANGED,
	input: z.object({ id: z.string(), date: dateInput }),
	act(visit, { id, date }) {
		const day = lessonsOfSchool(visit.school.db, { from: date, until: date })
		const lesson = day.find((one) => one.id === id)
		if (!lesson || lesson.retired || lesson.wasTaught) throw new BadValue(say.lessonChanged())
		if (!canBeNamed(lesson, day)) throw new BadValue(say.onlyTeacherCanAdd())
		const notice = say.returned({ date: fullDate(date), lesson: titleOf(lesson) })
		return importRows(visit, { substitutions: [rowToTakeBack(lesson)] }, { notice })
	},
})

export const arrangedRoutes = [page, takeBackForm]
