import { SECOND } from "@school-diary/core"
import axios from "axios"
import { getRandomValues } from "expo-crypto"
import { v4 } from "uuid"
import type { Ports, Transport } from "../sync/ports"
import { logError } from "./errorLog"
import { whenLive } from "./liveTab"
import { serverAddress } from "./serverAddress"
import { storage } from "./storage"

/** A call is given up after this long with nothing arriving, so a slow first sync is not cut short. */
const SILENCE_LIMIT = 15 * SECOND

const transport: Transport = async ({ method, path, body, token }) => {
	await whenLive()
	const address = serverAddress()
	if (address === null) throw new Error("This build has no usable server address")
	const silence = new AbortController()
	let timer: ReturnType<typeof setTimeout> | undefined
	const keepWaiting = (): void => {
		clearTimeout(timer)
		timer = setTimeout(() => silence.abort(), SILENCE_LIMIT)
	}
	keepWaiting()
	try {
		const { status, data } = await axios.request<unknown>({
			url: address + path,
			method,
			data: body,
			headers: {
				Authorization: token && `Bearer ${token}`,
				"Content-Type": body ? "application/json" : false,
			},
			signal: silence.signal,
			onDownloadProgress: keepWaiting,
			validateStatus: () => true,
		})
		return { status, body: data }
	} finally {
		clearTimeout(timer)
	}
}

export function newId(): string {
	return v4({ random: getRandomValues(new Uint8Array(16)) })
}

export const phonePorts: Ports = {
	storage,
	transport,
	newId,
	logError,
	clock: () => Date.now(),
	after(delay, work) {
		const timer = setTimeout(work, delay)
		return () => clearTimeout(timer)
	},
}
