// A browser has no secure store. Its own storage is private to the school's address.
import { whenLive } from "./liveTab"

export async function readSecret(key: string): Promise<string | null> {
	return localStorage.getItem(key)
}

export async function writeSecret(key: string, value: string | null): Promise<void> {
	await whenLive()
	if (value === null) localStorage.removeItem(key)
	else localStorage.setItem(key, value)
}
