import { phrases } from "../phrases"

export const say = phrases({
	quarter: { en: "{term} of {year}", ru: "{term} {year} года", uz: "{year}-yil {term}" },
	wholeSchool: { en: "the whole school", ru: "вся школа", uz: "butun maktab" },
	quarterEndsFirst: {
		en: "The quarter ends before it starts.",
		ru: "Четверть кончается раньше, чем начинается.",
		uz: "Chorak boshlanishidan oldin tugaydi.",
	},
	outsideYear: {
		en: "These dates are not in the school year that starts in {year}. All four quarters take the year in which the first begins.",
		ru: "Эти даты не входят в учебный год, который начинается в {year} году. У всех четырёх четвертей указывают год начала первой.",
		uz: "Bu sanalar {year}-yilda boshlanadigan o‘quv yiliga kirmaydi. To‘rtala chorakka ham birinchisi boshlangan yil yoziladi.",
	},
	yearTooLong: {
		en: "The school year {year} would run from {start} to {end}, which is over a year.",
		ru: "Учебный год {year} продлится с {start} по {end}, то есть больше года.",
		uz: "{year} o‘quv yili {start} dan {end} gacha, ya’ni bir yildan ortiq davom etadi.",
	},
	startsTooEarly: {
		en: "The quarter starts before {term} of {year} ends, on {end}.",
		ru: "Четверть начинается раньше, чем кончается {term} {year} года: {end}.",
		uz: "Chorak {year}-yil {term} tugashidan ({end}) oldin boshlanadi.",
	},
	endsTooLate: {
		en: "The quarter ends after {term} of {year} starts, on {start}.",
		ru: "Четверть кончается позже, чем начинается {term} {year} года: {start}.",
		uz: "Chorak {year}-yil {term} boshlanganidan ({start}) keyin tugaydi.",
	},
	strandsLogs: {
		en: "Lessons on {date} are already logged, and this would leave them in no quarter.",
		ru: "Журналы за {date} уже заполнены, а эти уроки останутся вне четвертей.",
		uz: "{date} kungi darslar jurnali to‘ldirilgan, ular esa hech bir chorakka kirmay qoladi.",
	},
	yearStartsEarlier: {
		en: "The year {year} now starts on {start}, but timetables and students that began on {former} still begin then. Load them with `from` to fill the new days.",
		ru: "Учебный год {year} теперь начинается {start}, но расписания и зачисления с {former} остались с прежней датой. Чтобы заполнить новые дни, загрузите их со столбцом «с».",
		uz: "{year} o‘quv yili endi {start} da boshlanadi, ammo {former} dan boshlangan dars jadvallari va o‘quvchilar o‘sha sanada qoldi. Yangi kunlar uchun ularni “dan” ustuni bilan yuklang.",
	},
	classInBothYears: {
		en: "The classes of {from} would move to {year} with its quarters, but {year} already has {name}. Rename one of the two first.",
		ru: "Классы {from} года перейдут в {year} год вместе с четвертями, но там уже есть {name}. Сначала переименуйте один из двух.",
		uz: "{from}-yil sinflari choraklar bilan birga {year}-yilga o‘tadi, ammo u yerda {name} bor. Avval ikkisidan birini qayta nomlang.",
	},
})
