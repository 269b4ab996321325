import { chmodSync, existsSync, mkdirSync, readFileSync, statSync } from "node:fs"
import { join } from "node:path"
import { z } from "zod"
import { openSchool, type School, type SchoolOptions } from "../context"
import { paymentSettingsSchema, type PaymentSettings } from "../paymentSettings"

const STICKY_BIT = 0o1000

export function databaseIn(folder: string): string {
	return join(folder, "school.sqlite")
}

export function hasSchool(folder: string): boolean {
	return existsSync(databaseIn(folder))
}

export function makePrivateFolder(folder: string): void {
	mkdirSync(folder, { recursive: true })
	// Closing a folder such as /tmp to everyone else would break the machine.
	if (statSync(folder).mode & STICKY_BIT)
		throw new Error(`${folder} is shared with other users. Give the school a folder of its own.`)
	chmodSync(folder, 0o700)
}

/** Opens the school in a data folder, starting an empty one if there is none. */
export function openFolder(folder: string, options?: SchoolOptions): School {
	makePrivateFolder(folder)
	return openSchool(databaseIn(folder), options)
}

export function readPaymentSettings(folder: string): PaymentSettings {
	const file = join(folder, "payments.json")
	if (!existsSync(file)) return {}
	try {
		return paymentSettingsSchema.parse(JSON.parse(readFileSync(file, "utf8")))
	} catch (error) {
		// The JSON parser's own message quotes the file, keys and all.
		if (error instanceof SyntaxError) throw new Error(`${file} is not valid JSON.`)
		throw error instanceof z.ZodError ? new Error(`${file}:\n${z.prettifyError(error)}`) : error
	}
}
