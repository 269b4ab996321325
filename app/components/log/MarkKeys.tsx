import type { Mark } from "@school-diary/core"
import type { ReactElement } from "react"
import { RADIUS, toneOfGrade, TONES } from "../../helpers/theme"
import { themedStyles, usePalette } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText } from "../ui/AppText"
import { Icon } from "../ui/Icon"
import { Tappable } from "../ui/Tappable"

/** Each key is a toggle: a second tap makes the student present again, or takes the grade back. */
interface KeyProps<Value> {
	value: Value
	isOn: boolean
	isEnabled: boolean
	onChange: (change: Partial<Mark>) => void
}

const ICONS = { absent: "close", late: "time-outline" } as const

export function AttendanceKey({
	value,
	isOn,
	isEnabled,
	onChange,
}: KeyProps<keyof typeof ICONS>): ReactElement {
	const { t } = useWords()
	const styles = useStyles()
	return (
		<Tappable
			role="checkbox"
			aria-label={t(`state.${value}`)}
			aria-checked={isOn}
			disabled={!isEnabled}
			onPress={() => onChange({ attendance: isOn ? "present" : value })}
			style={[styles.key, isOn ? styles[value] : !isEnabled && styles.off]}
		>
			<Icon name={ICONS[value]} size={20} color={isOn ? "onBright" : "inkSoft"} />
		</Tappable>
	)
}

export function GradeKey({ value, isOn, isEnabled, onChange }: KeyProps<number>): ReactElement {
	const palette = usePalette()
	const { ink, wash } = TONES[toneOfGrade(value)]
	const { t } = useWords()
	const styles = useStyles()
	return (
		<Tappable
			role="checkbox"
			aria-label={`${t("grades.grade")} ${value}`}
			aria-checked={isOn}
			disabled={!isEnabled}
			onPress={() => onChange({ grade: isOn ? null : value })}
			style={[
				styles.key,
				isOn ? { borderColor: palette[ink], backgroundColor: palette[wash] } : !isEnabled && styles.off,
			]}
		>
			<AppText size={isOn ? "section" : "body"} bold={isOn} color={isOn ? ink : "inkSoft"}>
				{value}
			</AppText>
		</Tappable>
	)
}

interface CommentKeyProps {
	hasComment: boolean
	isOpen: boolean
	isEnabled: boolean
	onToggle: (isOpen: boolean) => void
}

export function CommentKey({ hasComment, isOpen, isEnabled, onToggle }: CommentKeyProps): ReactElement {
	const { t } = useWords()
	const styles = useStyles()
	return (
		<Tappable
			aria-label={t("log.comment")}
			aria-expanded={isOpen}
			disabled={!isEnabled}
			onPress={() => onToggle(!isOpen)}
			style={[styles.key, !isEnabled && styles.off]}
		>
			<Icon
				name={hasComment ? "chatbubble" : "chatbubble-outline"}
				size={18}
				color={hasComment ? "brand" : "inkSoft"}
			/>
		</Tappable>
	)
}

const useStyles = themedStyles((palette) => ({
	key: {
		flex: 1,
		alignItems: "center",
		borderRadius: RADIUS.tile,
		borderWidth: 2,
		borderColor: "transparent",
		outlineOffset: -2,
	},
	absent: { borderColor: palette.alertInk, backgroundColor: palette.absentFill },
	late: { borderColor: palette.cautionInk, backgroundColor: palette.lateFill },
	off: { opacity: 0.35 },
}))
