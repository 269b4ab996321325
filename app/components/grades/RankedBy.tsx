import { formatExactAverage, type Ranking } from "@school-diary/core"
import type { ReactElement } from "react"
import { useWords } from "../../hooks/ui/useWords"
import { Hint } from "../ui/AppText"

interface RankedByProps {
	ranking: Ranking
	centered?: boolean
}

/** The decimals that rounding hid. Showing them only in a near tie would give away a classmate's average. */
export function RankedBy({ ranking, centered }: RankedByProps): ReactElement | null {
	const { t } = useWords()
	const { average, exactAverage = average } = ranking
	if (exactAverage === average) return null
	return (
		<Hint size="badge" centered={centered}>
			{t("finals.rankedBy", { average: formatExactAverage(exactAverage) })}
		</Hint>
	)
}
