import { BadValue } from "../problems"
import { wallTexts } from "../texts/wall"
import { bareGroup, piecesOf, type Part, type Piece, type WallCell } from "./wallPieces"

function byColumns(grid: WallCell[][]): WallCell[][] {
	return (grid[0] ?? []).map((_, at) => grid.flatMap((cells) => cells[at] ?? []))
}

/** Groups stand side by side when each filled column has a teacher of its own, and else one below another. */
function inReadingOrder(grid: WallCell[][]): Piece[] {
	// A "subject" column holds the teachers too, when they have no place of their own.
	const hasTeachers = grid.flat().some((cell) => cell.part === "teacher")
	const cells = grid.map((row) =>
		row.map((cell) => (cell.part === "subject" && !hasTeachers ? { ...cell, part: undefined } : cell)),
	)
	const columns = byColumns(cells)
		.map(piecesOf)
		.filter((pieces) => pieces.length > 0)
	const isLesson = (pieces: Piece[]): boolean =>
		["subject", "teacher"].every((wanted) => pieces.some(({ kind }) => kind === wanted))
	return columns.every(isLesson) ? columns.flat() : piecesOf(cells.flat())
}

/** Words in brackets are the groups when each teacher has a different one, or when they look like "eng1". */
function settleAsides(pieces: Piece[]): void {
	const count = (wanted: Piece["kind"]): number =>
		new Set(pieces.filter(({ kind }) => kind === wanted).map(({ text }) => text)).size
	const areGroups = count("teacher") > 1 && count("group") === 0 && count("aside") === count("teacher")
	for (const [index, piece] of pieces.entries()) {
		const before = pieces[index - 1]
		if (piece.kind !== "aside") continue
		if (count("teacher") === 0 && /^\p{Lu}\p{Ll}|\.\w/u.test(piece.text)) piece.kind = "teacher"
		else if (areGroups || /^\p{Ll}{2,}\d$/u.test(piece.text)) piece.kind = "group"
		else if (before?.kind === "subject") before.text += ` (${piece.text})`
		else piece.kind = "room"
	}
}

/** The lessons in a class's cells for one period: one for each teacher. */
export function lessonsIn(grid: WallCell[][]): {
	lessons: Record<Part, string>[]
	areGroupsGuessed: boolean
} {
	const pieces = inReadingOrder(grid)
	settleAsides(pieces)
	const all = (wanted: Part): string[] => pieces.filter(({ kind }) => kind === wanted).map(({ text }) => text)
	const [subjects, teachers, rooms] = [all("subject"), all("teacher"), all("room")]
	const headed = byColumns(grid).flatMap(
		(cells) => cells.find((cell) => cell.text && cell.group)?.group ?? [],
	)
	const groups = all("group").length > 0 ? all("group") : headed.map(bareGroup)
	if (pieces.length > 0 && teachers.length === 0) throw new BadValue(wallTexts.noTeacher())

	const count = teachers.length
	const isRoomShared =
		subjects.length === 1 || pieces.some(({ kind, isShared }) => kind === "room" && isShared)
	const pairsUp =
		[1, count].includes(subjects.length) &&
		[0, count, isRoomShared ? 1 : 0].includes(rooms.length) &&
		[0, count].includes(groups.length)
	if (!pairsUp) {
		const listed = (texts: string[]): string[] | null => (texts.length > 0 ? texts : null)
		throw new BadValue(
			wallTexts.unpaired({
				subjects: listed(subjects),
				teachers,
				rooms: listed(rooms),
				groups: listed(groups),
			}),
		)
	}

	const areGroupsGuessed = count > 1 && groups.length === 0
	const lessons = teachers.map((teacher, index) => ({
		subject: subjects[index] ?? subjects[0] ?? "",
		teacher,
		room: rooms[index] ?? rooms[0] ?? "",
		group: areGroupsGuessed ? String(index + 1) : (groups[index] ?? ""),
	}))
	return { lessons, areGroupsGuessed }
}
