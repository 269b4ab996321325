import { absenceTotals, type Absences } from "@school-diary/core"
import type { ReactElement } from "react"
import { TONES } from "../../helpers/theme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Figure, Figures } from "../ui/Figures"
import { Column } from "../ui/Flex"

const FIGURES = [
	["absences", TONES.alert],
	["lates", TONES.caution],
] as const
const OF_ZERO = { ink: "ink", wash: "panel" } as const

export function AbsenceFigures({ lessons, marked }: Absences): ReactElement {
	const { t } = useWords()
	const totals = absenceTotals(lessons)
	return (
		<Column gap="tight">
			<Figures>
				{FIGURES.map(([figure, tone]) => {
					const { ink, wash } = totals[figure] > 0 ? tone : OF_ZERO
					return (
						<Figure
							key={figure}
							label={t(`attendance.${figure}`)}
							spoken={String(totals[figure])}
							wash={wash}
						>
							<AppText size="hero" bold color={ink}>
								{totals[figure]}
							</AppText>
						</Figure>
					)
				})}
			</Figures>
			<Column>
				{totals.days > 0 && <Hint centered>{t("attendance.days", { days: totals.days })}</Hint>}
				<Hint centered>{t("attendance.attended", { attended: marked - totals.absences, marked })}</Hint>
			</Column>
		</Column>
	)
}
