import { phrases } from "../phrases"

export const say = phrases({
	shiftHasNoBells: {
		en: "The bells sheet has no times for shift {shift}.",
		ru: "На листе «Звонки» нет времени для смены {shift}.",
		uz: "«Qo‘ng‘iroqlar» varag‘ida {shift}-smena vaqtlari yo‘q.",
	},
	periodHasNoBell: {
		en: "The bells sheet has no period {period} for shift {shift}.",
		ru: "На листе «Звонки» нет урока {period} для смены {shift}.",
		uz: "«Qo‘ng‘iroqlar» varag‘ida {shift}-smena uchun {period}-dars yo‘q.",
	},
	undatedBesideDated: {
		en: "{className} also has rows from {date}, so say from when these apply.",
		ru: "У класса {className} есть и строки с {date}. Укажите, с какой даты действуют эти.",
		uz: "{className} sinfida {date} dan boshlanadigan qatorlar ham bor. Bular qaysi sanadan amal qilishini yozing.",
	},
	timetableOvertaken: {
		en: "The timetable of {className} from {date} is replaced by the one from {from}.",
		ru: "Расписание класса {className} с {date} заменено расписанием с {from}.",
		uz: "{className} sinfining {date} dan boshlanadigan jadvali {from} dan boshlanadigani bilan almashtirildi.",
	},
	timetableFrom: { en: "{className} from {from}", ru: "{className} с {from}", uz: "{className}, {from} dan" },
	weeklyLesson: {
		en: "{weekday} period {period} {subject} ({details})",
		ru: "{weekday} {period}-й урок {subject} ({details})",
		uz: "{weekday} {period}-dars {subject} ({details})",
	},
	inNoGroup: {
		en: "In none of the groups of {className} ({groups}): {names}.",
		ru: "Не входят ни в одну из групп класса {className} ({groups}): {names}.",
		uz: "{className} sinfining hech bir guruhiga ({groups}) kirmaganlar: {names}.",
	},
})

/** From Monday. */
export const WEEKDAYS = Object.values(
	phrases({
		monday: { en: "Mon", ru: "пн", uz: "dushanba" },
		tuesday: { en: "Tue", ru: "вт", uz: "seshanba" },
		wednesday: { en: "Wed", ru: "ср", uz: "chorshanba" },
		thursday: { en: "Thu", ru: "чт", uz: "payshanba" },
		friday: { en: "Fri", ru: "пт", uz: "juma" },
		saturday: { en: "Sat", ru: "сб", uz: "shanba" },
	}),
).map((weekday) => weekday())
