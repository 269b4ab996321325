import { use, useEffect, useEffectEvent, useLayoutEffect, useRef } from "react"
import { addBackLayer, matchHistory } from "../../services/phone/browserHistory"
import { IsUnderLock } from "./useVisibility"

/**
 * While mounted, the browser's Back calls `goBack`, except under the lock. `depth` tells how many presses it can
 * take; call the returned function when that changes.
 */
export function useBrowserBack(goBack: () => void, depth: () => number = () => 1): () => void {
	const isLocked = use(IsUnderLock)
	// In a memoised component, React 19.2 leaves an effect event with the values of its first render.
	const isLockedNow = useRef(isLocked)
	useLayoutEffect(() => {
		isLockedNow.current = isLocked
	}, [isLocked])
	const onBack = useEffectEvent(() => isLockedNow.current || goBack())
	const depthNow = useEffectEvent(depth)
	useEffect(() => addBackLayer({ depth: () => depthNow(), goBack: () => onBack() }), [])
	return matchHistory
}
