import { inThreeLanguages } from "../area"

export const attendance = inThreeLanguages({
	en: {
		"attendance.title": "Attendance",
		"attendance.absences": "Lessons missed",
		"attendance.days": "Days with absences: {{days}}",
		"attendance.lates": "Times late",
		"attendance.attended": "Lessons attended: {{attended}} of {{marked}}",
		"attendance.order": "How to list them",
		"attendance.byDay": "By day",
		"attendance.bySubject": "By subject",
		"attendance.none": "No absences or lateness",
		"attendance.unmarked": "No attendance marked",
		"attendance.unmarkedHelp": "Absences and lateness show here once teachers mark this quarter's lessons.",
	},
	ru: {
		"attendance.title": "Посещаемость",
		"attendance.absences": "Пропущено уроков",
		"attendance.days": "Дней с пропусками: {{days}}",
		"attendance.lates": "Опозданий",
		"attendance.attended": "Посещено уроков: {{attended}} из {{marked}}",
		"attendance.order": "Вид списка",
		"attendance.byDay": "По дням",
		"attendance.bySubject": "По предметам",
		"attendance.none": "Пропусков и опозданий нет",
		"attendance.unmarked": "Посещаемость не отмечена",
		"attendance.unmarkedHelp":
			"Пропуски и опоздания появятся здесь, когда учителя заполнят журналы за эту четверть.",
	},
	uz: {
		"attendance.title": "Davomat",
		"attendance.absences": "Qoldirilgan darslar",
		"attendance.days": "Dars qoldirgan kunlar: {{days}}",
		"attendance.lates": "Kechikishlar",
		"attendance.attended": "{{marked}} ta darsdan {{attended}} tasida qatnashgan",
		"attendance.order": "Ro‘yxat ko‘rinishi",
		"attendance.byDay": "Kunlar bo‘yicha",
		"attendance.bySubject": "Fanlar bo‘yicha",
		"attendance.none": "Dars qoldirish va kechikish yo‘q",
		"attendance.unmarked": "Davomat belgilanmagan",
		"attendance.unmarkedHelp":
			"O‘qituvchilar shu chorak jurnallarini to‘ldirgach, qoldirilgan darslar va kechikishlar shu yerda ko‘rinadi.",
	},
})
