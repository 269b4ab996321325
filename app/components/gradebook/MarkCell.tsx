import type { Mark } from "@school-diary/core"
import type { TFunction } from "i18next"
import type { ReactElement } from "react"
import { RADIUS, toneOfGrade, TONES } from "../../helpers/theme"
import { themedStyles, useGrounds } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText } from "../ui/AppText"
import { Icon } from "../ui/Icon"
import { Box } from "../ui/primitives"
import { Tappable } from "../ui/Tappable"

interface MarkSignProps {
	mark: Mark
	isUnsent?: boolean
}

/** A grade on its colour or a cross, with lateness and a comment at its corners. A dashed ring means unsent. */
export function MarkSign({ mark: { attendance, grade, comment }, isUnsent }: MarkSignProps): ReactElement {
	const styles = useStyles()
	const grounds = useGrounds()
	const { ink, wash } = TONES[toneOfGrade(grade)]
	return (
		<Box style={[styles.sign, grade !== null && grounds[wash], isUnsent && styles.unsent]}>
			{grade !== null && (
				<AppText bold color={ink}>
					{grade}
				</AppText>
			)}
			{attendance === "absent" && <Icon name="close" size={20} color="alertInk" />}
			{attendance === "late" && (
				<Box style={grade !== null && styles.late}>
					<Icon name="time-outline" size={grade === null ? 20 : 14} color="cautionInk" />
				</Box>
			)}
			{comment !== null && <Box style={styles.comment} />}
		</Box>
	)
}

function wordsFor({ mark: { attendance, grade, comment }, isUnsent }: MarkSignProps, t: TFunction): string[] {
	return [
		grade !== null && `${t("grades.grade")} ${grade}`,
		attendance !== "present" && t(`state.${attendance}`),
		comment !== null && t("gradebook.comment"),
		!!isUnsent && t("gradebook.unsent"),
	].filter((word) => word !== false)
}

interface MarkCellProps extends MarkSignProps {
	/** Whose cell it is, and of what day. */
	place: string
	/** With none, the cell is read-only. */
	onPress?: () => void
}

export function MarkCell({ place, onPress, ...sign }: MarkCellProps): ReactElement | null {
	const styles = useStyles()
	const words = wordsFor(sign, useWords().t)
	const label = [place, ...words].join(", ")
	const content = words.length > 0 && <MarkSign {...sign} />
	if (onPress)
		return (
			<Tappable aria-label={label} onPress={onPress} style={styles.cell}>
				{content || <Box style={styles.blank} />}
			</Tappable>
		)
	return content ? (
		<Box accessible role="img" aria-label={label} style={styles.cell}>
			{content}
		</Box>
	) : null
}

const useStyles = themedStyles((palette) => ({
	cell: { flex: 1, alignItems: "center", justifyContent: "center" },
	blank: { width: 4, height: 4, borderRadius: RADIUS.pill, backgroundColor: palette.hairline },
	sign: {
		position: "relative",
		minWidth: 32,
		minHeight: 32,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.tile,
	},
	unsent: { borderWidth: 2, borderStyle: "dashed", borderColor: palette.brand },
	late: {
		position: "absolute",
		right: -5,
		bottom: -4,
		borderRadius: RADIUS.pill,
		backgroundColor: palette.panel,
	},
	comment: {
		position: "absolute",
		top: -2,
		right: -2,
		width: 10,
		height: 9,
		borderRadius: 4,
		borderBottomLeftRadius: 0,
		backgroundColor: palette.inkSoft,
	},
}))
