type StemOf<Key> = Key extends `${infer Stem}_other` ? Stem : never

/** Every key of the English texts, and each counted text in each of the language's plural forms. */
type Translation<English, Form extends Intl.LDMLPluralRule> = Record<
	keyof English | `${StemOf<keyof English>}_${Form}`,
	string
>

interface Area<English> {
	en: English
	ru: NoInfer<Translation<English, "one" | "few" | "many" | "other">>
	uz: NoInfer<Translation<English, "one" | "other">>
}

/** The texts of one part of the app. A key that a translation lacks, or has to spare, fails the type check. */
export function inThreeLanguages<const English extends Record<string, string>>(
	area: Area<English>,
): Area<English> {
	return area
}
