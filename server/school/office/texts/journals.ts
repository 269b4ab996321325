import { phrases } from "../phrases"

export const termNames = phrases({
	q1: { en: "Quarter 1", ru: "I четверть", uz: "I chorak" },
	q2: { en: "Quarter 2", ru: "II четверть", uz: "II chorak" },
	q3: { en: "Quarter 3", ru: "III четверть", uz: "III chorak" },
	q4: { en: "Quarter 4", ru: "IV четверть", uz: "IV chorak" },
	year: { en: "School year", ru: "Учебный год", uz: "O‘quv yili" },
})

/** What an unfinished log lacks. */
export const lackWords = phrases({
	both: { en: "Topic and attendance", ru: "Тема и посещаемость", uz: "Mavzu va davomat" },
	topic: { en: "Topic", ru: "Тема", uz: "Mavzu" },
	attendance: { en: "Attendance", ru: "Посещаемость", uz: "Davomat" },
	someStudents: {
		en: "Some students’ attendance",
		ru: "Посещаемость части учеников",
		uz: "Ayrim o‘quvchilar davomati",
	},
})

/** The words of a class's journal, on paper and in a file. */
export const journalWords = phrases({
	absent: { en: "a", ru: "н", uz: "y" },
	late: { en: "L", ru: "оп", uz: "k" },
	legend: {
		en: "a: absent; L: late; ·: not in the class or group that day",
		ru: "н — отсутствие; оп — опоздание; · — в этот день не числится в классе или группе",
		uz: "y — darsda yo‘q; k — kechikdi; · — shu kuni sinf yoki guruh ro‘yxatida yo‘q",
	},
	left: { en: "{name} (left)", ru: "{name} (выбыл(а))", uz: "{name} (ketgan)" },
	termOfYear: { en: "{term}, {year}", ru: "{term}, {year}", uz: "{term}, {year}" },
	number: { en: "No.", ru: "№", uz: "№" },
	student: { en: "Student", ru: "Ученик", uz: "O‘quvchi" },
	brought: { en: "From elsewhere", ru: "Перенесены", uz: "Ko‘chirilgan" },
	average: { en: "Average", ru: "Ср. балл", uz: "O‘rtacha" },
	absences: { en: "Missed", ru: "Пропуски", uz: "Qoldirgan" },
	final: { en: "Final", ru: "Итог", uz: "Yakun" },
	date: { en: "Date", ru: "Дата", uz: "Sana" },
	period: { en: "Period", ru: "Урок", uz: "Dars" },
	topic: { en: "Topic", ru: "Тема урока", uz: "Dars mavzusi" },
	homework: { en: "Homework", ru: "Домашнее задание", uz: "Uyga vazifa" },
	teacher: { en: "Teacher", ru: "Учитель", uz: "O‘qituvchi" },
	topicsTab: { en: "Topics and homework", ru: "Темы и задания", uz: "Mavzu va vazifalar" },
	noLessons: {
		en: "{name} has had no lessons in that term.",
		ru: "У класса {name} за это время уроков не было.",
		uz: "{name} sinfida bu davrda dars bo‘lmagan.",
	},
})
