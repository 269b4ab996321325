import type { Role } from "@school-diary/core"
import type { Name } from "./likeness"

const LONGEST_PART = 14

/** `azimova.lola`, or else `azimova.lola2`: nothing that needs another keyboard or the shift key. */
export function makeUsername(name: Name, role: Role, used: ReadonlySet<string>): string {
	const parts = name.slice(0, 2).map(({ letters }) => letters.replace(/[^a-z\d]/g, "").slice(0, LONGEST_PART))
	const stem = parts.filter(Boolean).join(".") || role
	let username = stem
	for (let number = 2; used.has(username); number++) username = `${stem}${number}`
	return username
}
