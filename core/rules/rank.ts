import { averageHundredths, averageOf, totalOf, type GradeTotal } from "./average"

export interface Standing {
	rank: number
	/** The mean of the student's subject averages, rounded for display. */
	average: number
}

/**
 * Ranks students, each given as their totals per subject, on the exact mean of their two-decimal subject
 * averages. Ties share a rank (1, 2, 2, 4), and a student with no grades has none.
 */
export function rankStudents(students: readonly (readonly GradeTotal[])[]): (Standing | null)[] {
	const means = students.map((subjects) => totalOf(subjects.map(averageHundredths)))
	return means.map((own) => {
		const average = averageOf({ sum: own.sum, count: own.count * 100 })
		if (average === null) return null
		const ahead = means.filter((other) => other.sum * own.count > own.sum * other.count)
		return { rank: ahead.length + 1, average }
	})
}
