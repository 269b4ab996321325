import type { PropsWithChildren, ReactElement } from "react"
import { SWRConfig, type SWRConfiguration } from "swr"
import { logUnlessExpected } from "../../services/phone/errorLog"
import { onForeground } from "../../services/phone/foreground"
import { onNetworkChange } from "../../services/phone/network"

const READS: SWRConfiguration = {
	provider: () => new Map(),
	initFocus: onForeground,
	initReconnect: onNetworkChange,
	isOnline: () => true,
	isVisible: () => true,
	errorRetryCount: 1,
	onError: logUnlessExpected,
}

/** Remembers what its screens fetched, and how that failed, for only as long as they stand. */
export function OwnReads({ children }: PropsWithChildren): ReactElement {
	return <SWRConfig value={READS}>{children}</SWRConfig>
}
