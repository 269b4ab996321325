import { readdirSync, statSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { DAY, HOUR } from "@school-diary/core"
import { expect, onTestFinished, test } from "vitest"
import { databaseIn } from "../../../plumbing/folder/dataFolder"
import { BUILT } from "../../../testing/commandLine"
import { sampleSchool, scratchFolder } from "../../../testing/eachTest"
import { resetPassword } from "../accounts"
import { listBatches, openBatch, readBatch, sweepBatches } from "../slips/batches"
import { importJob, tablesOfRows } from "./importJob"
import { createRunner } from "./runApart"

const rows = {
	teachers: [
		{ username: "n1", name: "Aliyev Sardor" },
		{ username: "n2", name: "Ёқубова Нилуфар" },
	],
}

async function start(program = BUILT) {
	const data = scratchFolder()
	const world = await sampleSchool({ file: databaseIn(data) })
	const closing = new AbortController()
	onTestFinished(() => closing.abort())
	return { world, data, runApart: createRunner(world.school, data, program, closing.signal) }
}

test("an import run apart stores what was previewed, and nothing else", async () => {
	const { world, data, runApart } = await start()
	const preview = await runApart(importJob, { source: { rows }, dryRun: true })
	expect([preview.report.outcome, listBatches(data)]).toEqual(["previewed", []])

	const { fingerprint } = preview.report
	const other = { files: [{ name: "Учителя.csv", bytes: Buffer.from("Логин;ФИО\nn1;Aliyev Sardor") }] }
	expect((await runApart(importJob, { source: other, fingerprint })).report.outcome).toBe("refused")
	expect(world.user("n1")).toBeUndefined()
	expect((await runApart(importJob, { source: { rows }, fingerprint })).report.outcome).toBe("stored")
	expect(world.user("n2").displayName).toBe("Ёқубова Нилуфар")
})

test("kept slips are private, leave out a password that was reset, and go a week after they are opened", async () => {
	const { world, data, runApart } = await start()
	const { school } = world
	const { slipsId } = await runApart(importJob, { source: { rows } })
	const batch = readBatch(data, slipsId)
	expect(Math.abs(batch.madeAt - school.clock())).toBeLessThan(HOUR)
	expect(statSync(join(data, "slips", `${slipsId}.json`)).mode & 0o077).toBe(0)
	expect(readBatch(data, `../slips/${slipsId}`)).toBeUndefined()

	world.advance(30 * DAY)
	sweepBatches(school, data)
	expect(listBatches(data)).toHaveLength(1)
	await resetPassword(school, "n1")
	expect(openBatch(school, data, batch).map((slip) => slip.username)).toEqual(["n2"])
	world.advance(8 * DAY)
	sweepBatches(school, data)
	expect(readdirSync(join(data, "slips"))).toEqual([])
})

test("a column that one row of a form leaves out is not emptied by another row having it", () => {
	const tables = tablesOfRows({
		teachers: [
			{ username: "a", until: null },
			{ username: "b", until: undefined },
		],
	})
	expect(tables.map((table) => table.rows.flat())).toEqual([
		["username", "until", "a", ""],
		["username", "b"],
	])
})

test("a job that the program lacks fails with its cause, and the next one runs", async () => {
	const { runApart } = await start()
	await expect(runApart({ name: "unknown", changesSchool: true }, null)).rejects.toThrow("no job named")
	expect((await runApart(importJob, { source: { rows: {} } })).report.outcome).toBe("stored")
})

test("imports wait their turn, and those beyond a few are told to come back", async () => {
	const { runApart } = await start()
	const sent = await Promise.allSettled(
		Array.from({ length: 9 }, () => runApart(importJob, { source: { rows } })),
	)
	const busy = expect.stringContaining("Try again in a minute")
	expect(sent.map(({ value, reason }) => value?.usernames.length ?? reason.message)).toEqual([
		2,
		0,
		0,
		0,
		0,
		0,
		0,
		busy,
		busy,
	])
})

test("a process that dies fails its own job alone", async () => {
	const program = join(scratchFolder(), "mortal.mjs")
	writeFileSync(
		program,
		`process.on("message", ({ input }) => input === "die" ? process.exit(9) : process.send({ answer: { result: process.pid }, memory: 0 }))`,
	)
	const { runApart } = await start(program)
	const first = await runApart(importJob, "live")
	expect(await runApart(importJob, "live")).toBe(first)
	await expect(runApart(importJob, "die")).rejects.toThrow("ended with 9")
	expect(await runApart(importJob, "live")).not.toBe(first)
})
