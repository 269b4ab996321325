import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { onTestFinished } from "vitest"
import { startSampleSchool } from "./sampleSchool"

/** The sample school, closed when the test ends. */
export async function sampleSchool(options?: Parameters<typeof startSampleSchool>[0]) {
	const world = await startSampleSchool(options)
	onTestFinished(world.close)
	return world
}

export function scratchFolder() {
	const folder = mkdtempSync(join(tmpdir(), "school-diary-"))
	onTestFinished(() => rmSync(folder, { recursive: true, force: true }))
	return folder
}
