import { phrases } from "../phrases"

export const wallTexts = phrases({
	notAClass: {
		en: 'Cell {cell} stands among the classes, but "{text}" is not a class. Correct or remove its column.',
		ru: "Ячейка {cell} стоит в строке классов, но «{text}» — не класс. Исправьте или удалите этот столбец.",
		uz: "{cell} katagi sinflar qatorida, ammo «{text}» sinf emas. Ustunni tuzating yoki o‘chiring.",
	},
	classTwice: {
		en: "{name} stands twice in this row. Give each class one place, with the days down the side.",
		ru: "{name} встречается в этой строке дважды. У класса должно быть одно место, а дни должны идти сверху вниз.",
		uz: "{name} bu qatorda ikki marta uchraydi. Har bir sinf bir joyda, kunlar esa yuqoridan pastga bo‘lsin.",
	},
	noPeriods: {
		en: "No column to the left of the classes holds the periods' numbers.",
		ru: "Слева от классов нет столбца с номерами уроков.",
		uz: "Sinflardan chapda dars raqamlari ustuni yo‘q.",
	},
	noPeriod: {
		en: "This row has lessons, but no period's number.",
		ru: "В строке есть уроки, но нет номера урока.",
		uz: "Qatorda darslar bor, ammo dars raqami yo‘q.",
	},
	noDay: {
		en: "It is not clear which day this row belongs to. Name each day at its first period, or merge its cell over them all.",
		ru: "Непонятно, к какому дню относится строка. Укажите день у его первого урока или объедините ячейку дня на все его уроки.",
		uz: "Bu qator qaysi kunga tegishli ekani noaniq. Kunni birinchi darsi yoniga yozing yoki katagini barcha darslari bo‘ylab birlashtiring.",
	},
	noTeacher: {
		en: 'The lesson has no teacher. Add one under the subject, or in a "Teacher" column.',
		ru: "У урока не указан учитель. Впишите его под предметом или в столбец «Учитель».",
		uz: "Darsning o‘qituvchisi ko‘rsatilmagan. Uni fan ostiga yoki «O‘qituvchi» ustuniga yozing.",
	},
	unpaired: {
		en: "These do not pair up into lessons. Subjects: {subjects}. Teachers: {teachers}. Rooms: {rooms}. Groups: {groups}.",
		ru: "Из этого не складываются уроки. Предметы: {subjects}. Учителя: {teachers}. Кабинеты: {rooms}. Группы: {groups}.",
		uz: "Bulardan darslar tuzib bo‘lmadi. Fanlar: {subjects}. O‘qituvchilar: {teachers}. Xonalar: {rooms}. Guruhlar: {groups}.",
	},
	unnamedGroups: {
		en: 'The class is split, but its groups are not named. Name them, as "English (eng1)", or confirm that they are groups 1, 2… in this order.',
		ru: "Класс делится, но группы не названы. Назовите их, например «Английский (eng1)», или подтвердите, что это группы 1, 2… по порядку.",
		uz: "Sinf bo‘lingan, ammo guruhlar nomlanmagan. Ularni «Ingliz tili (eng1)» kabi nomlang yoki tartib bilan 1, 2… guruhlar ekanini tasdiqlang.",
	},
	startsFrom: {
		en: "{source}: the timetable applies from {from}, as its title says.",
		ru: "{source}: расписание действует с {from}, как сказано в заголовке.",
		uz: "{source}: sarlavhaga ko‘ra jadval {from} dan amal qiladi.",
	},
})
