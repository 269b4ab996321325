import AsyncStorage from "@react-native-async-storage/async-storage"
import type { KeyValueStorage } from "../sync/ports"
import { whenLive } from "./liveTab"

export const storage: KeyValueStorage = {
	getAllKeys: AsyncStorage.getAllKeys,
	multiGet: AsyncStorage.multiGet,
	setItem: (key, value) => whenLive().then(() => AsyncStorage.setItem(key, value)),
	removeItem: (key) => whenLive().then(() => AsyncStorage.removeItem(key)),
}
