import { heldIn, logSchema, sameField, SECOND } from "@school-diary/core"
import * as fc from "fast-check"
import { expect, test } from "vitest"
import { loadFiles } from "../../../server/testing/actions"
import { sampleSchool } from "../../../server/testing/eachTest"
import { logNotices } from "../school/logs/logNotices"
import { play, scheduleArbitrary } from "./testing/schedule"

const SCHEDULES = Number(process.env.SCHEDULES ?? 150)
const SEED = Number(process.env.SEED ?? 2027)
/** Two phones each know the server's clock to within a second, and each replaced stamp adds a millisecond. */
const CLOCK_DOUBT = 2 * SECOND + 200

const isText = (edit) => edit.field === "topic" || edit.field === "comment"

function mustWinOver(edit, other, mayChangeClocks) {
	if (isText(edit) && edit.saw.value === other.value) return true
	// A phone whose cache gave way may no longer hold the value that it replaces.
	if (edit.phone === other.phone && !edit.phone.hasEvicted) return edit.serial > other.serial
	return !mayChangeClocks && edit.time > other.time + CLOCK_DOUBT
}

function wasTold({ phone, lesson, ...lost }) {
	const conflicts = logNotices(phone.engine).find((notice) => notice.lesson.id === lesson.id)?.conflicts ?? []
	return conflicts.some((conflict) => sameField(conflict.lost, lost) && conflict.lost.value === lost.value)
}

test(
	`in ${SCHEDULES} schedules of faults nothing pending is lost, the latest edit of each field wins, its loser is told, phones converge and nothing applies twice`,
	{ timeout: 0 },
	async () => {
		const world = await sampleSchool()
		// Short quarters keep each phone's first sync small.
		await loadFiles(world, {
			"terms.csv": "year,term,start,end\n2026,2,2027-01-14,2027-01-15\n2026,3,2027-01-16,2027-01-30",
		})
		const sql = () => world.school.db.$client
		const startedAt = world.school.clock()
		const met = { saves: 0, losers: 0, restores: 0 }

		await fc.assert(
			fc.asyncProperty(scheduleArbitrary, async (schedule) => {
				world.setTime(startedAt)
				sql().exec(`delete from entry_history; delete from saves; delete from entries; delete from devices;
					update lessons set version = 0, topic = null, topic_edited_at = null, conflicts = null, log_status = 'incomplete'
					where version > 0`)
				const { phones, lessons, edits, pendingIds, restores } = await play(world, schedule)
				met.saves += pendingIds.size
				met.restores += restores

				const applied = sql().prepare("select client_id from saves").pluck().all()
				expect(applied).toEqual([...new Set(applied)])
				if (restores === 0) expect(applied).toEqual(expect.arrayContaining([...pendingIds]))

				for (const lesson of lessons) {
					const log = logSchema.parse(
						(await world.clientFor(phones[0].token).get(`/lessons/${lesson.id}/log`)).body,
					)
					const byStudent = (held) =>
						held && { ...held, entries: new Map(held.entries.map((entry) => [entry.studentId, entry])) }
					for (const { engine, errors } of phones) {
						expect([engine.outbox.items(), errors]).toEqual([[], []])
						const held = engine.cache.get("log", lesson.id)
						if (log.version === 0) expect(held?.version ?? 0).toBe(0)
						else expect(byStudent(held)).toEqual(byStudent(log))
					}

					// What was evicted from a phone and then lost by a restore has no copy left.
					const promised = edits.filter(
						(edit) => edit.lesson === lesson && edit.isPromised && !(restores && edit.phone.hasEvicted),
					)
					for (const edit of promised.filter((one) => heldIn(log, one).value !== one.value)) {
						const rivals = edits.filter(
							(other) => other.lesson === lesson && other !== edit && sameField(other, edit),
						)
						const { value, editedAt } = heldIn(log, edit)
						const about = `edit ${edit.serial} of ${edit.field} to ${edit.value} lost to ${value}`
						const winners = rivals.filter((other) => editedAt && other.value === value)
						expect(
							winners.some((winner) => !mustWinOver(edit, winner, schedule.mayChangeClocks)),
							about,
						).toBe(true)

						const wasReplacedKnowingly = rivals.some((other) =>
							other.phone === edit.phone
								? other.serial > edit.serial || (edit.phone.hasEvicted && schedule.mayChangeClocks)
								: other.value === edit.value || (other.saw.editedAt && other.saw.value === edit.value),
						)
						if (wasReplacedKnowingly) continue
						met.losers++
						expect(wasTold(edit), `${about}, untold`).toBe(true)
					}
				}
			}),
			{ seed: SEED, numRuns: SCHEDULES, endOnFailure: true },
		)
		console.log(
			`${met.saves} pending saves, ${met.losers} losers told and ${met.restores} restores in ${SCHEDULES} schedules from seed ${SEED}`,
		)
		expect(met.saves).toBeGreaterThan(SCHEDULES * 3)
		expect(Math.min(met.losers, met.restores)).toBeGreaterThan(SCHEDULES / 5)
	},
)
