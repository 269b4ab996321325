import { useEffect, useRef, useState } from "react"
import { shallow } from "zustand/shallow"
import { logUnlessExpected } from "../../services/phone/errorLog"
import { toFailure, type Failure } from "../../services/sync/failure"
import { onCausePassed } from "./passingCauses"

export interface Action<Input extends unknown[]> {
	/** Does nothing while a run is under way, so a double tap acts once. */
	run: (...input: Input) => void
	isBusy: boolean
	failure: Failure | undefined
	/** Drops a failure that no longer holds. */
	forget: () => void
}

export type Asked = readonly (string | number | boolean | undefined)[]

type Progress = Pick<Action<[]>, "isBusy" | "failure">

function withoutFailure(last: Progress): Progress {
	return last.failure ? { ...last, failure: undefined } : last
}

/** Its failure goes when the cause does: by itself, or by a change in `asked`, the values that the work sends. */
export function useAction<Input extends unknown[]>(
	work: (...input: Input) => Promise<unknown>,
	asked: Asked = [],
): Action<Input> {
	const isRunning = useRef(false)
	const [state, setState] = useState<Progress>({ isBusy: false, failure: undefined })

	async function run(...input: Input): Promise<void> {
		if (isRunning.current) return
		isRunning.current = true
		setState((last) => ({ ...last, isBusy: true }))
		let failure: Failure | undefined
		try {
			await work(...input)
		} catch (error) {
			logUnlessExpected(error)
			failure = toFailure(error)
		}
		isRunning.current = false
		setState({ isBusy: false, failure })
	}

	const [lastAsked, setLastAsked] = useState(asked)
	if (!shallow(asked, lastAsked)) {
		setLastAsked(asked)
		setState(withoutFailure)
	}
	useEffect(
		() => state.failure && onCausePassed(state.failure, () => setState(withoutFailure)),
		[state.failure],
	)
	return { ...state, forget: () => setState(withoutFailure), run: (...input) => void run(...input) }
}
