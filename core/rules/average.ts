export interface GradeTotal {
	sum: number
	count: number
}

export function totalOf(grades: readonly (number | null)[]): GradeTotal {
	const given = grades.filter((grade) => grade !== null)
	return { sum: given.reduce((sum, grade) => sum + grade, 0), count: given.length }
}

/** The mean in hundredths, rounded half up. Floating point would turn 4.475 into 4.47. */
export function averageHundredths({ sum, count }: GradeTotal): number | null {
	return count === 0 ? null : Math.floor((200 * sum + count) / (2 * count))
}

export function averageOf(total: GradeTotal): number | null {
	const hundredths = averageHundredths(total)
	return hundredths === null ? null : hundredths / 100
}

/** `4.33` with a point in every language, or a dash when there are no grades. */
export function formatAverage(average: number | null): string {
	return average === null ? "—" : average.toFixed(2)
}

export function addTotals(one: GradeTotal, other: GradeTotal): GradeTotal {
	return { sum: one.sum + other.sum, count: one.count + other.count }
}

/** The fewest further 5s after which the rounded average is at least `target`, which is 5 at most. */
export function fivesNeeded({ sum, count }: GradeTotal, target: number): number {
	if (count === 0) return 1
	const threshold = 2 * Math.round(target * 100) - 1
	return Math.max(0, Math.ceil((threshold * count - 200 * sum) / (1000 - threshold)))
}
