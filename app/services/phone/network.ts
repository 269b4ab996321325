import NetInfo from "@react-native-community/netinfo"
import { serverAddress } from "./serverAddress"

// Left to itself, NetInfo would poll a host of Google's.
NetInfo.configure({
	reachabilityUrl: `${serverAddress()}/health`,
	reachabilityTest: async (response) => response.status === 200,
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
