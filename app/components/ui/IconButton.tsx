import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Count } from "./Count"
import { Icon, type IconName } from "./Icon"
import { Tappable } from "./Tappable"

interface IconButtonProps {
	icon: IconName
	label: string
	onPress: () => void
	count?: number
}

export function IconButton({ icon, label, onPress, count = 0 }: IconButtonProps): ReactElement {
	return (
		<Tappable
			aria-label={count > 0 ? `${label}, ${count}` : label}
			onPress={() => onPress()}
			style={styles.button}
		>
			<Icon name={icon} />
			<Count value={count} style={styles.count} />
		</Tappable>
	)
}

const styles = StyleSheet.create({
	button: { position: "relative", width: 48, height: 48, alignItems: "center" },
	count: { position: "absolute", top: -4, right: -4 },
})
