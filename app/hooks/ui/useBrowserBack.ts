import { useEffect, useEffectEvent } from "react"
import { addBackLayer, matchHistory } from "../../services/phone/browserHistory"
import { useLock } from "../../stores/lock"

/**
 * While mounted, the browser's Back calls `goBack`, except under the lock. `depth` tells how many presses it can
 * take; call the returned function when that changes.
 */
export function useBrowserBack(goBack: () => void, depth: () => number = () => 1): () => void {
	const onBack = useEffectEvent(() => useLock.getState().isLocked || goBack())
	const depthNow = useEffectEvent(depth)
	useEffect(() => addBackLayer({ depth: () => depthNow(), goBack: () => onBack() }), [])
	return matchHistory
}
