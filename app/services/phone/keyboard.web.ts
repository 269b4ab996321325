import type { KeyboardEvent } from "react"
import type { KeyHandler } from "./keyboard"

export const HAS_KEYBOARD: boolean = matchMedia("(any-pointer: fine)").matches

export function keyPressProps(onKey: KeyHandler): object {
	return {
		onKeyDown(event: KeyboardEvent): void {
			const isChord = event.ctrlKey || event.metaKey
			// Ctrl+S goes by the key's place, so that it works in a Russian layout too.
			if (event.altKey || (isChord && event.code !== "KeyS")) return
			if (onKey(isChord ? "save" : event.key.toLowerCase(), event.repeat)) event.preventDefault()
		},
	}
}
