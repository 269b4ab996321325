import { inThreeLanguages } from "../area"

export const teacherWeek = inThreeLanguages({
	en: {
		"week.back": "This week",
		"week.toComplete": "To complete",
		"week.planned": "Planned",
		"addedLesson.done": "The lesson was added",
		"addedLesson.remove": "Remove this lesson",
		"addedLesson.removeHelp":
			"It leaves your day and the students' diaries, with its homework, attendance and comments.",
	},
	ru: {
		"week.back": "Текущая неделя",
		"week.toComplete": "Заполните",
		"week.planned": "Есть план",
		"addedLesson.done": "Урок добавлен",
		"addedLesson.remove": "Удалить урок",
		"addedLesson.removeHelp":
			"Он исчезнет из вашего дня и дневников вместе с заданием, посещаемостью и комментариями.",
	},
	uz: {
		"week.back": "Joriy hafta",
		"week.toComplete": "To‘ldiring",
		"week.planned": "Reja bor",
		"addedLesson.done": "Dars qo‘shildi",
		"addedLesson.remove": "Darsni o‘chirish",
		"addedLesson.removeHelp":
			"U vazifa, davomat va izohlari bilan jadvalingizdan va kundaliklardan olib tashlanadi.",
	},
})
