/** Tiyin as so‘m with two decimals and no grouping: `4500000.50`. */
export function toSom(tiyin: number): string {
	return `${Math.floor(tiyin / 100)}.${String(tiyin % 100).padStart(2, "0")}`
}

/** The tiyin in `4500000` or `4500000.5` so‘m, worked out in integers. Null for any other form. */
export function fromSom(som: string): number | null {
	const [, whole, fraction = ""] = /^(\d{1,13})(?:\.(\d{1,2}))?$/.exec(som) ?? []
	return whole === undefined ? null : Number(whole) * 100 + Number(fraction.padEnd(2, "0"))
}
