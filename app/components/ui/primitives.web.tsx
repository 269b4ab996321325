// Plain elements. Each `View`, `Text` and `Pressable` of react-native-web also sets up measuring, the responder system
// and hover, which costs more than the element itself.
import "./primitives.css"
import weakMemoize from "@emotion/weak-memoize"
import type { AriaRole, CSSProperties, ReactElement, Ref } from "react"
import { unstable_createElement as createElement } from "react-native-web"
import type { BoxProps, PressBoxProps, SpanProps } from "./primitives"

interface Css {
	className?: string
	style?: CSSProperties
}

/** Stands for a list of styles. */
interface Blend {
	css?: Css
	plus: (style: object) => Blend
}

const newBlend = (): Blend => ({ plus: weakMemoize(newBlend) })
const NO_STYLE = newBlend()

function blend(before: Blend, style: unknown): Blend {
	if (Array.isArray(style)) return style.reduce(blend, before)
	return style ? before.plus(style) : before
}

/** The library turns each list of styles into CSS once. */
function cssOf(style: unknown): Css {
	return (blend(NO_STYLE, style).css ??= createElement<Css>("div", { style }).props)
}

export function Box({
	style,
	testID,
	accessible: _a,
	collapsable: _c,
	role,
	...rest
}: BoxProps): ReactElement {
	const css = cssOf(style)
	// A password manager looks for the element.
	const Tag = role === "form" ? "form" : "div"
	return (
		<Tag
			{...rest}
			role={role as AriaRole}
			data-testid={testID}
			className={`box ${css.className ?? ""}`}
			style={css.style}
		/>
	)
}

export function Span({ style, numberOfLines, selectable: _s, role, ...rest }: SpanProps): ReactElement {
	const css = cssOf(style)
	const Tag = role === "heading" ? "h1" : "span"
	const cut = !numberOfLines ? "" : numberOfLines === 1 ? "line" : "lines"
	return (
		<Tag
			{...rest}
			role={role as AriaRole}
			className={`span ${cut} ${css.className ?? ""}`}
			style={cut === "lines" ? { ...css.style, WebkitLineClamp: numberOfLines } : css.style}
		/>
	)
}

export function PressBox({
	style,
	testID,
	onPress,
	disabled,
	role,
	ref,
	accessibilityLargeContentTitle: _t,
	accessibilityShowsLargeContentViewer: _v,
	...rest
}: PressBoxProps): ReactElement {
	const css = cssOf(style)
	return (
		<button
			type="button"
			// Without it Safari leaves the focus where it was.
			tabIndex={0}
			{...rest}
			ref={ref as Ref<HTMLButtonElement>}
			role={role as AriaRole}
			disabled={!!disabled}
			data-testid={testID}
			onClick={(event) => {
				event.stopPropagation()
				onPress(event)
			}}
			className={`box ${css.className ?? ""}`}
			style={css.style}
		/>
	)
}

export function Link({ url }: { url: string }): ReactElement {
	return (
		<a href={url} target="_blank" rel="noopener noreferrer">
			{url}
		</a>
	)
}
