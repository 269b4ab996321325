import { nameplateSchema, type Nameplate } from "@school-diary/core"
import { logError } from "../services/phone/errorLog"
import { phonePorts } from "../services/phone/ports"
import { readStored } from "../services/phone/readStored"
import { storage } from "../services/phone/storage"
import { ask } from "../services/sync/failure"
import { KEY_ROOT } from "../services/sync/ports"
import { parseStored } from "./parseStored"

/** Public, so it is kept for the phone, whoever is signed in. */
const KEY = `${KEY_ROOT}/school`

export async function savedNameplate(): Promise<Nameplate | null> {
	return parseStored(KEY, await readStored(KEY), nameplateSchema)
}

export async function refreshNameplate(): Promise<Nameplate> {
	const nameplate = await ask(phonePorts.transport, { method: "GET", path: "/school" }, nameplateSchema)
	await storage.setItem(KEY, JSON.stringify(nameplate)).catch(logError)
	return nameplate
}
