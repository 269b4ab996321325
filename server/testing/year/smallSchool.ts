import { loadTables } from "../loading"

export const FIRST_DAY = "2026-09-07"
const LAST_DAY = "2026-10-19"
export const SUBJECTS = ["Maths", "English", "Art"]
export const GROUPS = ["g1", "g2"]
export const WEEKDAYS = [1, 3, 5]
export const PERIODS = [1, 2, 3]

/** Imports rows given as objects, by sheet: `{ teachers: [{ username, name }] }`. */
export function loadRows(school, sheets: Record<string, object[]>, options = {}) {
	const tables = Object.entries(sheets).map(([sheet, rows]) => {
		const columns = [...new Set(rows.flatMap(Object.keys))]
		const cells = rows.map((row) => columns.map((column) => String(row[column] ?? "")))
		return { source: sheet, sheet, rows: [columns, ...cells] }
	})
	return loadTables(school, tables, options)
}

function rowsOf(columns: string, ...lines: string[]) {
	return lines.map((line) =>
		Object.fromEntries(line.split(" ").map((cell, at) => [columns.split(" ")[at], cell])),
	)
}

/** So small that random changes keep meeting each other. The second shift begins during the first. */
export const SMALL_SCHOOL = {
	terms: rowsOf(
		"year term start end",
		`2026 q1 ${FIRST_DAY} 2026-09-16`,
		"2026 q2 2026-09-20 2026-09-28",
		"2026 q3 2026-10-01 2026-10-07",
		`2026 q4 2026-10-11 ${LAST_DAY}`,
	),
	bells: rowsOf(
		"shift period start end",
		"1 1 08:00 08:45",
		"1 2 09:00 09:45",
		"1 3 10:00 10:45",
		"2 1 09:10 09:55",
		"2 2 10:10 10:55",
		"2 3 11:10 11:55",
	),
	teachers: rowsOf("username name", "t.one Karimova", "t.two Sokolova", "t.three Umarov"),
	classes: rowsOf("class shift homeroom", "7-A 1 t.one", "7-B 2 t.two"),
	students: rowsOf(
		"username name class groups",
		"s.one Aliyev 7-A g1",
		"s.two Qodirova 7-A g2",
		"s.three Pak 7-B g1",
	),
	timetable: rowsOf(
		"class weekday period subject teacher room group",
		"7-A 1 1 Maths t.one 1",
		"7-A 3 2 English t.two 2 g1",
		"7-A 3 2 English t.three 3 g2",
		"7-A 5 2 Maths t.one 1",
		"7-B 1 1 English t.two 2",
		"7-B 3 2 Maths t.three 3",
		"7-B 5 1 Maths t.three 3",
	),
}
