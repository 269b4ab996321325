import { phrases } from "../phrases"

export const say = phrases({
	inNoClassThatYear: {
		en: "{username} was in no class in the year {year}.",
		ru: "{username} не числится ни в одном классе в {year} учебном году.",
		uz: "{username} {year} o‘quv yilida hech bir sinfda bo‘lmagan.",
	},
})
