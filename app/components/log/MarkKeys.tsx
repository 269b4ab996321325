import type { Mark } from "@school-diary/core"
import { memo, type ReactElement } from "react"
import { RADIUS } from "../../helpers/theme"
import { themedStyles } from "../../hooks/ui/useTheme"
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

export const AttendanceKey = memo(function AttendanceKey({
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
			style={[styles.key, !isEnabled && styles.off, isOn && styles[value]]}
		>
			<Icon name={ICONS[value]} size={22} color={isOn ? "onBright" : "inkSoft"} />
		</Tappable>
	)
})

export const GradeKey = memo(function GradeKey({
	value,
	isOn,
	isEnabled,
	onChange,
}: KeyProps<number>): ReactElement {
	const { t } = useWords()
	const styles = useStyles()
	return (
		<Tappable
			role="checkbox"
			aria-label={`${t("grades.grade")} ${value}`}
			aria-checked={isOn}
			disabled={!isEnabled}
			onPress={() => onChange({ grade: isOn ? null : value })}
			style={[styles.key, !isEnabled && styles.off, isOn && styles.given]}
		>
			<AppText size="section" bold color={isOn ? "onBrand" : isEnabled ? "ink" : "inkSoft"}>
				{value}
			</AppText>
		</Tappable>
	)
})

const useStyles = themedStyles((palette) => ({
	key: {
		flex: 1,
		alignItems: "center",
		borderRadius: RADIUS.chip,
		borderWidth: 1.5,
		borderColor: palette.edge,
	},
	absent: { borderColor: palette.alertInk, backgroundColor: palette.absentFill },
	late: { borderColor: palette.cautionInk, backgroundColor: palette.lateFill },
	given: { borderColor: palette.brand, backgroundColor: palette.brand },
	off: { borderColor: palette.canvas, backgroundColor: palette.canvas },
}))
