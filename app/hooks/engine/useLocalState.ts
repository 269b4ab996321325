import { useStore } from "zustand"
import { TYPED } from "../../services/sync/syncEngine"
import { useEngine } from "./useEngine"

/** A value that only this phone knows. */
export function useLocalState(key: string): [string[] | undefined, (value: string[] | undefined) => void] {
	const { localState } = useEngine()
	return [useStore(localState.store, (held) => held[key]), (value): void => void localState.set(key, value)]
}

export type KeptText = [text: string, keep: (text: string | undefined) => void]

/** A field's text, kept on the phone until it is cleared with undefined, so leaving the screen loses nothing. */
export function useKeptText(field: string, initial: string = ""): KeptText {
	const [held, keep] = useLocalState(TYPED + field)
	return [held?.[0] ?? initial, (text): void => keep(text === undefined ? undefined : [text])]
}
