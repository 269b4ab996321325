/** The school's server, given at build time. Null when it is missing or, in a release build, not HTTPS. */
export function serverAddress(): string | null {
	const address = process.env.EXPO_PUBLIC_SCHOOL_URL?.trim().replace(/\/+$/, "") ?? ""
	return (__DEV__ ? /^https?:\/\/./ : /^https:\/\/./).test(address) ? address : null
}
