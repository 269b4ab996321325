import type { ReactElement, Ref } from "react"
import { OtpInput, type OtpInputProps, type OtpInputRef } from "react-native-otp-entry"
import { RADIUS, SPACE } from "../../helpers/theme"
import { themedStyles, usePalette } from "../../hooks/ui/useTheme"
import { AppText } from "../ui/AppText"
import { Column } from "../ui/Flex"

interface PasscodeInputProps extends Pick<OtpInputProps, "numberOfDigits" | "onTextChange" | "onFilled"> {
	label: string
	ref?: Ref<OtpInputRef>
}

export function PasscodeInput({ label, ...input }: PasscodeInputProps): ReactElement {
	const styles = useStyles()
	return (
		<Column gap="snug">
			<AppText size="section" bold centered>
				{label}
			</AppText>
			<OtpInput
				{...input}
				type="numeric"
				secureTextEntry
				hideStick
				focusColor={usePalette().brand}
				// It is not a code from a text message, and no keyboard should offer one.
				textInputProps={{ "aria-label": label, autoComplete: "off", textContentType: "none" }}
				textProps={{ allowFontScaling: false }}
				theme={{
					containerStyle: styles.cells,
					pinCodeContainerStyle: styles.cell,
					pinCodeTextStyle: styles.dot,
				}}
			/>
		</Column>
	)
}

const useStyles = themedStyles((palette) => ({
	cells: { justifyContent: "center", gap: SPACE.tight },
	cell: {
		width: 48,
		flexShrink: 1,
		borderRadius: RADIUS.tile,
		borderWidth: 2,
		borderColor: palette.edge,
		backgroundColor: palette.panel,
	},
	dot: { color: palette.ink },
}))
