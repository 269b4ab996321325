import type { ReactElement } from "react"
import { type StyleProp, type ViewStyle } from "react-native"
import { RADIUS } from "../../helpers/theme"
import { themedStyles } from "../../hooks/ui/useTheme"
import { AppText } from "./AppText"
import { Box } from "./primitives"

interface CountProps {
	value: number
	style?: StyleProp<ViewStyle>
}

export function Count({ value, style }: CountProps): ReactElement | null {
	const styles = useStyles()
	if (value === 0) return null
	return (
		<Box style={[styles.count, style]}>
			<AppText size="badge" bold centered color="onBrand">
				{value > 99 ? "99+" : value}
			</AppText>
		</Box>
	)
}

const useStyles = themedStyles((palette) => ({
	count: {
		minWidth: 24,
		paddingHorizontal: 5,
		paddingVertical: 1,
		borderRadius: RADIUS.pill,
		borderWidth: 2,
		borderColor: palette.panel,
		backgroundColor: palette.brand,
	},
}))
