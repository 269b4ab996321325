import { okSchema, signedInSchema, type SignIn } from "@school-diary/core"
import { Platform } from "react-native"
import { deviceName } from "../services/phone/device"
import { clearErrorLog, logUnlessExpected } from "../services/phone/errorLog"
import { phonePorts } from "../services/phone/ports"
import { schoolChannel } from "../services/school/pushChannel"
import { ask, Failure } from "../services/sync/failure"
import { lock, storePasscode, tryPasscode } from "./lock"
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
	useSession.setState({ accounts })
	// Stored last, so that a kill in between leaves no data that belongs to no account.
	await Promise.all(ids.map((id) => engineOf(id).erase())).finally(() => changeSession({}))
	if (useSession.getState().accounts.length > 0) return
	await storePasscode(null)
	// An error's message can quote what its user read or typed.
	if (leaving.length > 0) await clearErrorLog()
}

export function signOutEveryAccount(): Promise<void> {
	return signOut(useSession.getState().accounts)
}

export async function signOutAllDevices(account: Account): Promise<void> {
	const token = engineOf(account.user.id).connection.requireToken()
	// Not through the account's connection, which drops its answers once the socket tells of the revocation.
	await ask(phonePorts.transport, { method: "POST", path: "/auth/logout-all", token }, okSchema)
	await signOut([account])
}

/** `hasShownPasscode`: whoever signs in has just entered this phone's passcode. */
export async function signIn(credentials: Credentials, hasShownPasscode: boolean): Promise<void> {
	const body: SignIn = {
		...credentials,
		deviceName: deviceName(),
		platform: Platform.OS,
		installationId: useSession.getState().installationId,
	}
	const { token, user, device } = await ask(
		phonePorts.transport,
		{ method: "POST", path: "/auth/login", body },
		signedInSchema,
	)

	const others = useSession.getState().accounts.filter((account) => account.user.id !== user.id)
	if (
		others.length > 0 &&
		[user, ...others.map((account) => account.user)].some(({ role }) => role === "teacher")
	) {
		if (others.some((account) => account.status !== "revoked")) {
			releaseDevice(device.id, token)
			throw new Failure("teacher_alone")
		}
		await signOut(others)
	}

	const engine = engineOf(user.id)
	await engine.load()
	engine.connection.token = token
	engine.connection.deviceId = device.id
	const { accounts } = useSession.getState()
	const account: Account = { user, deviceId: device.id, status: "active" }
	const known = accounts.find((held) => held.user.id === user.id)
	if (!known && !hasShownPasscode) lock()
	await changeSession({
		accounts: known ? accounts.map((held) => (held === known ? account : held)) : [...accounts, account],
		currentId: user.id,
	})
	schoolChannel(engine).register(device.id).catch(logUnlessExpected)
}

/** Whether the code is right. The last wrong try signs every account out. */
export async function checkPasscode(code: string): Promise<boolean> {
	const verdict = await tryPasscode(code)
	if (verdict === "exhausted") await signOutEveryAccount()
	return verdict === "right"
}
