import { schoolYearOn } from "@school-diary/core"
import type { VNode } from "preact"
import { z } from "zod"
import { hasLeft } from "../../accounts/sessions"
import { listQuarters } from "../../classes/calendar"
import { membersOf } from "../../classes/enrolments"
import { classesOfYear } from "../../classes/lookups"
import { schoolYearsOf } from "../../classes/schoolYears"
import { searchByName } from "../../office/names/search"
import { listPeople, type Listed } from "../../office/register/people"
import {
	Card,
	definePage,
	Field,
	Filter,
	LinkButton,
	pageNumber,
	pageOf,
	Pager,
	Select,
	Table,
	useVisit,
	type Visit,
} from "../kit"
import { LastDay } from "./fields"
import { NEW_STUDENT, NEW_TEACHER, PEOPLE, urlFor } from "./paths"
import { say } from "./texts"

const input = z.object({
	name: z.string().max(120).optional(),
	/** Teachers, leavers, or the id of a class. */
	among: z.string().optional(),
	page: pageNumber,
})
type Query = z.infer<typeof input>

/** Leavers are left out of lists, but are found by name. */
function peopleAsked({ school, today }: Visit, everyone: Listed[], { name, among }: Query): Listed[] {
	const now = school.clock()
	const members = among ? membersOf(school.db, among) : []
	const inClass = new Set(
		members.filter(({ until }) => (until ?? today) >= today).map((one) => one.studentId),
	)
	const people = everyone.filter((person) => {
		if (among === "leavers") return hasLeft(person, now)
		if (!name && hasLeft(person, now)) return false
		return among === "teachers" ? person.role === "teacher" : !among || inClass.has(person.id)
	})
	return name ? searchByName(people, name) : people
}

function Search({ name, among }: Query): VNode {
	const { school, today, format } = useVisit()
	const quarters = listQuarters(school.db)
	const classes = schoolYearsOf(quarters)
		.filter(({ year }) => year >= (schoolYearOn(quarters, today) ?? year))
		.map(({ year }) => ({
			group: `${year}–${year + 1}`,
			options: format
				.sorted(classesOfYear(school.db, year), (one) => one.name)
				.map((one) => ({ value: one.id, label: one.name })),
		}))
	const options = [
		{ value: "teachers", label: say.teachers() },
		{ value: "leavers", label: say.leavers() },
		...classes,
	]
	return (
		<Card>
			<Filter submit={say.find()}>
				<Field name="name" type="search" label={say.sought()} value={name} maxLength={120} />
				<Select name="among" label={say.among()} options={options} value={among} blank={say.everyone()} />
			</Filter>
		</Card>
	)
}

export const listPage = definePage({
	path: PEOPLE,
	input,
	answer(visit, query) {
		const { school, today, format, t } = visit
		const everyone = listPeople(school.db, today)
		const people = format.sorted(peopleAsked(visit, everyone, query), (person) => person.displayName)
		return {
			title: say.title(),
			actions: (
				<>
					<LinkButton to={NEW_STUDENT} label={say.addStudent()} look="main" />
					<LinkButton to={NEW_TEACHER} label={say.addTeacher()} />
				</>
			),
			body: (
				<>
					{everyone.length > 0 && <Search {...query} />}
					<Card title={people.length > 0 ? say.found({ count: people.length }) : undefined}>
						<Table
							label={say.title()}
							rows={pageOf(people, query.page)}
							empty={everyone.length > 0 ? say.nobody() : say.nobodyYet()}
							columns={[
								{
									title: say.name(),
									cell: (person) => (
										<>
											<a href={urlFor(person)}>{person.displayName}</a>{" "}
											<LastDay activeUntil={person.activeUntil} />
										</>
									),
								},
								{
									title: say.class(),
									kind: "nowrap",
									cell: (one) => t(one.role === "teacher" ? say.teacher() : one.className),
								},
								{ title: say.username(), cell: (one) => one.username },
							]}
						/>
						<Pager page={query.page} total={people.length} />
					</Card>
				</>
			),
		}
	},
})
