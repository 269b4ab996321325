import type { ReactElement } from "react"
import { RADIUS, TARGET } from "../../helpers/theme"
import { themedStyles } from "../../hooks/ui/useTheme"
import { AppText } from "./AppText"
import { Box } from "./primitives"

/** A name's first letter on a disc. */
export function Initial({ name }: { name: string }): ReactElement {
	return (
		<Box style={useStyles().disc} aria-hidden>
			<AppText size="section" bold color="onBright">
				{[...name][0]}
			</AppText>
		</Box>
	)
}

const useStyles = themedStyles((palette) => ({
	disc: {
		minWidth: TARGET,
		minHeight: TARGET,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.pill,
		backgroundColor: palette.blush,
	},
}))
