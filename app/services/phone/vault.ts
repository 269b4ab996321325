import * as SecureStore from "expo-secure-store"

// Readable by the background task while the phone is locked, and never copied to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** The keystore fails now and then just after the phone wakes, so a read is tried twice. */
export function readSecret(key: string): Promise<string | null> {
	return SecureStore.getItemAsync(key, OPTIONS).catch(() => SecureStore.getItemAsync(key, OPTIONS))
}

export function writeSecret(key: string, value: string | null): Promise<void> {
	return value === null
		? SecureStore.deleteItemAsync(key, OPTIONS)
		: SecureStore.setItemAsync(key, value, OPTIONS)
}
