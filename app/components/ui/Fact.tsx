import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { AppText, Hint } from "./AppText"
import { Column } from "./Flex"

interface FactProps {
	label: string
	/** With none, nothing is shown. */
	text: string | null | undefined
}

export function Fact({ label, text }: FactProps): ReactElement | null {
	if (!text) return null
	return (
		<Column>
			<Hint size="badge" bold style={styles.label}>
				{label}
			</Hint>
			<AppText>{text}</AppText>
		</Column>
	)
}

const styles = StyleSheet.create({
	label: { textTransform: "uppercase", letterSpacing: 0.4 },
})
