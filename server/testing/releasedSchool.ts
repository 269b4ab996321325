import { readFileSync, writeFileSync } from "node:fs"
import { gunzipSync } from "node:zlib"
import { databaseIn } from "../plumbing/folder/dataFolder"
import { sampleSchool, scratchFolder } from "./eachTest"

const read = (name: string) => readFileSync(new URL(`./fixtures/release-0.1.0/${name}`, import.meta.url))

/** What release 0.1.0 issued and answered. The fixture's README describes its lessons. */
export const RELEASED = {
	...JSON.parse(String(read("school.json"))),
	answers: JSON.parse(String(read("answers.json"))),
}

/** A data folder just as release 0.1.0 left it, removed when the test ends. */
export function releasedFolder() {
	const folder = scratchFolder()
	writeFileSync(databaseIn(folder), gunzipSync(read("school.sqlite.gz")))
	return folder
}

/** The sample world on a copy of what release 0.1.0 stored, with this release's migrations applied. */
export async function releasedSchool(options: Parameters<typeof sampleSchool>[0] = {}) {
	const world = await sampleSchool({ file: databaseIn(releasedFolder()), sheets: null, ...options })
	return Object.assign(world, { passwordOf: (username: string) => RELEASED.accounts[username].password })
}
