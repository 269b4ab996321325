import { useRef, type ReactElement } from "react"
import { ScrollView } from "react-native"
import { SPACE, TARGET } from "../../helpers/theme"
import { themedStyles } from "../../hooks/ui/useTheme"
import { Box } from "./primitives"
import { Radios, type OneOf } from "./Radios"

/** The parts of a screen, on one line under its title, which scrolls if it must. The one shown is underlined. */
export function Sections<Value extends string>({
	label,
	...oneOf
}: OneOf<Value> & { label: string }): ReactElement {
	const styles = useStyles()
	const scroller = useRef<ScrollView>(null)
	return (
		<ScrollView
			ref={scroller}
			testID="sideways"
			horizontal
			bounces={false}
			showsHorizontalScrollIndicator={false}
			contentContainerStyle={styles.strip}
		>
			<Box role="radiogroup" aria-label={label} style={styles.strip}>
				<Radios
					{...oneOf}
					// Enough of the one before stays in view to be tapped.
					onTapAt={(left) => scroller.current?.scrollTo({ x: Math.max(0, left - TARGET) })}
					look={(isChosen) => ({
						style: [styles.section, isChosen && styles.chosen],
						color: isChosen ? "brand" : "inkSoft",
					})}
				/>
			</Box>
		</ScrollView>
	)
}

const useStyles = themedStyles((palette) => ({
	strip: { flexDirection: "row", flexGrow: 1 },
	section: {
		flexGrow: 1,
		paddingHorizontal: SPACE.hair + 2,
		borderBottomWidth: 3,
		borderColor: "transparent",
	},
	chosen: { borderColor: palette.brand },
}))
