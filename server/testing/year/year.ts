import { addDays, schoolDate } from "@school-diary/core"
import { hasLeft } from "../../school/accounts/sessions"
import { ImportFailure } from "../loading"
import { Dice } from "../../wiring/demo/random"
import { Phone } from "../phone"
import type { SampleSchool } from "../sampleSchool"
import { loadRows } from "./smallSchool"

const PEOPLE = `select no, id, username, role, display_name as name, active_until as activeUntil from users order by no`
const LESSONS = `
	select l.id, l.date, l.period, l."group", l.version, l.retired, l.teacher_id as teacherId, l.start, l."end",
		l.class_group_id as classGroupId, c.name as className, l.subject_id as subjectId, s.name as subjectName,
		l.cancelled_at is not null as cancelled, l.planned_teacher_id is not null as isSubstitution,
		exists (select 1 from entries where lesson_no = l.no) as isTaught
	from lessons l
	join class_groups c on c.id = l.class_group_id
	join subjects s on s.id = l.subject_id
	order by l.no`

/** One random year of a school: what its steps choose from, and act through. */
export class Year {
	readonly dice: Dice
	/** Saves typed offline, which have yet to arrive. */
	readonly outbox = []
	/** What was done, to print when a check fails. */
	readonly story: string[] = []
	/** The lessons and students whose grades this step may have changed. */
	readonly regraded = new Set<string>()
	/** The subjects that this step merged away, and where their grades should now be. */
	readonly mergedInto = new Map<string, string>()
	/** The kinds of grade on which a gradebook and a family's Grades have been compared. */
	readonly gradesCompared = new Set<string>()
	/** Each has a `client` and, unless they have left, the `views` of a fresh sync. */
	people = []
	lessons = []
	private readonly devices = new Map()
	private lastLessonId?: string

	constructor(
		readonly world: SampleSchool,
		seed: number,
	) {
		this.dice = new Dice(seed)
	}

	get db() {
		return this.world.school.db
	}

	get now() {
		return this.world.school.clock()
	}

	get today() {
		return schoolDate(this.now)
	}

	get classNames() {
		return [...new Set(this.lessons.map(({ className }) => className))]
	}

	/** Reads the school again after a step, and gives each new or reopened account its phones. */
	async refresh() {
		const people = this.db.$client.prepare(PEOPLE).all()
		const needsPhones = (one) =>
			!this.devices.has(one.id) || (this.person(one.id).hasLeft && !hasLeft(one, this.now))
		for (const { id, username } of people.filter(needsPhones)) {
			const client = await this.world.as(username)
			this.devices.set(id, { client, phone: new Phone(client), idlePhone: new Phone(client) })
		}
		this.people = people.map((one) => ({
			...one,
			...this.devices.get(one.id),
			hasLeft: hasLeft(one, this.now),
		}))
		this.lessons = this.db.$client.prepare(LESSONS).all()
	}

	person(id: string) {
		return this.people.find((person) => person.id === id)
	}

	present(role?: string) {
		return this.people.filter((person) => !person.hasLeft && person.role === (role ?? person.role))
	}

	/** Throws `NoOccasion` when there is nothing to pick. */
	pick(items) {
		if (items.length === 0) throw new NoOccasion()
		return this.dice.pick(items)
	}

	/** Often the lesson last picked, since faults lie where changes meet. Otherwise mostly one near today. */
	pickLesson(suits = () => true) {
		const all = this.lessons.filter((lesson) => !lesson.retired && suits(lesson))
		const near = all.filter(({ date }) => date >= addDays(this.today, -5) && date <= addDays(this.today, 5))
		const last = this.dice.chance(55) && all.find(({ id }) => id === this.lastLessonId)
		const lesson = last || this.pick(near.length > 0 && this.dice.chance(85) ? near : all)
		this.lastLessonId = lesson.id
		return lesson
	}

	dateNear(before = 8, after = 4) {
		return addDays(this.today, this.dice.between(-before, after))
	}

	/** A text that this year has not used yet. */
	fresh(word: string) {
		return `${word}${this.story.length}`
	}

	/** Imports rows by sheet, and says whether that changed the school. */
	async load(sheets, options = {}) {
		this.story.push(`  ${JSON.stringify(sheets)}`)
		// The header counts transactions, even one that was rolled back.
		const contents = () => this.db.$client.serialize().subarray(100)
		const before = contents()
		try {
			return (await loadRows(this.world.school, sheets, options)).tally.size > 0
		} catch (error) {
			if (!(error instanceof ImportFailure)) throw error
			this.story.push(`  refused: ${error.problems.join(" ")}`)
			if (!before.equals(contents())) throw new Error("A refused import changed the school")
			return false
		}
	}

	/** As `load`, and checks that a second load changes nothing. */
	async loadTwice(sheets, options = {}) {
		const hasApplied = await this.load(sheets, options)
		if (await this.load(sheets, options)) throw new Error("A second load changed the school")
		return hasApplied
	}

	/** Calls the API as this person. A refusal is a fair answer; a crash or a malformed request is not. */
	async call({ client, username }, method: string, path: string, payload?: object) {
		const reply = await client[method](path, payload)
		this.story.push(
			`  ${username} ${method} ${path} ${JSON.stringify(payload)}: ${reply.body?.code ?? reply.status}`,
		)
		if (reply.status >= 500 || reply.status === 400) throw new Error(reply.body.message)
		return reply
	}
}

/** The school has nothing that a step could act on, so another is drawn. */
export class NoOccasion extends Error {}
