import { use, useEffect, useEffectEvent } from "react"
import { addBackLayer, matchHistory } from "../../services/phone/browserHistory"
import { IsUnderLock } from "./useVisibility"

/**
 * While mounted, the browser's Back calls `goBack`, except under the lock. `depth` tells how many presses it can
 * take; call the returned function when that changes.
 */
export function useBrowserBack(goBack: () => void, depth: () => number = () => 1): () => void {
	const isLocked = use(IsUnderLock)
	const onBack = useEffectEvent(() => isLocked || goBack())
	const depthNow = useEffectEvent(depth)
	useEffect(() => addBackLayer({ depth: () => depthNow(), goBack: () => onBack() }), [])
	return matchHistory
}
