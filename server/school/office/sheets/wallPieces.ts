export const PARTS = ["subject", "teacher", "room", "group"] as const
export type Part = (typeof PARTS)[number]

/** One of the cells that a class has in a period. */
export interface WallCell {
	text: string
	/** What the heading of its column or row says that it holds. */
	part?: Part
	/** The heading of its column, where each group has one. */
	group?: string
	/** Whether it is merged over several rows or columns. */
	isShared: boolean
}

/** An `aside` is a word in brackets, which may be a group, a room or part of the subject. */
export interface Piece {
	kind: Part | "aside"
	text: string
	isShared: boolean
}

const SURNAME = String.raw`\p{Lu}[\p{L}‘’ʻʼ'\x60-]+`
const INITIAL = String.raw`\p{Lu}[h‘ʻ'\x60]?`
const INITIALS = String.raw`${INITIAL}\.(?: ?${INITIAL}(?:\.|(?![\p{L}\d.‘ʻ'-])))?`
const GROUP_WORD = String.raw`(?:(?:[Пп]од)?[Гг]р(?:уппа)?|[Gg]uruh|[Гг]уруҳ|[Gg]roup)(?!\p{L})\.?`
const ROOM_WORD = String.raw`(?:[Кк]аб(?:инет)?|[Rr]oom|[Xx]ona|[Хх]она)(?!\p{L})\.?`
const ROOM_NUMBER = String.raw`(?:\p{Lu}\d?-?)?\d{1,4}\p{L}?`
/** What can be told by its shape, wherever it stands in a cell. The rest is told by its place. */
const SHAPES = new RegExp(
	String.raw`(?<![\p{L}\d])(?:` +
		[
			String.raw`\(?(?<group>\d(?:-?я)?[ -]?${GROUP_WORD}|${GROUP_WORD} ?\d(?!\d))\)?`,
			String.raw`\(?(?<teacher>${SURNAME} ${INITIALS}(?! ?\p{Lu}[\p{Ll}.])|${INITIALS} ?${SURNAME})\)?`,
			String.raw`\(?(?<room>${ROOM_WORD} ?№? ?${ROOM_NUMBER}|${ROOM_NUMBER}[ -]?${ROOM_WORD}|(?<![.-])\d{2,4}\p{L}?(?![\p{L}\d-]))\)?`,
		].join("|") +
		String.raw`)|\((?<aside>[\p{L}\d‘’'.]+)\)|(?<mark>[\n/\\;,()|])`,
	"gu",
)
const A_ROOM = new RegExp(
	String.raw`^${ROOM_NUMBER}$|^\p{Lu}\d-|(зал|zali?|[Gg]ym|[Hh]all|[Сс]тадион|[Ss]tadion|[Бб]ассейн|[Бб]иблиотека|[Kk]utubxona|[Мм]астерская|[Ll]ab)( ?№? ?\d)?$`,
	"u",
)
const A_USERNAME = /^[a-z][a-z\d]*([._][a-z\d]+)+$/

/** "1-я группа" and "1-guruh" are both group 1. */
export function bareGroup(text: string): string {
	return text.replace(new RegExp(String.raw`(-?я)?[ -]?(?<!\p{L})${GROUP_WORD} ?`, "u"), "") || text
}

function bareRoom(text: string): string {
	return /\d/.test(text)
		? text.replace(new RegExp(String.raw`[ -]?(?<!\p{L})${ROOM_WORD} ?№? ?`, "u"), "")
		: text
}

/** Sorts the text of a period's cells, in reading order, into subjects, teachers, rooms and groups. */
class Sorter {
	readonly pieces: Piece[] = []
	private isShared = false
	/** The last separator since the cell's previous piece; undefined at the start of a cell. */
	private mark: string | undefined
	/** Plain words after a teacher: another teacher, unless a teacher follows them in turn. */
	private doubtful: Piece | undefined

	take({ text, part, isShared }: WallCell): void {
		this.isShared = isShared
		this.mark = undefined
		if (part && part !== "subject") {
			for (const each of text.split(/[\n;,]|(?<!^\p{L})[/\\]/u)) this.add(part, each)
			return
		}
		let end = 0
		for (const { 0: match, index, groups = {} } of text.matchAll(SHAPES)) {
			this.addWords(text.slice(end, index), part)
			end = index + match.length
			if (groups.mark && this.mark !== "/") this.mark = groups.mark
			for (const kind of ["group", "teacher", "room", "aside"] as const) this.add(kind, groups[kind] ?? "")
		}
		this.addWords(text.slice(end), part)
	}

	private add(kind: Piece["kind"], untidy: string): void {
		const text = untidy.trim()
		if (!text) return
		if (kind === "teacher") {
			if (this.doubtful && this.mark !== "/") this.doubtful.kind = "subject"
			this.doubtful = undefined
		}
		const bare = kind === "group" ? bareGroup(text) : kind === "room" ? bareRoom(text) : text
		this.pieces.push({ kind, text: bare, isShared: this.isShared })
		this.mark = ""
	}

	private addWords(untidy: string, part?: "subject"): void {
		const text = untidy.replace(/^[\s\p{Pd}:.]+|[\s\p{Pd}:]+$/gu, "")
		if (!text) return
		const last = this.pieces.findLast(({ kind }) => kind === "subject" || kind === "teacher")
		if (!last || (part && this.mark === undefined)) return this.add("subject", text)
		if (A_ROOM.test(text) && !A_USERNAME.test(text)) return this.add("room", text)
		if (A_USERNAME.test(text) || (last === this.doubtful && this.mark !== "/"))
			return this.add("teacher", text)
		if (last.kind === "teacher") {
			this.add("teacher", text)
			this.doubtful = this.pieces.at(-1)
		} else if (this.mark === "/") this.add("subject", text)
		else if (this.mark !== undefined && !/^\p{Lu}/u.test(text)) {
			last.text += this.mark === "(" ? ` (${text})` : `${this.mark === "," ? "," : ""} ${text}`
			this.mark = ""
		} else this.add(part ?? "teacher", text)
	}
}

export function piecesOf(cells: WallCell[]): Piece[] {
	const sorter = new Sorter()
	for (const cell of cells) sorter.take(cell)
	return sorter.pieces
}
