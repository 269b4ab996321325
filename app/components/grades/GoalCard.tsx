import { fivesNeeded, formatAverage, type GradeTotal } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { useWords } from "../../hooks/ui/useWords"
import { Announced } from "../ui/Announced"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Choices } from "../ui/Choices"

const GOALS = [3.5, 4, 4.5, 4.75]
const OPTIONS = GOALS.map((value) => ({ value, label: formatAverage(value) }))

/** How many 5s would bring the average to a chosen goal. It starts on the nearest one not yet reached. */
export function GoalCard({ total }: { total: GradeTotal }): ReactElement {
	const { t } = useWords()
	const [chosen, setChosen] = useState<number>()
	const goal = chosen ?? GOALS.find((candidate) => fivesNeeded(total, candidate) > 0) ?? Math.max(...GOALS)
	const count = fivesNeeded(total, goal)
	const answer = count === 0 ? t("grades.goalReached") : t("grades.fivesNeeded", { count })
	return (
		<Card>
			<Choices label={t("grades.goal")} showLabel options={OPTIONS} chosen={goal} onChoose={setChosen} />
			<Announced text={answer} onlyChanges>
				<AppText>{answer}</AppText>
			</Announced>
		</Card>
	)
}
