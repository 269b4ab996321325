import { phrases } from "../phrases"

export const say = phrases({
	bell: {
		en: "Period {period} of shift {shift}",
		ru: "{period}-й урок {shift}-й смены",
		uz: "{shift}-smenaning {period}-darsi",
	},
	periodEndsFirst: {
		en: "The period ends before it starts.",
		ru: "Урок кончается раньше, чем начинается.",
		uz: "Dars boshlanishidan oldin tugaydi.",
	},
	periodsOverlap: {
		en: "The period overlaps period {period} of the same shift.",
		ru: "Урок пересекается с {period}-м уроком той же смены.",
		uz: "Dars shu smenaning {period}-darsi bilan ustma-ust tushadi.",
	},
	periodsOverlapLater: {
		en: "From {date}, the period overlaps period {period} of the same shift.",
		ru: "С {date} урок пересекается с {period}-м уроком той же смены.",
		uz: "{date} dan boshlab dars shu smenaning {period}-darsi bilan ustma-ust tushadi.",
	},
	bellNeedsDate: {
		en: "This period also has a row from {date}, so say from when these times apply.",
		ru: "Для этого урока есть и строка с {date}, поэтому укажите, с какой даты действует это время.",
		uz: "Bu dars uchun {date} dan boshlanadigan qator ham bor, shuning uchun bu vaqt qaysi sanadan amal qilishini yozing.",
	},
	bellChangesAgain: {
		en: "{bell} changes again on {from}, to {start}–{end}.",
		ru: "{bell} снова меняется {from}: {start}–{end}.",
		uz: "{bell} {from} kuni yana o‘zgaradi: {start}–{end}.",
	},
	retimesPastLessons: {
		en: "This changes the times of today's or past lessons, from {from}.",
		ru: "Изменится время сегодняшних или прошедших уроков, начиная с {from}.",
		uz: "Bu {from} dan boshlab bugungi yoki o‘tgan darslar vaqtini o‘zgartiradi.",
	},
	noBellInShift: {
		en: "The class has lessons in period {period}, which shift {shift} has no bell for.",
		ru: "У класса есть {period}-й урок, а у {shift}-й смены нет для него звонка.",
		uz: "Sinfda {period}-dars bor, {shift}-smenada esa unga qo‘ng‘iroq yo‘q.",
	},
})
