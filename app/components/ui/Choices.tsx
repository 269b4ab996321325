import type { ReactElement } from "react"
import { RADIUS, SPACE } from "../../helpers/theme"
import { themedStyles } from "../../hooks/ui/useTheme"
import { AppText } from "./AppText"
import { Column, Row } from "./Flex"
import { Radios, type OneOf } from "./Radios"

export interface ChoicesProps<Value> extends OneOf<Value> {
	label: string
	/** Otherwise the label is for screen readers alone. */
	showLabel?: boolean
}

/** Wrapping chips, of which one is chosen. */
export function Choices<Value extends string | number>({
	label,
	showLabel,
	...oneOf
}: ChoicesProps<Value>): ReactElement {
	const styles = useStyles()
	return (
		<Column gap="tight">
			{showLabel && <AppText bold>{label}</AppText>}
			<Row wrap role="radiogroup" aria-label={label}>
				<Radios
					{...oneOf}
					look={(isChosen) => ({
						style: [styles.chip, isChosen && styles.chosen],
						color: isChosen ? "onBrand" : "ink",
					})}
				/>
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
