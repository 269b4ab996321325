const APOSTROPHE = /(\p{L})['`´‘’ʻʼ]/gu

/** Writes the many apostrophes that keyboards give as Uzbek has them: ‘ in o‘ and g‘, and ’ elsewhere. */
export function tidyApostrophes(name: string): string {
	return name.replace(APOSTROPHE, (_match, letter: string) => letter + ("oOgG".includes(letter) ? "‘" : "’"))
}
