import { DEVICE_NAME_LIMIT, okSchema, signedInSchema, type SignIn } from "@school-diary/core"
import { Platform } from "react-native"
import { defaultDeviceName } from "../services/phone/device"
import { clearErrorLog, logUnlessExpected } from "../services/phone/errorLog"
import { phonePorts } from "../services/phone/ports"
import { schoolChannel } from "../services/school/pushChannel"
import { countUnsent } from "../services/school/unsent"
import { ask } from "../services/sync/failure"
import { lock, PASSCODE_TRIES, storePasscode, tryPasscode, useLock } from "./lock"
import { resetPlace } from "./place"
import { changeSession, engineOf, useSession, type Account } from "./session"

export type Credentials = Pick<SignIn, "username" | "password" | "revokeDeviceId">

/** Frees the device's slot if the server can be reached. Nothing waits for it. */
function releaseDevice(deviceId: string, token: string | null): void {
	if (token !== null)
		ask(phonePorts.transport, { method: "DELETE", path: `/devices/${deviceId}`, token }, okSchema).catch(
			logUnlessExpected,
		)
}

/** Erases these accounts' tokens and saved data. Their unsent work stays, for when they sign in again. */
export async function signOut(leaving: readonly Account[]): Promise<void> {
	const ids = leaving.map(({ user }) => user.id)
	for (const { user, deviceId } of leaving) releaseDevice(deviceId, engineOf(user.id).connection.token)
	const accounts = useSession.getState().accounts.filter(({ user }) => !ids.includes(user.id))
	const lastSignOut = {
		isForWrongPasscodes: (useLock.getState().passcode?.wrongTries ?? 0) >= PASSCODE_TRIES,
		unsent: countUnsent(ids.map(engineOf)),
	}
	if (leaving.length > 0) useSession.setState({ accounts, lastSignOut })
	// Stored last, so that a kill in between leaves no data that belongs to no account.
	await Promise.all(ids.map((id) => engineOf(id).erase())).finally(() => changeSession({}))
	if (useSession.getState().accounts.length > 0) return
	await storePasscode(null)
	await changeSession({ device: undefined })
	// An error's message can quote what its user read or typed.
	if (leaving.length > 0) await clearErrorLog()
}

export function signOutEveryAccount(): Promise<void> {
	return signOut(useSession.getState().accounts)
}

/** Takes the accounts in turn, and stops at the first that the server does not sign out. */
export async function signOutAllDevices(leaving: readonly Account[]): Promise<void> {
	for (const account of leaving) {
		const token = engineOf(account.user.id).connection.requireToken()
		// Not through the account's connection, which drops its answers once the socket tells of the revocation.
		await ask(phonePorts.transport, { method: "POST", path: "/auth/logout-all", token }, okSchema)
		await signOut([account])
	}
}

/** With every account on it revoked, the phone is free for whoever signs in next. */
export function isPhoneGivenUp(accounts: readonly Account[]): boolean {
	return accounts.every(({ status }) => status === "revoked")
}

function describeThisPhone(): Omit<SignIn, keyof Credentials> {
	const { installationId, accounts, device } = useSession.getState()
	const staying = isPhoneGivenUp(accounts) ? [] : accounts
	const chosenName = staying.length > 0 && device?.isNameChosen ? device.name : null
	return {
		installationId,
		deviceName: chosenName ?? defaultDeviceName().slice(0, DEVICE_NAME_LIMIT),
		isNameChosen: chosenName !== null,
		platform: Platform.OS,
		alongside: staying.map(({ user: { id, role } }) => ({ id, role })),
	}
}

/** `hasShownPasscode`: whoever signs in has just entered this phone's passcode. */
export async function signIn(credentials: Credentials, hasShownPasscode: boolean): Promise<void> {
	const { token, user, device } = await ask(
		phonePorts.transport,
		{ method: "POST", path: "/auth/login", body: { ...credentials, ...describeThisPhone() } },
		signedInSchema,
	)

	const before = useSession.getState().accounts
	const isNewcomer = before.every((held) => held.user.id !== user.id)
	const isAddedChild = hasShownPasscode && [{ user }, ...before].every((held) => held.user.role === "student")
	// The earlier owner's data and passcode go together, so that a new passcode opens nothing of theirs.
	if (isNewcomer && !isAddedChild && isPhoneGivenUp(before)) await signOut(before)

	const engine = engineOf(user.id)
	await engine.load()
	engine.connection.token = token
	engine.connection.deviceId = device.id
	if (isNewcomer) resetPlace()
	if (isNewcomer && !hasShownPasscode) lock()
	const { accounts } = useSession.getState()
	const account: Account = { user, deviceId: device.id, status: "active" }
	await changeSession({
		accounts: isNewcomer
			? [...accounts, account]
			: accounts.map((held) => (held.user.id === user.id ? account : held)),
		currentId: user.id,
		device: { name: device.name, isNameChosen: device.isNameChosen },
		lastSignOut: undefined,
	})
	schoolChannel(engine).register(device.id).catch(logUnlessExpected)
}

/** Whether the code is right. The last wrong try signs every account out. */
export async function checkPasscode(code: string): Promise<boolean> {
	const verdict = await tryPasscode(code)
	if (verdict === "exhausted") await signOutEveryAccount()
	return verdict === "right"
}
