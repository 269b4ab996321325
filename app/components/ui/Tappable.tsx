import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { TARGET } from "../../helpers/theme"
import { PressBox, type PressBoxProps } from "./primitives"

/** Large enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, ...rest }: PressBoxProps): ReactElement {
	return <PressBox {...rest} style={[styles.target, style]} />
}

const styles = StyleSheet.create({
	target: { minWidth: TARGET, minHeight: TARGET, justifyContent: "center" },
})
