import { storage } from "./storage"

export async function readStored(key: string): Promise<string | null> {
	const [pair] = await storage.multiGet([key])
	return pair?.[1] ?? null
}
