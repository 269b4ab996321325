import { randomUUID } from "node:crypto"
import { once } from "node:events"
import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { toInstant, UNTOUCHED_MARK } from "@school-diary/core"
import WebSocket from "ws"
import { loadPaths } from "./loading"
import type { SampleSchool } from "./sampleSchool"

/** Loads files as the office would: `{ "students.csv": "username,name…" }`. */
export async function loadFiles(
	{ school }: Pick<SampleSchool, "school">,
	files: Record<string, string | Buffer>,
	options = {},
) {
	const folder = mkdtempSync(join(tmpdir(), "sheets-"))
	for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content)
	return loadPaths(school, [folder], options).finally(() => rmSync(folder, { recursive: true }))
}

export async function lessonsOn(client, date = "2027-01-18") {
	return (await client.get(`/diary?date=${date}`)).body.lessons
}

/** A save's body with these marks by username, stamped now. A bare number is a grade. */
export function saveOf(world: SampleSchool, marks: Record<string, number | object> = {}, rest = {}) {
	const editedAt = toInstant(world.school.clock())
	const entries = Object.entries(marks).map(([username, mark]) => ({
		...UNTOUCHED_MARK,
		studentId: world.user(username).id,
		editedAt,
		...(typeof mark === "number" ? { grade: mark } : mark),
	}))
	return { clientId: randomUUID(), baseVersion: 0, entries, ...rest }
}

/** Saves marks in a teacher's first lesson of a date, on the log's current version. */
export async function logLesson(world: SampleSchool, teacher, date: string, marks = {}, rest = {}) {
	const [lesson] = await lessonsOn(teacher, date)
	const baseVersion = (await teacher.get(`/lessons/${lesson.id}/log`)).body.version
	const reply = await teacher.put(`/lessons/${lesson.id}/log`, saveOf(world, marks, { baseVersion, ...rest }))
	if (reply.status !== 200) throw new Error(reply.body.message)
	return lesson
}

/** Follows a sync to its last page. */
export async function syncAll(client, since = "") {
	const views = {}
	for (let pages = 1, cursor = since; ; pages++) {
		const { body } = await client.get(`/sync?since=${cursor}`)
		Object.assign(views, body.views)
		cursor = body.cursor
		if (!body.more) return { ...body, views, pages }
	}
}

export async function openSocket(url: string, token?: string) {
	const socket = new WebSocket(`${url.replace("http", "ws")}/ws`)
	const events: string[] = []
	socket.on("message", (message) => events.push(JSON.parse(String(message)).type))
	const closed = once(socket, "close").then(([code]) => code)
	await once(socket, "open")
	socket.send(JSON.stringify({ token }))
	await Promise.race([once(socket, "message"), closed])
	/** Resolves once everything that the server sent before now has arrived. */
	const settled = () => {
		socket.ping()
		return once(socket, "pong")
	}
	return { socket, events, closed, settled }
}
