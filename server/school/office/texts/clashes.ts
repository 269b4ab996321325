import { phrases } from "../phrases"

export const say = phrases({
	slotInRoom: {
		en: "{className} at {start} in room {room}",
		ru: "{className} в {start}, кабинет {room}",
		uz: "{className}, soat {start}, xona {room}",
	},
	teacherInTwoSlots: {
		en: "{username} would have two lessons at once: {one}, and {other}.",
		ru: "У {username} будет два урока одновременно: {one} и {other}.",
		uz: "{username} bir vaqtda ikki darsda bo‘lib qoladi: {one} va {other}.",
	},
	classAndGroupAtOnce: {
		en: "In this period {className} has a lesson for the whole class and one for a group.",
		ru: "В это время у {className} стоят и урок всего класса, и урок группы.",
		uz: "Bu vaqtda {className} sinfida ham butun sinf darsi, ham guruh darsi bor.",
	},
	teacherBusy: {
		en: "{username} already has {className} at {start} on {date}, in period {period}.",
		ru: "У {username} уже есть {period}-й урок в {className}: {date}, {start}.",
		uz: "{username} {date} kuni soat {start} da {className} sinfida band, {period}-dars.",
	},
	busyWithAddedLesson: {
		en: "{busy} Its teacher added that lesson, and a substitutions row can cancel it.",
		ru: "{busy} Этот урок добавил учитель; его можно отменить строкой в заменах.",
		uz: "{busy} U darsni o‘qituvchi qo‘shgan; uni almashtirishlardagi qator bilan bekor qilish mumkin.",
	},
	busyWithSubstitution: {
		en: "{busy} That is a substitution, which the same run can change.",
		ru: "{busy} Это замена; её можно изменить в этой же загрузке.",
		uz: "{busy} Bu almashtirish; uni shu yuklashning o‘zida o‘zgartirish mumkin.",
	},
	lessonOfGroup: {
		en: "{subject} with {group}",
		ru: "{subject} у группы {group}",
		uz: "{group} guruhida {subject}",
	},
	lessonOfWholeClass: {
		en: "{subject} with the whole class",
		ru: "{subject} у всего класса",
		uz: "butun sinfda {subject}",
	},
	studentInTwoLessons: {
		en: "{username} would have two lessons in period {period} on {date}: {one}, and {other}.",
		ru: "У {username} {date} на {period}-м уроке будет два занятия: {one} и {other}.",
		uz: "{username} {date} kuni {period}-darsda ikki joyda bo‘lib qoladi: {one} va {other}.",
	},
})
