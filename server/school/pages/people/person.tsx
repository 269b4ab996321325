import { addDays, groupBy } from "@school-diary/core"
import type { VNode } from "preact"
import { z } from "zod"
import { activeDevices } from "../../accounts/devices"
import { hasLeft } from "../../accounts/sessions"
import { stayOn, staysOf } from "../../classes/enrolments"
import { readContextOf } from "../../classes/readContext"
import { classesTaught } from "../../classes/teaching"
import { lastMove, placeName, unbrokenStays } from "../../office/register/people"
import { listBatches, stillWorking } from "../../office/slips/batches"
import { findUser, type UserRow } from "../../users/users"
import {
	Card,
	Checkbox,
	Columns,
	definePage,
	Facts,
	Field,
	Form,
	Hint,
	inSection,
	LinkButton,
	SLIPS_PAGE,
	Table,
	urlOf,
	useVisit,
} from "../kit"
import { PATHS as MONEY } from "../money/paths"
import { LastDay, NameFields, PlaceFields } from "./fields"
import {
	DETAILS,
	END,
	FIRST_DAY,
	MOVE,
	PEOPLE,
	PERSON,
	RESET,
	UNDO_END,
	UNDO_MOVE,
	urlFor,
	USERNAME,
} from "./paths"
import { say } from "./texts"

interface OfPerson {
	person: UserRow
}

function Teaching({ person }: OfPerson): VNode {
	const { school, format, t } = useVisit()
	const classes = format.sorted(
		classesTaught(readContextOf(school, { ...person, deviceId: "" })),
		({ name }) => name,
	)
	const courses = classes.flatMap(({ name, subjects }) =>
		subjects.map((subject) => ({ name, subject: subject.name })),
	)
	const subjects = [...groupBy(courses, ({ subject }) => subject)].map(([subject, own]) => (
		<p>{`${subject}: ${t([...new Set(own.map(({ name }) => name))])}`}</p>
	))
	const led = classes.filter(({ isHomeroom }) => isHomeroom).map(({ name }) => name)
	return (
		<Facts
			facts={[
				[say.teaches(), subjects.length > 0 ? subjects : t(null)],
				[say.homeroom(), t(led) || t(null)],
			]}
		/>
	)
}

function Summary({ person }: OfPerson): VNode {
	const { school, today, t } = useVisit()
	const stay = stayOn(school.db, person.id, today)
	return (
		<Card>
			<Facts
				facts={[
					stay ? [say.class(), placeName(stay)] : [say.role(), t(say[person.role]())],
					[say.username(), person.username],
				]}
			/>
			{person.role === "teacher" && <Teaching person={person} />}
			{person.activeUntil && (
				<p>
					<LastDay activeUntil={person.activeUntil} />
				</p>
			)}
		</Card>
	)
}

function Stays({ person }: OfPerson): VNode {
	const { school, format, t } = useVisit()
	const held = staysOf(school.db, person.id)
	const stays = unbrokenStays(held)
	const [last, move] = [stays.at(-1), lastMove(held)]
	return (
		<Card title={say.stays()}>
			<Table
				label={say.stays()}
				rows={stays}
				empty={null}
				columns={[
					{ title: say.class(), cell: placeName },
					{ title: say.firstDay(), cell: ({ from }) => format.fullDate(from) },
					{ title: say.lastDay(), cell: ({ until }) => t(until && format.fullDate(until)) },
				]}
			/>
			{move && (
				<Form
					action={urlFor(person, UNDO_MOVE)}
					hidden={{ from: move.joined.from }}
					submit={say.undoMove({ place: placeName(move.joined) })}
					look="plain"
				/>
			)}
			{last && last.from === held.at(-1)?.from && (
				<Form action={urlFor(person, FIRST_DAY)} submit={say.correctDate()} look="plain">
					<Field
						name="from"
						type="date"
						label={say.firstDayIn({ place: placeName(last) })}
						value={last.from}
						required
					/>
				</Form>
			)}
		</Card>
	)
}

function Move({ person }: OfPerson): VNode {
	const { school, today } = useVisit()
	const tomorrow = addDays(today, 1)
	const isBack = hasLeft(person, school.clock())
	return (
		<Card title={isBack ? say.readmit() : say.moveTitle()}>
			<Form action={urlFor(person, MOVE)} submit={isBack ? say.readmit() : say.move()} look="plain">
				<PlaceFields stay={stayOn(school.db, person.id, tomorrow)} from={tomorrow} />
			</Form>
		</Card>
	)
}

function Details({ person }: OfPerson): VNode {
	return (
		<Card title={say.details()}>
			<Form action={urlFor(person, DETAILS)} submit={say.save()} look="plain">
				<NameFields name={person.displayName} locale={person.locale} />
			</Form>
			<Form action={urlFor(person, USERNAME)} submit={say.changeUsername()} look="plain">
				<Field
					name="username"
					label={say.username()}
					hint={say.passwordStays()}
					value={person.username}
					required
				/>
			</Form>
		</Card>
	)
}

function Access({ person }: OfPerson): VNode {
	const { school, format } = useVisit()
	if (hasLeft(person, school.clock()))
		return (
			<Card title={say.access()}>
				<Hint text={say.accountClosed()} />
			</Card>
		)
	return (
		<Card title={say.access()}>
			<Table
				label={say.access()}
				rows={activeDevices(school, person.id)}
				empty={say.noDevices()}
				columns={[
					{ title: say.device(), cell: ({ name }) => name },
					{ title: say.lastSeen(), cell: ({ lastSeenAt }) => format.moment(lastSeenAt) },
				]}
			/>
			<Form action={urlFor(person, RESET)} submit={say.reset()} look="plain">
				<Checkbox name="agreed" label={say.agreeToReset()} required />
			</Form>
		</Card>
	)
}

function Leaving({ person }: OfPerson): VNode {
	return (
		<Card title={say.leaving()}>
			<Form action={urlFor(person, END)} submit={say.end()} look="danger">
				<Field
					name="until"
					type="date"
					label={say.lastDay()}
					hint={say.afterLastDay()}
					value={person.activeUntil}
					required
				/>
			</Form>
			{person.activeUntil && <Form action={urlFor(person, UNDO_END)} submit={say.undoEnd()} look="plain" />}
		</Card>
	)
}

/** The slip that was issued to this person alone, for as long as it is kept and signs in. */
function OwnSlip({ person }: OfPerson): VNode | null {
	const visit = useVisit()
	const batch = listBatches(visit.tools.data).find(
		(one) =>
			one.issued.length === 1 &&
			one.issued[0]?.userNo === person.no &&
			stillWorking(visit.school, one).length > 0,
	)
	if (!batch) return null
	return (
		<a class="button main" href={inSection(visit, SLIPS_PAGE, batch.id)} target="_blank">
			{visit.t(say.openSlip())}
		</a>
	)
}

export const personPage = definePage({
	path: PERSON,
	input: z.object({ id: z.string() }),
	answer({ school }, { id }) {
		const person = findUser(school.db, id)
		const isStudent = person.role === "student"
		return {
			title: person.displayName,
			back: { title: say.title(), url: PEOPLE },
			actions: (
				<>
					<OwnSlip person={person} />
					{isStudent && <LinkButton to={urlOf(MONEY.student, { id })} label={say.invoices()} />}
				</>
			),
			body: (
				<Columns>
					<div class="stack">
						<Summary person={person} />
						<Access person={person} />
						<Details person={person} />
					</div>
					<div class="stack">
						{isStudent && <Stays person={person} />}
						{isStudent && <Move person={person} />}
						<Leaving person={person} />
					</div>
				</Columns>
			),
		}
	},
})
