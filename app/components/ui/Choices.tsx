import type { ReactElement } from "react"
import { RADIUS, SPACE } from "../../helpers/theme"
import { themedStyles } from "../../hooks/ui/useTheme"
import { AppText } from "./AppText"
import { Column, Row } from "./Flex"
import { Tappable } from "./Tappable"

export interface ChoicesProps<Value> {
	label: string
	/** Otherwise the label is for screen readers alone. */
	showLabel?: boolean
	options: readonly { value: Value; label: string }[]
	chosen: Value | undefined
	onChoose: (value: Value) => void
}

/** Wrapping chips, of which one is chosen. */
export function Choices<Value extends string | number>({
	label,
	showLabel,
	options,
	chosen,
	onChoose,
}: ChoicesProps<Value>): ReactElement {
	const styles = useStyles()
	return (
		<Column gap="tight">
			{showLabel && <AppText bold>{label}</AppText>}
			<Row wrap role="radiogroup" aria-label={label}>
				{options.map((option) => {
					const isChosen = option.value === chosen
					return (
						<Tappable
							key={option.value}
							role="radio"
							aria-checked={isChosen}
							onPress={() => onChoose(option.value)}
							style={[styles.chip, isChosen && styles.chosen]}
						>
							<AppText size="small" bold centered color={isChosen ? "onBrand" : "ink"}>
								{option.label}
							</AppText>
						</Tappable>
					)
				})}
			</Row>
		</Column>
	)
}

const useStyles = themedStyles((palette) => ({
	chip: {
		flexGrow: 1,
		maxWidth: "100%",
		paddingHorizontal: SPACE.snug,
		paddingVertical: SPACE.hair,
		borderRadius: RADIUS.chip,
		borderWidth: 1,
		borderColor: palette.edge,
		backgroundColor: palette.panel,
	},
	chosen: { borderColor: palette.brand, backgroundColor: palette.brand },
}))
