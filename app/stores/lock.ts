import { sha256 } from "@noble/hashes/sha2.js"
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js"
import { z } from "zod"
import { create } from "zustand"
import { newId } from "../services/phone/ports"
import { readSecret, writeSecret } from "../services/phone/vault"
import { KEY_ROOT } from "../services/sync/ports"
import { parseStored } from "./parseStored"

export const PASSCODE_DIGITS = { least: 4, most: 6 }
export const PASSCODE_TRIES = 5

const passcodeSchema = z.object({
	salt: z.string(),
	hash: z.string(),
	digits: z.int(),
	wrongTries: z.int(),
	biometricEnabled: z.boolean(),
})

type Passcode = z.infer<typeof passcodeSchema>

interface Lock {
	passcode: Passcode | null
	isLocked: boolean
}

const KEY = `${KEY_ROOT}.passcode`

export const useLock = create<Lock>(() => ({ passcode: null, isLocked: true }))

function hashOf(salt: string, code: string): string {
	return bytesToHex(sha256(utf8ToBytes(`${salt}:${code}`)))
}

export async function storePasscode(passcode: Passcode | null): Promise<void> {
	await writeSecret(KEY, passcode && JSON.stringify(passcode))
	useLock.setState({ passcode })
}

export async function loadLock(): Promise<void> {
	useLock.setState({
		passcode: parseStored(KEY, await readSecret(KEY), passcodeSchema),
		isLocked: true,
	})
}

export async function changePasscode(change: Partial<Passcode>): Promise<void> {
	const { passcode } = useLock.getState()
	if (passcode) await storePasscode({ ...passcode, ...change })
}

export async function choosePasscode(code: string, biometricEnabled: boolean): Promise<void> {
	const salt = newId()
	useLock.setState({ isLocked: false })
	await storePasscode({
		salt,
		hash: hashOf(salt, code),
		digits: code.length,
		wrongTries: 0,
		biometricEnabled,
	})
}

/** The try is stored before it is judged, so that killing the app cannot take it back. */
export async function tryPasscode(code: string): Promise<"right" | "wrong" | "exhausted"> {
	const { passcode } = useLock.getState()
	if (!passcode || passcode.wrongTries >= PASSCODE_TRIES) return "exhausted"
	const wrongTries = passcode.wrongTries + 1
	await writeSecret(KEY, JSON.stringify({ ...passcode, wrongTries }))
	const isRight = hashOf(passcode.salt, code) === passcode.hash
	await changePasscode({ wrongTries: isRight ? 0 : wrongTries })
	if (isRight) return "right"
	return wrongTries < PASSCODE_TRIES ? "wrong" : "exhausted"
}

export function lock(): void {
	useLock.setState({ isLocked: true })
}

export function unlock(): void {
	useLock.setState({ isLocked: false })
}
