import type { ComponentProps, ReactElement } from "react"
import { splitAtLinks } from "../../helpers/links"
import { AppText } from "./AppText"
import { Link } from "./primitives"

type LinkedTextProps = Omit<ComponentProps<typeof AppText>, "children"> & { children: string }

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
