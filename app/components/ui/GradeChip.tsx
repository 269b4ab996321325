import { formatAverage } from "@school-diary/core"
import type { ReactElement } from "react"
import { RADIUS, SPACE, toneOfGrade, TONES } from "../../helpers/theme"
import { themedStyles, useGrounds } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText } from "./AppText"
import { Box } from "./primitives"

interface GradeChipProps {
	value: number | null
	isAverage?: boolean
	isNew?: boolean
	/** Stands for the value, where two decimals are too few. */
	inFull?: string | null
}

export function GradeChip({ value, isAverage, isNew, inFull }: GradeChipProps): ReactElement {
	const { t } = useWords()
	const styles = useStyles()
	const { ink, wash } = TONES[toneOfGrade(value)]
	const shown = inFull ?? (isAverage || value === null ? formatAverage(value) : String(value))
	const meaning = isAverage ? t("grades.average") : t(isNew ? "grades.newGrade" : "grades.grade")
	return (
		<Box accessible role="img" aria-label={`${meaning} ${shown}`} style={[styles.chip, useGrounds()[wash]]}>
			<AppText size="section" bold centered color={ink}>
				{shown}
			</AppText>
			{isNew && <Box style={styles.dot} />}
		</Box>
	)
}

const useStyles = themedStyles((palette) => ({
	chip: {
		position: "relative",
		minWidth: 36,
		minHeight: 36,
		justifyContent: "center",
		paddingHorizontal: SPACE.tight,
		borderRadius: RADIUS.tile,
	},
	dot: {
		position: "absolute",
		top: -4,
		right: -4,
		width: 14,
		height: 14,
		borderRadius: RADIUS.pill,
		borderWidth: 2,
		borderColor: palette.panel,
		backgroundColor: palette.brand,
	},
}))
