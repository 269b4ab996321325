import { HOUR, logSchema, MINUTE, SECOND } from "@school-diary/core"
import * as fc from "fast-check"
import { expect, test } from "vitest"
import { loadFiles } from "../../../server/testing/actions"
import { sampleSchool } from "../../../server/testing/eachTest"
import { editMark, editText, saveLog, shownLog } from "./logBook"
import { FATES, Simulation } from "./testing/simulation"

const SCHEDULES = Number(process.env.SCHEDULES ?? 150)
const SEED = Number(process.env.SEED ?? 2027)
/** Two phones each know the server's clock to within a second, and each replaced stamp adds a millisecond. */
const CLOCK_DOUBT = 2 * SECOND + 200

const weighted = (weights) =>
	fc.constantFrom(...Object.entries(weights).flatMap(([value, weight]) => Array(weight).fill(value)))
const stepArbitrary = fc.record({
	action: weighted({
		edit: 10,
		save: 6,
		network: 16,
		wait: 4,
		sync: 2,
		kill: 2,
		fillStorage: 1,
		freeStorage: 1,
		expire: 1,
		signIn: 1,
		changeClock: 1,
	}),
	device: fc.nat(2),
	lesson: fc.nat(1),
	pick: fc.nat(59),
	fate: fc.constantFrom(...FATES, "arrives", "arrives", "arrives"),
	/** The next step does not wait for this one's storage calls. */
	isRushed: fc.boolean(),
})
const scheduleArbitrary = fc.record({
	skews: fc.tuple(...Array(3).fill(fc.constantFrom(0, 3 * SECOND, -7 * MINUTE, HOUR, -30 * HOUR))),
	mayChangeClocks: fc.constantFrom(false, false, true),
	steps: fc.array(stepArbitrary, { minLength: 20, maxLength: 120, size: "max" }),
})

/** Each edit writes its own serial number, so a value in a log names the edit that it came from. */
const serialIn = (log, target) =>
	(target === "topic" ? log.topic : log.entries.find((entry) => entry.studentId === target)?.comment) ?? null

/** Runs the steps and then lets everything mend. Returns what the teachers did and were promised. */
async function play(world, { skews, mayChangeClocks, steps }) {
	const simulation = new Simulation(world)
	const phones = []
	for (const skew of skews) phones.push(await simulation.phone("t.math", skew))
	const lessons = ["2027-01-16", "2027-01-18"].map(
		(date) => phones[0].replica.cache.get("day", date).lessons[0],
	)
	const roster = ["s0701", "s0702", "s0703"].map((name) => ({
		studentId: world.user(name).id,
		displayName: name,
	}))
	const edits = []
	const pendingIds = new Set()

	async function relaunchKilled() {
		await simulation.settle()
		for (const phone of phones.filter(({ life }) => life.isOver)) {
			// A draft edit that had not reached the storage may be gone, and nothing was promised of it.
			for (const edit of edits) if (edit.phone === phone && !edit.isStored) edit.mayBeGone = true
			phone.launch()
		}
		await simulation.settle()
	}

	const actions = {
		edit(phone, lesson, { pick }) {
			const target = roster[pick % 4]?.studentId ?? "topic"
			const serial = String(edits.length)
			const edit = {
				serial,
				phone,
				lesson,
				target,
				time: simulation.time,
				replaced: serialIn(shownLog(phone.replica, lesson.id), target),
			}
			edits.push(edit)
			const storing =
				target === "topic"
					? editText(phone.replica, lesson, target, serial)
					: editMark(phone.replica, lesson, target, { grade: 2 + (pick % 3), comment: serial })
			void storing.then((isStored) => (edit.isStored = isStored))
		},
		save(phone, lesson) {
			const { replica } = phone
			const onScreen = edits.filter(
				(edit) => edit.phone === phone && edit.lesson === lesson && !edit.mayBeGone,
			)
			const stop = replica.outbox.shelf.store.subscribe((items) =>
				Object.keys(items).forEach((id) => pendingIds.add(id)),
			)
			void saveLog(replica, lesson, roster)
				.then(
					() => onScreen.forEach((edit) => (edit.isPromised = true)),
					() => undefined,
				)
				.finally(stop)
		},
		network: (_phone, _lesson, { pick, fate }) => simulation.move(pick, fate),
		wait: (_phone, _lesson, { pick }) =>
			simulation.wait([300, 1500, 6 * SECOND, 40 * SECOND, 11 * MINUTE][pick % 5]),
		sync: (phone) => void phone.replica.sync(),
		kill: (phone, _lesson, { pick }) => (phone.callsLeft = pick % 6),
		fillStorage: (phone, _lesson, { pick }) =>
			Object.assign(phone, { capacity: pick % 3 ? phone.used : 0, hasBeenFull: true }),
		freeStorage: (phone) => (phone.capacity = Infinity),
		expire: (phone) => phone.expire(),
		signIn: (phone) => phone.signIn(),
		changeClock: (phone, _lesson, { pick }) => mayChangeClocks && (phone.skew += (pick - 30) * 5 * MINUTE),
	}
	for (const step of steps) {
		await actions[step.action](phones[step.device], lessons[step.lesson], step)
		if (!step.isRushed || phones.some(({ life }) => life.isOver)) await relaunchKilled()
	}

	await relaunchKilled()
	for (const phone of phones) await Object.assign(phone, { capacity: Infinity, callsLeft: Infinity }).signIn()
	for (let round = 0; round < 2; round++) {
		await simulation.flush()
		for (const phone of phones) void phone.replica.sync()
	}
	await simulation.flush()
	// What counts is what a phone still has after one more launch, before any network.
	for (const phone of phones) phone.launch()
	await simulation.settle()
	return { phones, lessons, edits, pendingIds }
}

function mustWinOver(edit, other, mayChangeClocks) {
	if (edit.replaced === other.serial) return true
	// A phone whose cache gave way may no longer hold the value that it replaces.
	if (edit.phone === other.phone && !edit.phone.hasBeenFull) return Number(edit.serial) > Number(other.serial)
	return !mayChangeClocks && edit.time > other.time + CLOCK_DOUBT
}

test(
	`in ${SCHEDULES} schedules of faults nothing pending is lost, the latest edit wins, phones converge and nothing applies twice`,
	{ timeout: 0 },
	async () => {
		const world = await sampleSchool()
		// Short quarters keep each phone's first sync small.
		await loadFiles(world, {
			"terms.csv": "year,term,start,end\n2026,2,2027-01-14,2027-01-15\n2026,3,2027-01-16,2027-01-30",
		})
		const sql = world.school.db.$client
		const startedAt = world.school.clock()
		let savesChecked = 0

		await fc.assert(
			fc.asyncProperty(scheduleArbitrary, async (schedule) => {
				world.setTime(startedAt)
				sql.exec(`delete from entry_history; delete from saves; delete from entries; delete from devices;
				update lessons set version = 0, topic = null, topic_edited_at = null, log_status = 'incomplete' where version > 0`)
				const { phones, lessons, edits, pendingIds } = await play(world, schedule)

				const applied = sql.prepare("select client_id from saves").pluck().all()
				expect(applied).toEqual([...new Set(applied)])
				expect(applied).toEqual(expect.arrayContaining([...pendingIds]))
				savesChecked += pendingIds.size

				for (const lesson of lessons) {
					const log = logSchema.parse(
						(await world.clientFor(phones[0].token).get(`/lessons/${lesson.id}/log`)).body,
					)
					const byStudent = (held) =>
						held && { ...held, entries: new Map(held.entries.map((entry) => [entry.studentId, entry])) }
					for (const { replica } of phones) {
						expect(replica.outbox.items()).toEqual([])
						expect(byStudent(replica.cache.get("log", lesson.id))).toEqual(
							log.version > 0 ? byStudent(log) : undefined,
						)
					}
					for (const edit of edits.filter((made) => made.lesson === lesson && made.isPromised)) {
						const winner = edits[serialIn(log, edit.target)]
						expect(
							winner && !mustWinOver(edit, winner, schedule.mayChangeClocks),
							`edit ${edit.serial} lost to ${winner?.serial}`,
						).toBe(true)
					}
				}
			}),
			{ seed: SEED, numRuns: SCHEDULES, endOnFailure: true },
		)
		console.log(`${savesChecked} pending saves in ${SCHEDULES} schedules from seed ${SEED}`)
		expect(savesChecked).toBeGreaterThan(SCHEDULES * 3)
	},
)
