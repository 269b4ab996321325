import { LOG_TEXTS } from "@school-diary/core"
import type { ReactElement } from "react"
import { dotted } from "../../helpers/format"
import type { LogEditor } from "../../hooks/school/logEditor"
import { useDisplacedPlans, useShownLog } from "../../hooks/school/logs"
import { useWords } from "../../hooks/ui/useWords"
import { Button } from "../ui/Button"
import { Fact } from "../ui/Fact"
import { Column } from "../ui/Flex"

/** Offers what was planned for a lesson of this course that did not take place. */
export function DisplacedPlans({ editor: { lesson, changeText } }: { editor: LogEditor }): ReactElement[] {
	const { t, format } = useWords()
	const texts = useShownLog(lesson.id, ({ topic, homework }) => ({ topic, homework }))
	return useDisplacedPlans(lesson)
		.filter((plan) => !LOG_TEXTS.some((field) => plan[field] !== null && plan[field] === texts[field]))
		.map((plan) => (
			<Column key={plan.lessonId} gap="hair">
				<Fact
					label={t("log.displacedPlan", { date: format.dayAndMonth(plan.date) })}
					text={dotted(plan.topic, plan.homework)}
				/>
				<Button
					look="soft"
					label={t("log.usePlan")}
					onPress={() => LOG_TEXTS.forEach((field) => plan[field] !== null && changeText(field, plan[field]))}
				/>
			</Column>
		))
}
