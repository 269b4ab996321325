import { phrases } from "../phrases"

export const changedThings = phrases({
	school: { en: "school", ru: "школа", uz: "maktab" },
	quarters: { en: "quarters", ru: "четверти", uz: "choraklar" },
	"bell times": { en: "bell times", ru: "звонки", uz: "qo‘ng‘iroqlar" },
	teachers: { en: "teachers", ru: "учителя", uz: "o‘qituvchilar" },
	"teachers' last days": {
		en: "teachers' last days",
		ru: "последние рабочие дни учителей",
		uz: "o‘qituvchilarning oxirgi ish kunlari",
	},
	classes: { en: "classes", ru: "классы", uz: "sinflar" },
	"days off": { en: "days off", ru: "выходные", uz: "dam olish kunlari" },
	students: { en: "students", ru: "ученики", uz: "o‘quvchilar" },
	enrolments: { en: "enrolments", ru: "зачисления в классы", uz: "sinflarga qabul" },
	timetables: { en: "timetables", ru: "расписания", uz: "dars jadvallari" },
	lessons: { en: "lessons", ru: "уроки", uz: "darslar" },
	"substituted lessons": { en: "substituted lessons", ru: "замены", uz: "almashtirilgan darslar" },
	"final grades": { en: "final grades", ru: "итоговые оценки", uz: "yakuniy baholar" },
	invoices: { en: "invoices", ru: "счета", uz: "to‘lov hisoblari" },
	subjects: { en: "subjects", ru: "предметы", uz: "fanlar" },
	usernames: { en: "usernames", ru: "логины", uz: "loginlar" },
})

export const say = phrases({
	changesMade: { en: "Changes made", ru: "Внесённые изменения", uz: "Kiritilgan o‘zgarishlar" },
	changesToMake: { en: "Changes to make", ru: "Что изменится", uz: "Nimalar o‘zgaradi" },
	notes: { en: "Notes", ru: "Примечания", uz: "Eslatmalar" },
	toConfirm: { en: "Needs confirming", ru: "Требует подтверждения", uz: "Tasdiqlash kerak" },
	confirmed: { en: "Confirmed", ru: "Подтверждено", uz: "Tasdiqlangan" },
	toCorrect: { en: "Needs correcting", ru: "Нужно исправить", uz: "Tuzatish kerak" },

	added: { en: "{count} added", ru: "добавлено {count}", uz: "{count} ta qo‘shildi" },
	changed: { en: "{count} changed", ru: "изменено {count}", uz: "{count} ta o‘zgartirildi" },
	cancelled: { en: "{count} cancelled", ru: "отменено {count}", uz: "{count} ta bekor qilindi" },
	addedOne: { en: "New: {name}", ru: "Добавление: {name}", uz: "Qo‘shish: {name}" },
	changedOne: { en: "Change: {name}", ru: "Изменение: {name}", uz: "O‘zgartirish: {name}" },
	cancelledOne: { en: "Cancellation: {name}", ru: "Отмена: {name}", uz: "Bekor qilish: {name}" },
	withValues: { en: "{name} ({values})", ru: "{name} ({values})", uz: "{name} ({values})" },
	labelled: { en: "{label}: {value}", ru: "{label}: {value}", uz: "{label}: {value}" },
	replaced: { en: "{column}: {old} → {now}", ru: "{column}: {old} → {now}", uz: "{column}: {old} → {now}" },

	row: { en: "row {row}", ru: "строка {row}", uz: "{row}-qator" },
	rows: { en: "rows {rows}", ru: "строки {rows}", uz: "qatorlar {rows}" },
	column: { en: 'column "{heading}"', ru: "столбец «{heading}»", uz: "«{heading}» ustuni" },
	firstOf: {
		en: "{first}… ({count} in all)",
		ru: "{first}… (всего {count})",
		uz: "{first}… (jami {count} ta)",
	},
	more: { en: "And {count} more.", ru: "И ещё {count}.", uz: "Yana {count} ta." },

	stored: { en: "The changes are stored.", ru: "Изменения сохранены.", uz: "O‘zgarishlar saqlandi." },
	nothingChanged: { en: "Nothing changed.", ru: "Изменений нет.", uz: "O‘zgarish yo‘q." },
	previewed: {
		en: "This was a dry run: nothing was stored.",
		ru: "Это пробный запуск: ничего не сохранено.",
		uz: "Bu sinov edi: hech narsa saqlanmadi.",
	},
	unconfirmed: {
		en: "To confirm: {count}. Nothing was changed.",
		ru: "Нужно подтвердить: {count}. Ничего не изменено.",
		uz: "Tasdiqlash kerak: {count} ta. Hech narsa o‘zgartirilmadi.",
	},
	refused: {
		en: "Problems: {count}. Nothing was changed.",
		ru: "Ошибок: {count}. Ничего не изменено.",
		uz: "Xatolar: {count} ta. Hech narsa o‘zgartirilmadi.",
	},
})
