import { deviceSchema, userSchema } from "@school-diary/core"
import { z } from "zod"
import { create } from "zustand"
import { logError } from "../services/phone/errorLog"
import { newId, phonePorts } from "../services/phone/ports"
import { readStored } from "../services/phone/readStored"
import { storage } from "../services/phone/storage"
import { readSecret, writeSecret } from "../services/phone/vault"
import { SchoolEngine } from "../services/schoolEngine"
import { coalesce } from "../services/sync/coalesce"
import type { SessionEnd } from "../services/sync/connection"
import { KEY_ROOT } from "../services/sync/ports"
import { parseStored } from "./parseStored"

const accountSchema = z.object({
	/** As at sign-in. Sync keeps a fresher copy. */
	user: userSchema,
	deviceId: z.string(),
	status: z.enum(["active", "expired", "revoked"]),
})

/** The accounts on this phone: a teacher's, or those of a family's children. */
const sessionSchema = z.object({
	installationId: z.string(),
	accounts: z.array(accountSchema),
	currentId: z.string().nullable(),
	/** What the server last called this phone. A chosen name passes to a child who is added. */
	device: deviceSchema.pick({ name: true, isNameChosen: true }).optional(),
	/** What Sign-in tells of the last accounts to leave, until someone signs in. */
	lastSignOut: z.object({ isForWrongPasscodes: z.boolean(), unsent: z.int() }).optional(),
})
const tokensSchema = z.record(z.string(), z.string().nullable())

export type Account = z.infer<typeof accountSchema>
type Session = z.infer<typeof sessionSchema>

const SESSION_KEY = `${KEY_ROOT}/session`
const TOKENS_KEY = `${KEY_ROOT}.tokens`

const engines = new Map<string, SchoolEngine>()

export const useSession = create<Session>(() => ({ installationId: newId(), accounts: [], currentId: null }))

export function currentAccount({ accounts, currentId }: Session): Account | undefined {
	return accounts.find((account) => account.user.id === currentId) ?? accounts[0]
}

const storeSession = coalesce(async () => {
	const session = useSession.getState()
	const tokens = session.accounts.map(({ user }) => [user.id, engineOf(user.id).connection.token])
	await writeSecret(TOKENS_KEY, tokens.length > 0 ? JSON.stringify(Object.fromEntries(tokens)) : null)
	await storage.setItem(SESSION_KEY, JSON.stringify(session))
})

/** The change holds until the app closes even if it cannot be stored. */
export function changeSession(change: Partial<Session>): Promise<void> {
	useSession.setState(change)
	return storeSession().catch(logError)
}

export function engineOf(userId: string): SchoolEngine {
	const onSessionEnd = (status: SessionEnd): void =>
		void changeSession({
			accounts: useSession
				.getState()
				.accounts.map((account) => (account.user.id === userId ? { ...account, status } : account)),
		})
	const engine = engines.get(userId) ?? new SchoolEngine(userId, phonePorts, onSessionEnd)
	engines.set(userId, engine)
	return engine
}

export async function loadSession(): Promise<void> {
	const session = parseStored(SESSION_KEY, await readStored(SESSION_KEY), sessionSchema)
	// A keychain outlives an uninstall, so a new installation clears what it finds there.
	if (session === null) return changeSession({})

	const tokens = parseStored(TOKENS_KEY, await readSecret(TOKENS_KEY), tokensSchema) ?? {}
	for (const account of session.accounts) {
		const engine = engineOf(account.user.id)
		await engine.load()
		engine.connection.token = tokens[account.user.id] ?? null
		engine.connection.deviceId = account.deviceId
		if (engine.connection.token !== null) account.status = "active"
		else if (account.status === "active") account.status = "expired"
	}
	useSession.setState(session)
}
