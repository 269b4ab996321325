import { phrases } from "../phrases"

export const say = phrases({
	leaverHasLessons: {
		en: "{name} ({username}) has the last day {until}, but still has lessons from {date}: {courses}. Lessons: {count}. Give them to another teacher.",
		ru: "{name} ({username}): последний день — {until}, но с {date} остаются уроки: {courses}. Уроков: {count}. Передайте их другому учителю.",
		uz: "{name} ({username}): oxirgi kuni — {until}, ammo {date} dan darslari qolmoqda: {courses}. Darslar: {count}. Ularni boshqa o‘qituvchiga bering.",
	},
	leaverHasHomeroom: {
		en: "{name} ({username}) has the last day {until}, but is still the homeroom teacher of {classes}.",
		ru: "{name} ({username}): последний день — {until}, но остаётся классное руководство: {classes}.",
		uz: "{name} ({username}): oxirgi kuni — {until}, ammo hamon sinf rahbari: {classes}.",
	},
	classesWithoutYear: {
		en: "The year {year} has no quarters left, but keeps its classes and their students: {classes}.",
		ru: "В {year} учебном году не осталось четвертей, но остаются классы с учениками: {classes}.",
		uz: "{year} o‘quv yilida chorak qolmadi, ammo sinflari va o‘quvchilari qolmoqda: {classes}.",
	},
	finalsWithoutQuarter: {
		en: "{term} of {year} is removed, but its finals stay until a finals sheet removes them. Finals: {count}.",
		ru: "{term} {year} года удалена, но её итоговые остаются, пока их не удалят в таблице итоговых. Оценок: {count}.",
		uz: "{year}-yil {term} o‘chirildi, ammo yakuniy baholari o‘z jadvalida o‘chirilmaguncha qoladi. Baholar: {count}.",
	},
})
