import NetInfo from "@react-native-community/netinfo"
import { serverAddress } from "./serverAddress"

// Left to itself, NetInfo would poll a host of Google's.
NetInfo.configure({
	reachabilityUrl: `${serverAddress()}/health`,
	// 503 tells of trouble with the server's disk or backups, and the server still answers.
	reachabilityTest: async ({ status }) => status === 200 || status === 503,
	reachabilityShouldRun: () => serverAddress() !== null,
})

/** A change either way is only a hint to try the server. Returns what stops the listening. */
export function onNetworkChange(listener: () => void): () => void {
	let known: string | undefined
	return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
		const state = `${type} ${isConnected} ${isInternetReachable !== false}`
		if (state !== (known ?? state)) listener()
		known = state
	})
}
