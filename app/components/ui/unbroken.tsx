import type { ReactNode } from "react"
import { splitAtClassNames } from "../../helpers/format"

const WORD_JOINER = "\u2060"

/** Keeps a class's name, such as 7-B, on one line. A phone has no style for that, only an unseen character. */
export function unbroken(text: string): ReactNode {
	return splitAtClassNames(text)
		.map((part, index) => (index % 2 === 0 ? part : part.replace("-", `-${WORD_JOINER}`)))
		.join("")
}
