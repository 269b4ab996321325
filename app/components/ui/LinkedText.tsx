import type { ComponentProps, ReactElement } from "react"
import { Linking, Platform, StyleSheet, Text } from "react-native"
import { splitAtLinks } from "../../helpers/links"
import { logError } from "../../services/phone/errorLog"
import { AppText } from "./AppText"

type LinkedTextProps = Omit<ComponentProps<typeof AppText>, "children"> & { children: string }

function Link({ url }: { url: string }): ReactElement {
	const opening = Platform.select<object>({
		web: { href: url, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" } },
		// Android knows a scheme only in lower case, and keyboards capitalise a text's first letter.
		default: {
			onPress: () => Linking.openURL(url.replace(/^\w+/, (scheme) => scheme.toLowerCase())).catch(logError),
		},
	})
	return (
		<Text role="link" style={styles.link} {...opening}>
			{url}
		</Text>
	)
}

/** What someone wrote: it can be copied, and its http and https links open on a tap. Keep it out of a button. */
export function LinkedText({ children, ...rest }: LinkedTextProps): ReactElement {
	return (
		<AppText selectable {...rest}>
			{splitAtLinks(children).map(({ text, isLink }, index) =>
				isLink ? <Link key={index} url={text} /> : text,
			)}
		</AppText>
	)
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } })
