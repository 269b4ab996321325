import { toInstant, type Device } from "@school-diary/core"
import { and, desc, eq, gte } from "drizzle-orm"
import type { School } from "../../plumbing/context"
import type { Db } from "../../plumbing/database/open"
import { touch } from "../../plumbing/sync/changes"
import { TOKEN_LIFE, type DeviceRow } from "./sessions"
import { devices } from "./tables"

export function toDevice(row: DeviceRow): Device {
	const { id, userId, name, isNameChosen, platform, revoked } = row
	const signedInAt = row.signedInAt === null ? null : toInstant(row.signedInAt)
	return {
		id,
		userId,
		name,
		isNameChosen,
		platform,
		signedInAt,
		lastSeenAt: toInstant(row.lastSeenAt),
		revoked,
	}
}

/** The devices that hold one of the account's slots, last seen first. */
export function activeDevices({ db, clock }: School, userId: string): DeviceRow[] {
	return db
		.select()
		.from(devices)
		.where(
			and(
				eq(devices.userId, userId),
				eq(devices.revoked, false),
				gte(devices.lastSeenAt, clock() - TOKEN_LIFE),
			),
		)
		.orderBy(desc(devices.lastSeenAt))
		.all()
}

/** Revokes one of a user's devices, or all of them, and returns those that it found. */
export function revokeDevices(db: Db, userId: string, deviceId?: string): DeviceRow[] {
	// Any news for the account makes its sockets check their tokens, so a revoked one closes at once.
	touch(db, `user:${userId}`, "me")
	return db
		.update(devices)
		.set({ revoked: true, pushToken: null })
		.where(and(eq(devices.userId, userId), deviceId === undefined ? undefined : eq(devices.id, deviceId)))
		.returning()
		.all()
}

export function storePushToken(db: Db, deviceId: string, pushToken: string | null): void {
	db.update(devices).set({ pushToken }).where(eq(devices.id, deviceId)).run()
}
