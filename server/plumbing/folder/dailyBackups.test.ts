import { copyFileSync, mkdirSync, readdirSync } from "node:fs"
import { join } from "node:path"
import { DAY } from "@school-diary/core"
import { expect, test } from "vitest"
import { DAMAGE } from "../../testing/damage"
import { scratchFolder } from "../../testing/eachTest"
import { releasedFolder } from "../../testing/releasedSchool"
import { SCHOOL_MORNING } from "../../testing/sampleSchool"
import { backupsIn } from "../database/upgrade"
import { backUp, restore } from "./backup"
import { backUpDaily, lastGoodBackup } from "./dailyBackups"
import { databaseIn } from "./dataFolder"

async function after16Days() {
	const folder = releasedFolder()
	const onDay = (day) =>
		backUpDaily(folder, Date.parse(SCHOOL_MORNING) + day * DAY, (file) => backUp(folder, file))
	for (let day = 0; day < 16; day += 0.5) await onDay(day)
	return { folder, onDay, kept: () => readdirSync(backupsIn(folder)) }
}

test("one backup is made a day, and the last 14 are kept", async () => {
	const kept = (await after16Days()).kept()
	expect([kept.length, kept[0], kept.at(-1)]).toEqual([
		14,
		"school-2027-01-20.sqlite",
		"school-2027-02-02.sqlite",
	])
})

test("14 days on a damaged database fail one by one, and replace no good backup", async () => {
	const { folder, onDay, kept } = await after16Days()
	const good = kept()
	DAMAGE["a zeroed page"](databaseIn(folder))
	for (let day = 16; day < 30; day++) await expect(onDay(day)).rejects.toThrow("damaged")
	expect(kept()).toEqual(good)
	expect(lastGoodBackup(folder).file).toBe(join(backupsIn(folder), "school-2027-02-02.sqlite"))
	for (const name of good) expect(() => restore(join(backupsIn(folder), name), scratchFolder())).not.toThrow()
})

test("today's backup is kept after a fast clock has dated all the others later", async () => {
	const { onDay, kept } = await after16Days()
	await onDay(-10)
	expect([kept().length, kept()[0]]).toEqual([14, "school-2027-01-08.sqlite"])
})

test("a copy that was never checked is not the last good backup", () => {
	const folder = releasedFolder()
	expect(lastGoodBackup(folder)).toBeNull()
	mkdirSync(backupsIn(folder))
	copyFileSync(databaseIn(folder), join(backupsIn(folder), "school-2027-01-17.sqlite"))
	expect(lastGoodBackup(folder)).toBeNull()
})
