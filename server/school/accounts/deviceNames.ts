import { DEVICE_NAME_LIMIT, type SignIn } from "@school-diary/core"
import { and, desc, eq, sql } from "drizzle-orm"
import type { School } from "../../plumbing/context"
import type { Db } from "../../plumbing/database/open"
import { found } from "../../plumbing/http/refusal"
import { activeDevices } from "./devices"
import type { DeviceRow } from "./sessions"
import { devices } from "./tables"

/** The name on one line, and numbered if one of the others has it: "iPhone (2)". */
function toldApart(name: string, others: readonly DeviceRow[]): string {
	const taken = new Set(others.map((other) => other.name.toLowerCase()))
	const wanted = name.replace(/\s+/g, " ")
	let free = wanted
	for (let number = 2; taken.has(free.toLowerCase()); number++) {
		const ending = ` (${number})`
		free = wanted.replace(/ \(\d\)$/, "").slice(0, DEVICE_NAME_LIMIT - ending.length) + ending
	}
	return free
}

/** This installation's latest device, signed out or not. */
function latestOf(db: Db, userId: string, installationId: string): DeviceRow | undefined {
	return db
		.select()
		.from(devices)
		.where(and(eq(devices.userId, userId), eq(devices.installationId, installationId)))
		.orderBy(desc(sql`rowid`))
		.get()
}

/** A device that signs in again keeps a name that a person gave it, and the number after a default one. */
export function nameAtSignIn(
	db: Db,
	userId: string,
	{ installationId, deviceName, isNameChosen = false }: SignIn,
	others: readonly DeviceRow[],
): Pick<DeviceRow, "name" | "isNameChosen"> {
	const earlier = installationId === undefined ? undefined : latestOf(db, userId, installationId)
	const isKept =
		earlier && (earlier.isNameChosen || (!isNameChosen && earlier.name.startsWith(`${deviceName} (`)))
	const wanted = isKept ? earlier : { name: deviceName, isNameChosen }
	return { name: toldApart(wanted.name, others), isNameChosen: wanted.isNameChosen }
}

/** Call it inside `school.write`. */
export function renameDevice(school: School, userId: string, deviceId: string, name: string): DeviceRow {
	const active = activeDevices(school, userId)
	const device = found(
		active.find(({ id }) => id === deviceId),
		"device",
	)
	const others = active.filter((other) => other !== device)
	return school.db
		.update(devices)
		.set({ name: toldApart(name, others), isNameChosen: true })
		.where(eq(devices.id, device.id))
		.returning()
		.get()
}
