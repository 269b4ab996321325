import { averageHundredths, averageOf, totalOf, type GradeTotal } from "./average"

export interface Standing {
	rank: number
	/** The mean of the student's subject averages, rounded for display. */
	average: number
	/** That mean unrounded, which decides the rank. */
	exactAverage: number
}

/** Enough to tell any two means apart, up to 31 subjects. */
const MOST_DECIMALS = 5

function meanOfSubjects(subjects: readonly GradeTotal[]): GradeTotal {
	const { sum, count } = totalOf(subjects.map(averageHundredths))
	return { sum, count: count * 100 }
}

/** The mean of a student's two-decimal subject averages, rounded. */
export function overallAverage(subjects: readonly GradeTotal[]): number | null {
	return averageOf(meanOfSubjects(subjects))
}

/**
 * Ranks students, each given as their totals per subject, on the exact mean of their two-decimal subject
 * averages. Ties share a rank (1, 2, 2, 4), and a student with no grades has none.
 */
export function rankStudents(students: readonly (readonly GradeTotal[])[]): (Standing | null)[] {
	const means = students.map(meanOfSubjects)
	return means.map((own) => {
		const average = averageOf(own)
		if (average === null) return null
		const ahead = means.filter((other) => other.sum * own.count > own.sum * other.count)
		return { rank: ahead.length + 1, average, exactAverage: own.sum / own.count }
	})
}

/** `4.46667`, with no zeros at its end. */
export function formatExactAverage(exactAverage: number): string {
	return String(Number(exactAverage.toFixed(MOST_DECIMALS)))
}

interface Averaged {
	average: number | null
	exactAverage?: number | null
}

/** A student's average with the fewest decimals that part those who round to the same. Null if two are enough. */
export function decidingAverage(own: Averaged, ranking: readonly Averaged[]): string | null {
	const alike = new Set(
		ranking.flatMap(({ average, exactAverage }) => (average === own.average ? (exactAverage ?? []) : [])),
	)
	if (!own.exactAverage || alike.size < 2) return null
	const partsAll = (decimals: number): boolean =>
		new Set([...alike].map((exact) => exact.toFixed(decimals))).size === alike.size
	return own.exactAverage.toFixed([3, 4].find(partsAll) ?? MOST_DECIMALS)
}
