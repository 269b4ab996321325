import { attends, type Lesson } from "@school-diary/core"
import type { Db } from "../../../plumbing/database/open"
import { found } from "../../../plumbing/http/refusal"
import { membersOf, type Stay } from "../../classes/enrolments"
import { readLesson } from "../../lessons/diary"
import { pairsOfClass, pairsOfTeachers, type Booked, type Pair } from "../../lessons/simultaneous"
import { findUser } from "../../users/users"
import type { Phrase } from "../phrases"
import type { Place, Problems } from "../problems"
import { say } from "../texts/clashes"

/** The row that gave a lesson its time or its teacher. */
interface Cause {
	place: Place
	column?: string
	/** A substitute must be free even of a lesson that is already taught. */
	isSubstitute?: boolean
}

interface Clash extends Cause {
	obstacle: Booked
}

function lessonOf(db: Db, { id }: Booked): Lesson {
	return found(readLesson(db, id), "lesson")
}

/** What one import has given to teachers and students, to refuse whatever needs someone in two lessons at once. */
export class Bookings {
	private readonly causes = new Map<string, Cause>()
	private readonly moves = new Map<string, { place: Place; before: Stay[] }>()
	private readonly classIds = new Set<string>()
	private firstDate: string | undefined

	constructor(private readonly db: Db) {}

	addLesson({ id, classGroupId, date }: Booked, cause: Cause): void {
		this.causes.set(id, cause)
		this.classIds.add(classGroupId)
		if (this.firstDate === undefined || date < this.firstDate) this.firstDate = date
	}

	addMove(studentId: string, place: Place, before: Stay[], after: Stay[]): void {
		this.moves.set(studentId, { place, before })
		for (const stay of after) this.classIds.add(stay.classGroupId)
	}

	/** Call it once every sheet is applied, since two teachers may swap. A row is told of its first clash only. */
	check(problems: Problems): void {
		const told = new Set<Place>()
		const refuse = ({ place, column }: Cause, explain: () => Phrase): void => {
			if (!told.has(place)) problems.add(place, explain(), column)
			told.add(place)
		}
		for (const pair of this.firstDate ? pairsOfTeachers(this.db, this.firstDate) : []) {
			const clash = this.clashIn(pair)
			if (clash && (clash.isSubstitute || !pair.wasEitherTaught)) refuse(clash, () => this.ofTeacher(clash))
		}
		for (const classGroupId of this.classIds) {
			const members = membersOf(this.db, classGroupId)
			for (const pair of pairsOfClass(this.db, classGroupId).filter((one) => !one.wasEitherTaught)) {
				const isInBoth = (stay: Parameters<typeof attends>[0]): boolean =>
					attends(stay, pair.one) && attends(stay, pair.other)
				for (const { studentId } of members.filter(isInBoth)) {
					const move = this.moves.get(studentId)
					const wasInBoth = move?.before.some((stay) => stay.classGroupId === classGroupId && isInBoth(stay))
					const cause = move && !wasInBoth ? { ...move, column: "groups" } : this.clashIn(pair)
					if (cause) refuse(cause, () => this.ofStudent(studentId, pair))
				}
			}
		}
	}

	/** None if this import changed neither lesson: an old clash must not block unrelated work. */
	private clashIn({ one, other }: Pair): Clash | undefined {
		const [ofOne, ofOther] = [this.causes.get(one.id), this.causes.get(other.id)]
		return ofOne ? { ...ofOne, obstacle: other } : ofOther && { ...ofOther, obstacle: one }
	}

	private ofTeacher({ obstacle }: Clash): Phrase {
		const { teacherId, className, start, date, period, ...held } = lessonOf(this.db, obstacle)
		const { username } = findUser(this.db, teacherId)
		const busy = say.teacherBusy({ username, className, start, date, period })
		if (held.addedInFreePeriod) return say.busyWithAddedLesson({ busy })
		return held.isSubstitution ? say.busyWithSubstitution({ busy }) : busy
	}

	private ofStudent(studentId: string, { one, other }: Pair): Phrase {
		const course = (lesson: Booked): Phrase => {
			const { subjectName: subject, group } = lessonOf(this.db, lesson)
			return group ? say.lessonOfGroup({ subject, group }) : say.lessonOfWholeClass({ subject })
		}
		const { username } = findUser(this.db, studentId)
		const { period, date } = one
		return say.studentInTwoLessons({ username, period, date, one: course(one), other: course(other) })
	}
}
