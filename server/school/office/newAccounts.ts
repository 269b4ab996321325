import type { Db } from "../../plumbing/database/open"
import { generatePassword, hashPassword } from "../accounts/passwords"
import { userNamed } from "../users/users"
import type { Sheets } from "./sheets/rows"

export interface Credentials {
	username: string
	name: string
	/** Null for a teacher. */
	className: string | null
	password: string
}

export interface NewAccount extends Credentials {
	isGenerated: boolean
}

const HASH_BATCH = 250

/** The accounts that these sheets would create, each with its given or generated password. */
export function newAccountsIn(db: Db, { teachers, students }: Sheets): NewAccount[] {
	const accounts = new Map<string, NewAccount>()
	for (const { username, name, password, class: className } of [
		...teachers.map((row) => ({ ...row, class: null })),
		...students,
	]) {
		if (userNamed(db, username) || (accounts.has(username) && !password)) continue
		accounts.set(username, {
			username,
			name,
			className,
			password: password ?? generatePassword(),
			isGenerated: !password,
		})
	}
	return [...accounts.values()]
}

/** Hashes by username. */
export async function hashPasswords(
	accounts: NewAccount[],
	onProgress: (step: string) => void,
): Promise<Map<string, string>> {
	const hashes = new Map<string, string>()
	for (let done = 0; done < accounts.length; done += HASH_BATCH) {
		if (accounts.length > HASH_BATCH) onProgress(`Securing passwords: ${done} of ${accounts.length}`)
		const batch = accounts.slice(done, done + HASH_BATCH)
		await Promise.all(
			batch.map(async ({ username, password }) => hashes.set(username, await hashPassword(password))),
		)
	}
	return hashes
}
