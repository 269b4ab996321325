import { chmodSync, readdirSync, readFileSync, truncateSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { DAY } from "@school-diary/core"
import { expect, test } from "vitest"
import { openDatabase } from "../database/open"
import { sampleSchool, scratchFolder } from "../testing/eachTest"
import { backUp, backUpDaily, restore } from "./backup"
import { openFolder } from "./dataFolder"

test("one backup is made a day, and the last 14 are kept", async () => {
	const [world, folder] = [await sampleSchool(), scratchFolder()]
	for (let half = 0; half < 32; half++) {
		await backUpDaily(world.school, folder)
		world.advance(DAY / 2)
	}
	const kept = readdirSync(join(folder, "backups"))
	expect([kept.length, kept[0], kept.at(-1)]).toEqual([
		14,
		"school-2027-01-20.sqlite",
		"school-2027-02-02.sqlite",
	])
})

test("nothing is overwritten, and a damaged or foreign file is not restored", async () => {
	const [world, folder, target] = [await sampleSchool(), scratchFolder(), scratchFolder()]
	const file = join(folder, "backup")
	await backUp(world.school.db, file)
	await expect(backUp(world.school.db, file)).rejects.toThrow("already exists")
	expect(() => restore(file, folder)).toThrow("is not empty")
	for (const damage of [
		() => truncateSync(file, 200_000),
		() => writeFileSync(file, "a letter"),
		() => writeFileSync(file, ""),
	]) {
		damage()
		expect(() => restore(file, target)).toThrow("not a School Diary backup")
		expect(readdirSync(target)).toEqual([])
	}
})

test("a database from a newer release is refused untouched", () => {
	const file = join(scratchFolder(), "school.sqlite")
	openDatabase(file)
		.$client.exec("insert into __drizzle_migrations (hash, created_at) values ('later', 9000000000000)")
		.close()
	const before = readFileSync(file)
	expect(() => openDatabase(file)).toThrow("newer release")
	expect(() => restore(file, scratchFolder())).toThrow("newer release")
	expect(readFileSync(file).equals(before)).toBe(true)
})

test("a folder that all users share is not taken as a data folder", () => {
	const shared = scratchFolder()
	chmodSync(shared, 0o1777)
	expect(() => openFolder(shared)).toThrow("shared with other users")
})
