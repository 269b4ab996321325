import { inThreeLanguages } from "../area"

export const topics = inThreeLanguages({
	en: {
		"topics.title": "Topic list",
		"topics.next": "Next in the list",
		"topics.asIn": "As in {{className}}",
		"topics.used": "Used: {{used}} of {{all}}",
		"topics.pickHelp": "Tap a topic to put it in the log.",
		"topics.none": "No topic list",
		"topics.noneHelp": "Only this course's own teacher can add one.",
		"topics.field": "Topics, one on each line",
		"topics.help":
			"Paste a list, or two columns from a spreadsheet: topic and homework. When typing, put | before the homework.",
		"topics.example": "Fractions | p. 12, no. 4",
		"topics.preview_one": "{{count}} topic",
		"topics.preview_other": "{{count}} topics",
		"topics.lineTooLong":
			"Line {{line}} is too long. A topic takes {{topic}} characters, and homework {{homework}}.",
		"topics.listTooLong":
			"A list takes {{lines}} topics and {{length}} characters. Paste one quarter at a time.",
		"topics.discard": "Discard changes",
		"topics.discardHelp": "The saved list stays as it was.",
		"topics.copyTo": "Copy to {{className}}",
		"topics.copyFrom": "Copy from {{className}}",
		"topics.replaces": "This replaces the list of {{className}}. Saved logs do not change.",
		"topics.same": "{{className}} has the same list",
	},
	ru: {
		"topics.title": "Список тем",
		"topics.next": "Следующая по списку",
		"topics.asIn": "Как в {{className}}",
		"topics.used": "Пройдено: {{used}} из {{all}}",
		"topics.pickHelp": "Нажмите на тему, чтобы вставить её в журнал.",
		"topics.none": "Списка тем нет",
		"topics.noneHelp": "Добавить его может только учитель, который ведёт предмет.",
		"topics.field": "Темы, по одной в строке",
		"topics.help":
			"Вставьте список или два столбца из таблицы: тему и задание. При наборе ставьте | перед заданием.",
		"topics.example": "Дроби | с. 12, упр. 4",
		"topics.preview_one": "{{count}} тема",
		"topics.preview_few": "{{count}} темы",
		"topics.preview_many": "{{count}} тем",
		"topics.preview_other": "{{count}} темы",
		"topics.lineTooLong":
			"Строка {{line}} слишком длинная. Тема — до {{topic}} знаков, задание — до {{homework}}.",
		"topics.listTooLong":
			"В списке может быть до {{lines}} тем и {{length}} знаков. Вставляйте по одной четверти.",
		"topics.discard": "Отменить правки",
		"topics.discardHelp": "Сохранённый список останется прежним.",
		"topics.copyTo": "Копировать в {{className}}",
		"topics.copyFrom": "Взять из {{className}}",
		"topics.replaces": "Список {{className}} будет заменён. Записи в журнале не изменятся.",
		"topics.same": "В {{className}} такой же список",
	},
	uz: {
		"topics.title": "Mavzular ro‘yxati",
		"topics.next": "Navbatdagi mavzu",
		"topics.asIn": "{{className}} sinfidagidek",
		"topics.used": "O‘tildi: {{all}} tadan {{used}} ta",
		"topics.pickHelp": "Jurnalga qo‘yish uchun mavzuni bosing.",
		"topics.none": "Mavzular ro‘yxati yo‘q",
		"topics.noneHelp": "Uni faqat shu fan o‘qituvchisi qo‘sha oladi.",
		"topics.field": "Mavzular, har qatorda bittadan",
		"topics.help":
			"Ro‘yxatni yoki jadvaldan ikki ustunni joylang: mavzu va vazifa. O‘zingiz yozsangiz, vazifadan oldin | qo‘ying.",
		"topics.example": "Kasrlar | 12-bet, 4-mashq",
		"topics.preview_one": "{{count}} ta mavzu",
		"topics.preview_other": "{{count}} ta mavzu",
		"topics.lineTooLong":
			"{{line}}-qator juda uzun. Mavzu {{topic}}, vazifa {{homework}} belgigacha bo‘ladi.",
		"topics.listTooLong":
			"Ro‘yxatga {{lines}} ta mavzu va {{length}} ta belgi sig‘adi. Har chorakni alohida joylang.",
		"topics.discard": "Tahrirdan voz kechish",
		"topics.discardHelp": "Saqlangan ro‘yxat o‘zgarmaydi.",
		"topics.copyTo": "{{className}} sinfiga nusxalash",
		"topics.copyFrom": "{{className}} sinfidan olish",
		"topics.replaces": "{{className}} ro‘yxati almashtiriladi. Jurnaldagi yozuvlar o‘zgarmaydi.",
		"topics.same": "{{className}} sinfida ham shu ro‘yxat",
	},
})
