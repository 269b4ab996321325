import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { databaseIn } from "../plumbing/folder/dataFolder"
import { setOfficePassword } from "../school/office/clerks/accounts"
import { word } from "../school/office/phrases"
import { officeRecord } from "../school/office/tables"
import { BUILT } from "./commandLine"
import { CLERK } from "./officeClient"
import { startSampleSchool } from "./sampleSchool"

/** The sample school in a real data folder, listening, with the office's pages. `sheets: null` leaves it empty. */
export async function startOfficeSchool(options: Parameters<typeof startSampleSchool>[0] = {}) {
	const data = mkdtempSync(join(tmpdir(), "school-diary-"))
	const world = await startSampleSchool({
		file: databaseIn(data),
		office: { data, program: BUILT },
		...options,
	})
	await setOfficePassword(world.school, CLERK.username, CLERK.password)
	const { close } = world
	return Object.assign(world, {
		data,
		url: await world.listen(),
		/** The record of changes in English, oldest first, without the details under each line. */
		record: () =>
			world.school.db
				.select()
				.from(officeRecord)
				.all()
				.map(({ what }) => word(what, "en").split("\n")[0]),
		async close() {
			world.server.server.closeAllConnections()
			await close()
			rmSync(data, { recursive: true, force: true })
		},
	})
}
