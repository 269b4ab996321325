import { NavigationContext } from "@react-navigation/native"
import { use, useEffect, useRef, type ComponentProps, type ReactElement } from "react"
import { AccessibilityInfo, Platform } from "react-native"
import { IsUnderLock } from "../../hooks/ui/useVisibility"
import { Column } from "./Flex"

interface AnnouncedProps extends ComponentProps<typeof Column> {
	/** What the children say. */
	text: string
	/** For what is part of its screen from the start, and is news only when it changes. */
	onlyChanges?: boolean
}

/** A screen reader says this as it appears or changes. iOS has no live regions, so VoiceOver is told outright. */
export function Announced({ text, onlyChanges, ...view }: AnnouncedProps): ReactElement {
	const isUnderLock = use(IsUnderLock)
	const screen = use(NavigationContext)
	const known = useRef(onlyChanges ? text : null)
	useEffect(() => {
		if (known.current === text) return
		known.current = text
		if (Platform.OS === "ios" && !isUnderLock && screen?.isFocused() !== false)
			AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
	}, [isUnderLock, screen, text])
	// Android drops a view that only lays out its children, and the live region with it.
	return <Column aria-live="polite" collapsable={false} {...view} />
}
