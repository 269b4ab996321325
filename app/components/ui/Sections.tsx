import type { ReactElement } from "react"
import { View } from "react-native"
import { SPACE } from "../../helpers/theme"
import { themedStyles } from "../../hooks/ui/useTheme"
import { AppText } from "./AppText"
import type { ChoicesProps } from "./Choices"
import { Tappable } from "./Tappable"

/** The parts of a screen, in a strip under its title. The one shown is underlined. */
export function Sections<Value extends string>({
	label,
	options,
	chosen,
	onChoose,
}: Omit<ChoicesProps<Value>, "showLabel">): ReactElement {
	const styles = useStyles()
	return (
		<View role="radiogroup" aria-label={label} style={styles.strip}>
			{options.map((option) => {
				const isChosen = option.value === chosen
				return (
					<Tappable
						key={option.value}
						role="radio"
						aria-checked={isChosen}
						onPress={() => onChoose(option.value)}
						style={[styles.section, isChosen && styles.chosen]}
					>
						<AppText size="small" bold centered color={isChosen ? "brand" : "inkSoft"}>
							{option.label}
						</AppText>
					</Tappable>
				)
			})}
		</View>
	)
}

const useStyles = themedStyles((palette) => ({
	strip: { flexDirection: "row", flexWrap: "wrap" },
	section: { flexGrow: 1, paddingHorizontal: SPACE.hair, borderBottomWidth: 3, borderColor: "transparent" },
	chosen: { borderColor: palette.brand },
}))
