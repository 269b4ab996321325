import type { ComponentType, ReactElement, ReactNode, Ref } from "react"
import {
	Linking,
	Pressable,
	StyleSheet,
	Text,
	View,
	type PressableProps,
	type TextProps,
	type ViewProps,
} from "react-native"
import { logError } from "../../services/phone/errorLog"

type Described = "role" | "aria-label" | "aria-hidden"

/** What must be measured or hear of its layout is a `View`. */
export type BoxProps = Pick<
	ViewProps,
	Described | "children" | "style" | "accessible" | "aria-live" | "collapsable" | "testID"
>

export type SpanProps = Pick<TextProps, Described | "children" | "style" | "numberOfLines" | "selectable">

export interface PressBoxProps
	extends
		Pick<ViewProps, Described | "style" | "testID" | "tabIndex">,
		Pick<ViewProps, "aria-busy" | "aria-checked" | "aria-expanded" | "aria-selected">,
		Pick<ViewProps, "accessibilityLargeContentTitle" | "accessibilityShowsLargeContentViewer">,
		Pick<PressableProps, "disabled"> {
	onPress: (event: { currentTarget: { offsetLeft: number } }) => void
	children: ReactNode
	ref?: Ref<View>
}

export const Box: ComponentType<BoxProps> = View

/** The phone's own text size is part of the app's, so it is not applied again. */
export function Span(props: SpanProps): ReactElement {
	return <Text allowFontScaling={false} {...props} />
}

/** Dimmed while pressed. */
export function PressBox({ style, ...rest }: PressBoxProps): ReactElement {
	return <Pressable role="button" {...rest} style={({ pressed }) => [style, pressed && styles.pressed]} />
}

/** An address inside a `Span`, which opens on a tap. */
export function Link({ url }: { url: string }): ReactElement {
	// Android knows a scheme only in lower case, and keyboards capitalise a text's first letter.
	const open = (): void =>
		void Linking.openURL(url.replace(/^\w+/, (scheme) => scheme.toLowerCase())).catch(logError)
	return (
		<Text role="link" style={styles.link} onPress={open}>
			{url}
		</Text>
	)
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.7 },
	link: { textDecorationLine: "underline" },
})
