// On Android, AsyncStorage deletes its database when one open fails. Downloaded data can be fetched again, but
// unsent work cannot, so it is kept in SQLite's store, where a failed open is only an error.
import AsyncStorage from "@react-native-async-storage/async-storage"
import { SQLiteStorage } from "expo-sqlite/kv-store"
import { KEY_ROOT, type KeyValueStorage } from "../sync/ports"

const UNSENT_KEY = new RegExp(`^${KEY_ROOT}/[^/]+/(outbox|draft|mark/typed)/`)
const isUnsent = (key: string): boolean => UNSENT_KEY.test(key)

const unsent = new SQLiteStorage("unsent-work")
let opening: Promise<SQLiteStorage> | null = null

/** Release 0.1.0 kept unsent work in AsyncStorage. Each item is copied before it is removed, so a kill loses none. */
async function moveEarlierWork(): Promise<void> {
	for (const key of (await AsyncStorage.getAllKeys()).filter(isUnsent)) {
		const value = await AsyncStorage.getItem(key)
		if (value !== null) await unsent.setItem(key, value)
		await AsyncStorage.removeItem(key)
	}
}

/** Nothing uses the store until the move is whole, so a repeated move never writes over newer work. */
function openUnsent(): Promise<SQLiteStorage> {
	opening ??= moveEarlierWork().then(
		() => unsent,
		(error: unknown) => {
			opening = null
			throw error
		},
	)
	return opening
}

async function storeOf(key: string): Promise<Pick<KeyValueStorage, "setItem" | "removeItem">> {
	return isUnsent(key) ? openUnsent() : AsyncStorage
}

export const storage: KeyValueStorage = {
	getAllKeys: async () => [
		...(await (await openUnsent()).getAllKeys()),
		...(await AsyncStorage.getAllKeys()),
	],
	multiGet: async (keys) => {
		const [ofWork, others] = [keys.filter(isUnsent), keys.filter((key) => !isUnsent(key))]
		return [
			...(ofWork.length > 0 ? await (await openUnsent()).multiGet(ofWork) : []),
			...(others.length > 0 ? await AsyncStorage.multiGet(others) : []),
		]
	},
	setItem: async (key, value) => (await storeOf(key)).setItem(key, value),
	removeItem: async (key) => (await storeOf(key)).removeItem(key),
}
