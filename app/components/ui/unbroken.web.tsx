import type { ReactNode } from "react"
import { splitAtClassNames } from "../../helpers/format"

const ON_ONE_LINE = { whiteSpace: "nowrap" } as const

/** A style leaves the text as it is, for the browser's search and for copying. */
export function unbroken(text: string): ReactNode {
	const parts = splitAtClassNames(text)
	if (parts.length === 1) return text
	return parts.map((part, index) =>
		index % 2 === 0 ? (
			part
		) : (
			<span key={index} style={ON_ONE_LINE}>
				{part}
			</span>
		),
	)
}
