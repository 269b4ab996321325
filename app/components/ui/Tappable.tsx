import type { ReactElement, Ref } from "react"
import {
	Pressable,
	StyleSheet,
	type PressableProps,
	type StyleProp,
	type View,
	type ViewStyle,
} from "react-native"
import { TARGET } from "../../helpers/theme"

export interface TappableProps extends Omit<PressableProps, "style"> {
	style?: StyleProp<ViewStyle>
	ref?: Ref<View>
}

/** Large enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, ...rest }: TappableProps): ReactElement {
	return (
		<Pressable
			role="button"
			{...rest}
			style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
		/>
	)
}

const styles = StyleSheet.create({
	target: { minWidth: TARGET, minHeight: TARGET, justifyContent: "center" },
	pressed: { opacity: 0.7 },
})
