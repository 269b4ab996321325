/** A letter's width in the app's type, as a share of its size. It errs wide, as Cyrillic is. */
const LETTER = 0.58

/** An estimate, for what must be sized before it is drawn. */
export function textWidth(letters: number, fontSize: number): number {
	return Math.ceil(letters * LETTER * fontSize)
}

export function lettersIn(width: number, fontSize: number): number {
	return Math.max(1, Math.floor(width / (LETTER * fontSize)))
}

export function longestWord(text: string): number {
	return Math.max(...text.split(" ").map((word) => word.length))
}

/** How many lines a text takes when it wraps between words. */
export function linesOf(text: string, lettersALine: number): number {
	let lines = 0
	let room = -1
	for (const { length } of text.split(" ")) {
		if (length > room) {
			lines += 1
			room = lettersALine
		}
		room -= length + 1
	}
	return lines
}
