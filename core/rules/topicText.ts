import type { TopicLine } from "../contract/topics"

interface Cell {
	text: string
	/** A quoted cell is taken as it stands. */
	isQuoted: boolean
}

/** Stands for a spreadsheet's tab, which a phone's keyboard lacks. */
const BAR = " | "
/** Unlike in CSV, a quote that does not enclose its whole cell is plain text, as in `"Ona tili" matni`. */
const CELL = /(?:"((?:[^"\t]|"")*)"|([^\t\n]*?))(\t| \| |\n|$)/g
const NUMBER_OR_DATE = /^(?:№ ?)?[\d\s.,/)–-]*$/
const HOURS_OR_FULL_DATE =
	/^(?:\d(?: ?(?:ч|час|часа|soat|h)\.?)?|\d\d?[./]\d\d?[./]\d{2,4}|\d{4}-\d\d-\d\d)$/i
const NUMBERING =
	/^(?:[•·*–—-] |(?:№ ?)?\d{1,3}(?:[–-]\d{1,3})?[.)](?!\d)|(?:(?:урок|lesson) ?№? ?\d{1,3}|\d{1,3} ?- ?(?:dars|mavzu))(?:[.:]|$))\s*/i
const HEADING =
	/^(?:(?:наименование |название )?тем[аы](?: урок(?:а|ов))?|(?:lesson )?topics?|(?:dars )?mavzu(?:si|lar| nomi)?)$/i

function rowsOf(text: string): Cell[][] {
	const rows: Cell[][] = [[]]
	for (const [, quoted, plain = "", end] of text.replace(/\r\n?/g, "\n").matchAll(CELL)) {
		rows.at(-1)?.push({ text: (quoted?.replace(/""/g, '"') ?? plain).trim(), isQuoted: quoted !== undefined })
		if (end === "\n") rows.push([])
	}
	return rows
}

function lineOf(row: Cell[]): TopicLine | [] {
	const cells = row.filter(({ text }) => text !== "")
	const asTopics = cells.map(({ text, isQuoted }) =>
		isQuoted ? text : NUMBER_OR_DATE.test(text) ? "" : text.replace(NUMBERING, ""),
	)
	const place = asTopics.findIndex((text) => text !== "")
	const topic = asTopics[place]
	if (!topic || cells.some(({ text, isQuoted }) => !isQuoted && HEADING.test(text))) return []
	const rest = cells
		.slice(place + 1)
		.filter(({ text, isQuoted }) => isQuoted || !HOURS_OR_FULL_DATE.test(text))
	const worded = rest.filter(({ text }) => text.startsWith("№") || !NUMBER_OR_DATE.test(text))
	return { topic, homework: (worded.length > 0 ? worded : rest).map(({ text }) => text).join(BAR) || null }
}

/** Reads a pasted plan: a topic on each line, then any homework. Headings, numbers, dates and hours are left out. */
export function readTopicText(text: string): TopicLine[] {
	return rowsOf(text).flatMap(lineOf)
}

/** The text to edit, which reads back as the same lines. Its numbers show where a wrapped line begins. */
export function writeTopicText(lines: readonly TopicLine[]): string {
	return lines
		.map(({ topic, homework }, index) => {
			const cells = homework === null ? [topic] : [topic, homework]
			const plain = `${index + 1}. ${cells.join(BAR)}`
			const [read] = readTopicText(plain)
			if (read?.topic === topic && read.homework === homework && !plain.includes(`${BAR}"`)) return plain
			return [index + 1, ...cells.map((cell) => `"${cell.replace(/"/g, '""').replace(/\t/g, " ")}"`)].join(
				BAR,
			)
		})
		.join("\n")
}
