import type { ReactElement } from "react"
import { useWords } from "../../hooks/ui/useWords"
import { Badge, type BadgeLook } from "./Badge"

export const STATE_LOOKS = {
	unsaved: { tone: "brand", icon: "create-outline" },
	pending: { tone: "caution", icon: "cloud-upload-outline" },
	failed: { tone: "alert", icon: "alert-circle" },
	sent: { tone: "good", icon: "cloud-done-outline" },
	complete: { tone: "good", icon: "checkmark-circle" },
	incomplete: { tone: "quiet", icon: "ellipse-outline" },
	present: { tone: "good", icon: "checkmark" },
	late: { tone: "caution", icon: "time-outline" },
	absent: { tone: "alert", icon: "close" },
	notMarked: { tone: "quiet", icon: "remove" },
} satisfies Record<string, BadgeLook>

interface StateBadgeProps {
	state: keyof typeof STATE_LOOKS
	/** Follows the state's name. */
	detail?: string
	isSlim?: boolean
}

/** The state of a log, of unsent work, or of a student's attendance. */
export function StateBadge({ state, detail, isSlim }: StateBadgeProps): ReactElement {
	const name = useWords().t(`state.${state}`)
	return (
		<Badge
			{...STATE_LOOKS[state]}
			isSlim={isSlim}
			label={detail === undefined ? name : `${name}: ${detail}`}
		/>
	)
}
