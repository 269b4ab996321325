import { fieldsOfMark, heldIn, HOUR, MINUTE, SECOND } from "@school-diary/core"
import * as fc from "fast-check"
import { editFields, saveLog, shownLog } from "../../school/logs/logBook"
import { FATES, Simulation } from "./simulation"

const weighted = (weights) =>
	fc.constantFrom(...Object.entries(weights).flatMap(([value, weight]) => Array(weight).fill(value)))
const stepArbitrary = fc.record({
	action: weighted({
		edit: 12,
		save: 6,
		network: 18,
		wait: 4,
		sync: 2,
		calm: 1,
		kill: 2,
		fillStorage: 1,
		freeStorage: 1,
		evict: 1,
		expire: 1,
		signIn: 1,
		changeClock: 1,
		backUp: 1,
		restore: 1,
	}),
	device: fc.nat(2),
	lesson: fc.nat(1),
	pick: fc.noBias(fc.nat(599)),
	fate: fc.constantFrom(...FATES, "arrives", "arrives", "arrives"),
	/** The next step does not wait for this one's storage calls. */
	isRushed: fc.boolean(),
})
export const scheduleArbitrary = fc.record({
	skews: fc.tuple(...Array(3).fill(fc.constantFrom(0, 3 * SECOND, -7 * MINUTE, HOUR, -30 * HOUR))),
	mayChangeClocks: fc.constantFrom(false, false, true),
	mayRestore: fc.constantFrom(false, false, true),
	/** The first phone saves only at the very end, so its drafts outlive all that the others do. */
	holdsDrafts: fc.constantFrom(false, false, true),
	steps: fc.array(stepArbitrary, { minLength: 20, maxLength: 120, size: "max" }),
})

/** One tap or one text. A text is the edit's serial number, so it names the edit that it came from. */
function valuesToSet(pick, roster, serial) {
	const [kind, student, value] = [pick % 5, Math.floor(pick / 5) % 2, Math.floor(pick / 10)]
	if (kind === 0) return [{ field: "topic", value: serial }]
	const changes = [
		{ comment: serial },
		{ attendance: ["present", "absent", "late"][value % 3] },
		{ grade: [null, 2, 3, 4, 5][value % 5] },
		{ grade: 2 + (value % 4) },
	]
	return fieldsOfMark(roster[student].studentId, changes[kind - 1])
}

/** Runs the steps and then lets everything mend. Returns what the teachers did and were promised. */
export async function play(world, { skews, mayChangeClocks, mayRestore, holdsDrafts, steps }) {
	const simulation = new Simulation(world)
	const phones = []
	for (const skew of skews) phones.push(await simulation.phone("t.math", skew))
	const lessons = ["2027-01-16", "2027-01-18"].map(
		(date) => phones[0].engine.cache.get("day", date).lessons[0],
	)
	const roster = ["s0701", "s0702", "s0703"].map((name) => ({
		studentId: world.user(name).id,
		displayName: name,
	}))
	const edits = []
	const pendingIds = new Set()
	let backup = mayRestore && world.backUp()
	let restores = 0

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
			const values = valuesToSet(pick, roster, String(edits.length))
			const made = values.map((value) => ({
				...value,
				serial: edits.length,
				phone,
				lesson,
				time: simulation.time,
				saw: heldIn(shownLog(phone.engine, lesson.id), value),
			}))
			edits.push(...made)
			void editFields(phone.engine, lesson, values).then((isStored) =>
				made.forEach((edit) => (edit.isStored = isStored)),
			)
		},
		save(phone, lesson) {
			const { engine } = phone
			if (holdsDrafts && phone === phones[0]) return
			const onScreen = edits.filter(
				(edit) => edit.phone === phone && edit.lesson === lesson && !edit.mayBeGone,
			)
			const stop = engine.outbox.store.subscribe((items) =>
				Object.keys(items).forEach((id) => pendingIds.add(id)),
			)
			void saveLog(engine, lesson, roster)
				.then(
					() => onScreen.forEach((edit) => (edit.isPromised = true)),
					() => undefined,
				)
				.finally(stop)
		},
		network: (_phone, _lesson, { pick, fate }) => simulation.move(pick, fate),
		wait: (_phone, _lesson, { pick }) =>
			simulation.wait([300, 1500, 6 * SECOND, 40 * SECOND, 11 * MINUTE][pick % 5]),
		sync: (phone) => void phone.engine.sync(),
		calm: (phone) => (void phone.engine.sync(), simulation.flush()),
		kill: (phone, _lesson, { pick }) => (phone.callsLeft = pick % 6),
		fillStorage: (phone, _lesson, { pick }) =>
			Object.assign(phone, { capacity: pick % 3 ? phone.used : 0, hasEvicted: true }),
		freeStorage: (phone) => (phone.capacity = Infinity),
		async evict(phone) {
			phone.hasEvicted = true
			void phone.engine.cache.makeRoom()
			await simulation.settle()
			phone.life.isOver = true
		},
		expire: (phone) => phone.expire(),
		signIn: (phone) => phone.signIn(),
		changeClock: (phone, _lesson, { pick }) =>
			mayChangeClocks && (phone.skew += ((pick % 60) - 30) * 5 * MINUTE),
		backUp: () => (backup &&= world.backUp()),
		restore: () => backup && ++restores && world.restore(backup),
	}
	for (const step of steps) {
		// No two things happen in the same millisecond.
		world.advance(7)
		await actions[step.action](phones[step.device], lessons[step.lesson], step)
		if (!step.isRushed || phones.some(({ life }) => life.isOver)) await relaunchKilled()
	}

	await relaunchKilled()
	for (const phone of phones) await Object.assign(phone, { capacity: Infinity, callsLeft: Infinity }).signIn()
	await simulation.flush()
	if (holdsDrafts) {
		holdsDrafts = false
		for (const lesson of lessons) actions.save(phones[0], lesson)
	}
	for (let round = 0; round < 3; round++) {
		await simulation.flush()
		for (const phone of phones) void phone.engine.sync()
	}
	await simulation.flush()
	// What counts is what a phone still has after one more launch, before any network.
	for (const phone of phones) phone.launch()
	await simulation.settle()
	return { phones, lessons, edits, pendingIds, restores }
}
