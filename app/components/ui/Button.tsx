import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import { RADIUS, SPACE } from "../../helpers/theme"
import { useGrounds, usePalette } from "../../hooks/ui/useTheme"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"
import { Tappable } from "./Tappable"

interface ButtonProps {
	label: string
	onPress: () => void
	look?: Exclude<keyof typeof LOOKS, "off">
	icon?: IconName
	isBusy?: boolean
	disabled?: boolean
	grow?: boolean
}

const LOOKS = {
	main: { ground: "brand", ink: "onBrand" },
	soft: { ground: "brandWash", ink: "brand" },
	danger: { ground: "alertWash", ink: "alertInk" },
	bare: { ground: null, ink: "brand" },
	off: { ground: "hairline", ink: "inkSoft" },
} as const

export function Button({
	label,
	onPress,
	look = "main",
	icon,
	isBusy,
	disabled,
	grow,
}: ButtonProps): ReactElement {
	const palette = usePalette()
	const grounds = useGrounds()
	const { ground, ink } = LOOKS[disabled ? "off" : look]
	return (
		<Tappable
			onPress={() => onPress()}
			disabled={disabled}
			aria-label={label}
			aria-busy={isBusy}
			style={[styles.button, ground && grounds[ground], grow && styles.grow]}
		>
			{isBusy ? (
				<ActivityIndicator color={palette[ink]} aria-hidden />
			) : (
				icon && <Icon name={icon} size={20} color={ink} />
			)}
			<AppText bold centered color={ink}>
				{label}
			</AppText>
		</Tappable>
	)
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.tight,
		minHeight: 48,
		maxWidth: "100%",
		paddingHorizontal: SPACE.gutter,
		paddingVertical: SPACE.tight,
		borderRadius: RADIUS.chip,
	},
	grow: { flexGrow: 1 },
})
