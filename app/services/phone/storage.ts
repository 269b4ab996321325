import AsyncStorage from "@react-native-async-storage/async-storage"
import type { KeyValueStorage } from "../sync/ports"

/** On iOS, AsyncStorage keeps its files when it cannot open them, and keeps them out of cloud backups. */
export const storage: KeyValueStorage = AsyncStorage
