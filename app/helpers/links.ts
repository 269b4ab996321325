import { tokenize } from "linkifyjs"

export interface TextRun {
	text: string
	isLink: boolean
}

/** Cuts a text at its http and https addresses. A link leads exactly where it reads, and all else stays text. */
export function splitAtLinks(text: string): TextRun[] {
	// Most texts have no address, and are spared the building of the scanner.
	if (!text.includes("://")) return [{ text, isLink: false }]
	// The library would take a closing » or ” for a part of the address.
	return text
		.split(/([«»“”])/)
		.flatMap((part) => tokenize(part))
		.map(({ v, isLink }) => ({ text: v, isLink: isLink && /^https?:\/\//i.test(v) }))
}
