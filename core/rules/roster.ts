import type { RosterMember } from "../contract/logs"
import type { Enrolment, QuarterSpan, TaughtClass } from "../contract/school"

type Stay = Pick<Enrolment, "groups" | "from" | "until">

interface Sitting {
	date: string
	/** Null for the whole class. */
	group: string | null
}

/** Whether a stay in a class puts the student in one of that class's lessons. */
export function attends(stay: Stay, { date, group }: Sitting): boolean {
	return (
		stay.from <= date &&
		(stay.until === null || date <= stay.until) &&
		(group === null || stay.groups.includes(group))
	)
}

/** Who was in the lesson's class, and in its group, on its date. */
export function rosterOf<Member extends Stay>(enrolments: readonly Member[], lesson: Sitting): Member[] {
	return enrolments.filter((stay) => attends(stay, lesson))
}

/** Who can be marked in a lesson: its roster, and the former students whom a mark keeps in it. */
export function rosterOfLog<Member extends Enrolment, Former extends RosterMember>(
	enrolments: readonly Member[],
	lesson: Sitting,
	formerStudents: readonly Former[],
): (Member | Former)[] {
	const enrolled = rosterOf(enrolments, lesson)
	const isEnrolled = ({ studentId }: Former): boolean => enrolled.some((one) => one.studentId === studentId)
	return [...enrolled, ...formerStudents.filter((former) => !isEnrolled(former))]
}

/** The stays that put a student in a class, or in one group of it, at any time in a quarter. */
export function courseMembers<Member extends Stay>(
	enrolments: readonly Member[],
	group: string | null,
	{ start, end }: Pick<QuarterSpan, "start" | "end">,
): Member[] {
	return enrolments.filter(
		(stay) => stay.from <= end && attends(stay, { date: stay.from > start ? stay.from : start, group }),
	)
}

/** A teacher's own students in a class: all of it for its homeroom teacher, otherwise their groups. */
export function studentsTaught<Member extends Stay>(
	taught: TaughtClass,
	enrolments: readonly Member[],
	date: string,
): Member[] {
	const groups = taught.isHomeroom ? [null] : taught.subjects.map((subject) => subject.group)
	return enrolments.filter((stay) => groups.some((group) => attends(stay, { date, group })))
}
