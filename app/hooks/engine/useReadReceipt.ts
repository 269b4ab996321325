import { okSchema } from "@school-diary/core"
import { useEffect } from "react"
import { logUnlessExpected } from "../../services/phone/errorLog"
import { useIsOnScreen } from "../ui/useVisibility"
import { useEngine, useIsOffline } from "./useEngine"

/** Tells the server that what is on screen has been read, now or once the network is back. */
export function useReadReceipt(path: string, seq: number | undefined): void {
	const { connection } = useEngine()
	const isOffline = useIsOffline()
	const isOnScreen = useIsOnScreen()
	useEffect(() => {
		if (isOnScreen && !isOffline && seq !== undefined)
			connection.ask({ method: "POST", path, body: { seq } }, okSchema).catch(logUnlessExpected)
	}, [connection, isOffline, isOnScreen, path, seq])
}
