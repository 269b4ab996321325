import { randomInt } from "node:crypto"
import { hash, verify } from "@node-rs/argon2"

const CONSONANTS = "bdfghkmnprstvz"
const VOWELS = "aeu"
const DIGITS = "23456789"
/** Four syllables and four digits, about 33 bits, with no characters that look alike on paper. */
const PATTERN = [...Array<string[]>(4).fill([CONSONANTS, VOWELS]).flat(), ...Array<string>(4).fill(DIGITS)]

export function generatePassword(): string {
	return PATTERN.map((letters) => letters.charAt(randomInt(letters.length))).join("")
}

/** Argon2id with the library's defaults. */
export function hashPassword(password: string): Promise<string> {
	return hash(password)
}

export function passwordMatches(passwordHash: string, password: string): Promise<boolean> {
	return verify(passwordHash, password)
}
