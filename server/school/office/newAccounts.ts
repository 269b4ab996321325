import type { Locale, Role } from "@school-diary/core"
import { generatePassword, hashPassword } from "../accounts/passwords"
import type { Place } from "./problems"

export interface Credentials {
	username: string
	name: string
	role: Role
	locale: Locale
	/** Null for a teacher, and for a student in no class. */
	className: string | null
	password: string
}

/** The row that opens an account. */
interface Opening {
	place: Place
	username: string
	name: string
	role: Role
	locale: Locale
	class?: string
	password?: string | null
}

const HASH_BATCH = 250

/**
 * The passwords of the accounts that an import opens. Hashing is too slow for a transaction, so a trial load
 * finds the rows that open accounts, `secure` hashes for them, and the real load takes the hashes.
 */
export class NewAccounts {
	/** By row, since a made username may change if another import comes between the two loads. */
	private readonly secrets = new Map<Place, { password: string; hash: string }>()
	private opened: Opening[] = []

	beginLoad(): void {
		this.opened = []
	}

	/** Returns the new account's password hash, which is empty until it is secured. */
	open(row: Opening): string {
		this.opened.push(row)
		return this.secrets.get(row.place)?.hash ?? ""
	}

	/** Whether the last load gave each of its accounts a password, and so may be kept. */
	get areSecured(): boolean {
		return this.opened.every((row) => this.secrets.has(row.place))
	}

	/** Whether the last load opened an account whose password is ours to generate. */
	get needSlips(): boolean {
		return this.opened.some((row) => !row.password)
	}

	async secure(onProgress: (done: number, all: number) => void): Promise<void> {
		const rows = this.opened.filter((row) => !this.secrets.has(row.place))
		for (let done = 0; done < rows.length; done += HASH_BATCH) {
			if (rows.length > HASH_BATCH) onProgress(done, rows.length)
			await Promise.all(
				rows.slice(done, done + HASH_BATCH).map(async (row) => {
					const password = row.password ?? generatePassword()
					this.secrets.set(row.place, { password, hash: await hashPassword(password) })
				}),
			)
		}
	}

	/** The passwords generated for the accounts that the last load opened. */
	get generated(): Credentials[] {
		return this.opened.flatMap(
			({ place, username, name, role, locale, class: className = null, password: given }) => {
				const password = this.secrets.get(place)?.password
				return password && !given ? [{ username, name, role, locale, className, password }] : []
			},
		)
	}
}
