import { idSchema, threadTextSchema, TITLE_LIMIT } from "@school-diary/core"
import type { VNode } from "preact"
import { z } from "zod"
import { hasLeft } from "../../accounts/sessions"
import { currentClasses, studentsOf } from "../../office/addressees"
import { writeAsOffice } from "../../office/mail"
import { searchByName } from "../../office/names/search"
import { BadValue } from "../../office/problems"
import { listPeople, type Listed } from "../../office/register/people"
import { findUser, fullTitle } from "../../users/users"
import {
	because,
	Card,
	Choices,
	Columns,
	defineForm,
	definePage,
	Field,
	Filter,
	Form,
	Hint,
	many,
	Notice,
	Select,
	TextArea,
	useVisit,
	type Section,
	type Visit,
} from "../kit"
import { PATHS } from "./paths"
import { say } from "./texts"

/** Each gets a thread of their own, in one transaction, for which teachers' saves wait. */
const MOST_RECIPIENTS = 200
const TEACHERS = "teachers"

/** `group` is a class's id, or the teachers. */
const searchSchema = z.object({ name: z.string().max(120).optional(), group: z.string().optional() })
type Search = z.infer<typeof searchSchema>

function peopleFound({ school, today }: Visit, { name = "", group }: Search): Listed[] {
	if (group && group !== TEACHERS)
		return studentsOf(
			school,
			currentClasses(school).filter(({ id }) => id === group),
			today,
		)
	const present = listPeople(school.db, today).filter((one) => !hasLeft(one, school.clock()))
	return group ? present.filter(({ role }) => role === "teacher") : searchByName(present, name)
}

function Finder({ name, group }: Search): VNode {
	const classes = currentClasses(useVisit().school).map((one) => ({ value: one.id, label: one.name }))
	return (
		<Columns>
			<Card title={say.toPerson()}>
				<Filter submit={say.find()}>
					<Field type="search" name="name" label={say.name()} value={name} maxLength={120} required />
				</Filter>
			</Card>
			<Card title={say.toMany()}>
				<Filter submit={say.next()}>
					<Select
						name="group"
						label={say.to()}
						options={[{ value: TEACHERS, label: say.teachers() }, ...classes]}
						value={group}
						blank
						required
					/>
				</Filter>
			</Card>
		</Columns>
	)
}

function Letter({ people, areTicked }: { people: Listed[]; areTicked: boolean }): VNode {
	return (
		<Card>
			<Form action={PATHS.write} submit={say.send()}>
				<Choices
					name="to"
					label={say.to()}
					options={people.map((one) => ({
						value: one.id,
						label: fullTitle(one, one.className ?? undefined),
					}))}
					value={areTicked ? people.map(({ id }) => id) : []}
					hint={people.length > 1 ? say.eachApart() : undefined}
					multiple
				/>
				<Field name="subject" label={say.subject()} maxLength={TITLE_LIMIT} required />
				<TextArea
					name="body"
					label={say.text()}
					hint={people.some(({ role }) => role === "student") ? say.sharedAccount() : undefined}
					required
				/>
				<Hint text={say.isFinal()} />
			</Form>
		</Card>
	)
}

const page = definePage({
	path: PATHS.write,
	input: searchSchema,
	answer(visit, search) {
		const hasAsked = Boolean(search.name ?? search.group)
		const people = hasAsked ? peopleFound(visit, search) : []
		if (people.length > 0 && people.length <= MOST_RECIPIENTS)
			return {
				title: say.write(),
				back: { title: say.others(), url: PATHS.write },
				body: <Letter people={people} areTicked={Boolean(search.group) || people.length === 1} />,
			}
		const cause = people.length === 0 ? say.nobody() : say.tooMany({ most: MOST_RECIPIENTS })
		return {
			title: say.write(),
			body: (
				<>
					{hasAsked && <Notice tone="caution">{visit.t(cause)}</Notice>}
					<Finder {...search} />
				</>
			),
		}
	},
})

const send = defineForm({
	path: PATHS.write,
	input: threadTextSchema.extend({
		to: many(idSchema)
			.refine((ids) => ids.length > 0, because(say.tickSomeone()))
			.refine((ids) => ids.length <= MOST_RECIPIENTS, because(say.tooMany({ most: MOST_RECIPIENTS }))),
	}),
	act({ school }, { to, subject, body }) {
		const people = [...new Set(to)].map((id) => findUser(school.db, id))
		const leaver = people.find((one) => hasLeft(one, school.clock()))
		if (leaver) throw new BadValue(say.hasLeft({ name: leaver.displayName }), "to")
		return {
			change: () => writeAsOffice(school, to, { subject, body }),
			notice:
				people.length > 3
					? say.sentToMany({ subject, count: people.length })
					: say.sentTo({ subject, name: people.map((one) => one.displayName) }),
			to: PATHS.conversations,
		}
	},
})

export const writeRoutes: Section["routes"] = [page, send]
