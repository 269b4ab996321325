import { hash, randomBytes, randomUUID } from "node:crypto"
import { DAY, MINUTE, schoolDate } from "@school-diary/core"
import { eq, sql } from "drizzle-orm"
import type { School, Viewer } from "../../plumbing/context"
import { flatRows } from "../../plumbing/database/flatRows"
import { placeholders, prepared } from "../../plumbing/database/prepared"
import { Refusal } from "../../plumbing/http/refusal"
import { touch } from "../../plumbing/sync/changes"
import { catchUp, remembered, withMemory } from "../../plumbing/sync/memo"
import { users } from "../users/tables"
import { devices } from "./tables"

export type DeviceRow = typeof devices.$inferSelect
type NewDevice = Pick<
	typeof devices.$inferInsert,
	"userId" | "installationId" | "name" | "isNameChosen" | "platform"
>
type Session = Viewer & Pick<DeviceRow, "lastSeenAt" | "revoked"> & { activeUntil: string | null }

export const TOKEN_LIFE = 120 * DAY
/** "Last seen" is this coarse so that reads do not each cost a write. */
const SEEN_STEP = 10 * MINUTE

const SESSION = {
	no: users.no,
	id: users.id,
	role: users.role,
	activeUntil: users.activeUntil,
	deviceId: devices.id,
	lastSeenAt: devices.lastSeenAt,
	revoked: devices.revoked,
}
const byToken = prepared((db) =>
	flatRows(
		SESSION,
		db
			.select(SESSION)
			.from(devices)
			.innerJoin(users, eq(users.id, devices.userId))
			.where(eq(devices.tokenHash, sql.placeholder("tokenHash")))
			.prepare(),
	),
)
const markSeen = prepared((db) =>
	db
		.update(devices)
		.set(placeholders("lastSeenAt"))
		.where(eq(devices.id, sql.placeholder("id")))
		.prepare(),
)

/** Whatever ends a session, in any process, touches its account's `me`. */
const sessionOf = remembered<[string], Session>({
	max: 5000,
	key: (tokenHash) => tokenHash,
	until: (_tokenHash, { id }) => [[`user:${id}`, "me"]],
	read(db, tokenHash) {
		const [session] = byToken(db)({ tokenHash })
		// A restore forgets the tokens issued since the backup; their phones keep their data and sign in again.
		if (!session) throw new Refusal(401, "expired", "Sign in to continue.")
		return session
	},
})

/** By device, and those of them that `storeLastSeenTimes` has yet to store. */
const sightings = prepared(() => ({ times: new Map<string, number>(), unstored: new Set<string>() }))

function hashToken(token: string): string {
	return hash("sha256", token, "base64url")
}

/** Registers a device and returns its token, which is stored only as a hash. Call it inside `school.write`. */
export function openSession(
	{ db, clock }: School,
	described: NewDevice,
	heldId?: string,
): { token: string; device: DeviceRow } {
	const token = randomBytes(32).toString("base64url")
	const now = clock()
	const values = {
		...described,
		id: heldId ?? randomUUID(),
		tokenHash: hashToken(token),
		signedInAt: now,
		lastSeenAt: now,
	}
	const device = db
		.insert(devices)
		.values(values)
		.onConflictDoUpdate({ target: devices.id, set: values })
		.returning()
		.get()
	// The device's former token ends here.
	if (heldId) touch(db, `user:${device.userId}`, "me")
	return { token, device }
}

export function hasLeft({ activeUntil }: { activeUntil: string | null }, now: number): boolean {
	return activeUntil !== null && activeUntil < schoolDate(now)
}

/** The account that a token stands for, or a 401 that says why it no longer does. */
export function authenticate({ db, clock }: School, token: string): Viewer {
	const now = clock()
	catchUp({ db, clock })
	const found = withMemory(db, () => sessionOf(db, hashToken(token)))
	if (found.revoked || hasLeft(found, now)) {
		throw new Refusal(401, "revoked", "This device was signed out.")
	}
	const { times, unstored } = sightings(db)
	const unusedFor = now - Math.max(found.lastSeenAt, times.get(found.deviceId) ?? 0)
	if (unusedFor > TOKEN_LIFE) throw new Refusal(401, "expired", "Sign in again to continue.")
	if (unusedFor > SEEN_STEP) {
		times.set(found.deviceId, now)
		unstored.add(found.deviceId)
	}
	return found
}

/** Stores when devices were last seen, many in one write, so that no read waits for the disk. */
export async function storeLastSeenTimes({ db, write }: School): Promise<void> {
	const { times, unstored } = sightings(db)
	if (unstored.size === 0) return
	await write(() => {
		for (const id of unstored) markSeen(db).run({ id, lastSeenAt: times.get(id) })
		unstored.clear()
	})
}
