import type { en } from "./en"

type Key = keyof typeof en
type Counted = Key extends infer Each ? (Each extends `${infer Stem}_other` ? Stem : never) : never

/** A language's texts: every key of the English ones, and each counted text in each of its plural forms. */
export type Strings<Form extends Intl.LDMLPluralRule> = Record<Key | `${Counted}_${Form}`, string>

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof en }
		keySeparator: false
	}
}
