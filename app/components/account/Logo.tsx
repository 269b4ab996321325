import type { ReactElement } from "react"
import { Image, StyleSheet } from "react-native"
import logo from "../../assets/logo.png"
import { RADIUS } from "../../helpers/theme"

export function Logo(): ReactElement {
	return <Image source={logo} style={styles.logo} aria-hidden />
}

const styles = StyleSheet.create({
	logo: { width: 104, height: 104, alignSelf: "center", borderRadius: RADIUS.dialog },
})
