import { randomInt } from "node:crypto"
import { hash, verify } from "@node-rs/argon2"
import { FairQueue } from "../../plumbing/http/fairQueue"
import { withoutPadding } from "../users/users"

const CONSONANTS = "bdfghkmnprstvz"
const VOWELS = "aeu"
const DIGITS = "23456789"
/** Four syllables and four digits, about 33 bits, with no characters that look alike on paper. */
const PATTERN = [...Array<string[]>(4).fill([CONSONANTS, VOWELS]).flat(), ...Array<string>(4).fill(DIGITS)]

export function generatePassword(): string {
	return PATTERN.map((letters) => letters.charAt(randomInt(letters.length))).join("")
}

/** An import's hashes wait here, not in Node's pool of four threads, where files would queue behind them. */
const newHashes = new FairQueue({ atOnce: 4, room: Infinity })

/** Argon2id with the library's defaults. */
export function hashPassword(password: string): Promise<string> {
	return newHashes.run("all", () => hash(password))
}

/**
 * Tries the password as typed, then without what pasting left around it. With no hash it takes as long, so
 * the time does not tell whether an account exists. Routes call it through the throttle.
 */
export async function passwordMatches(passwordHash: string | undefined, typed: string): Promise<boolean> {
	for (const password of new Set([typed, withoutPadding(typed)])) {
		if (passwordHash === undefined) await hash(password)
		else if (await verify(passwordHash, password)) return true
	}
	return false
}
