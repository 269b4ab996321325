import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { onTestFinished } from "vitest"
import { officeClient } from "./officeClient"
import { startOfficeSchool } from "./officeSchool"
import { startSampleSchool } from "./sampleSchool"

/** The sample school, closed when the test ends. */
export async function sampleSchool(options?: Parameters<typeof startSampleSchool>[0]) {
	const world = await startSampleSchool(options)
	onTestFinished(world.close)
	return world
}

/** The sample school with the office's pages, and a clerk who has signed in to them in English. */
export async function sampleOffice(options?: Parameters<typeof startSampleSchool>[0]) {
	const world = await startOfficeSchool(options)
	onTestFinished(world.close)
	const clerk = officeClient(world.url)
	await clerk.signIn()
	return { world, clerk }
}

export function scratchFolder() {
	const folder = mkdtempSync(join(tmpdir(), "school-diary-"))
	onTestFinished(() => rmSync(folder, { recursive: true, force: true }))
	return folder
}
