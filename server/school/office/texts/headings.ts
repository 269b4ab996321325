import { phrases, type Phrase } from "../phrases"

/** The tabs of the workbooks that we write. */
export const sheetNames = phrases({
	school: { en: "school", ru: "Школа", uz: "Maktab" },
	terms: { en: "terms", ru: "Четверти", uz: "Choraklar" },
	bells: { en: "bells", ru: "Звонки", uz: "Qo‘ng‘iroqlar" },
	teachers: { en: "teachers", ru: "Учителя", uz: "O‘qituvchilar" },
	classes: { en: "classes", ru: "Классы", uz: "Sinflar" },
	"days-off": { en: "days-off", ru: "Выходные", uz: "Dam olish kunlari" },
	students: { en: "students", ru: "Ученики", uz: "O‘quvchilar" },
	timetable: { en: "timetable", ru: "Расписание", uz: "Dars jadvali" },
	substitutions: { en: "substitutions", ru: "Замены", uz: "Almashtirishlar" },
	finals: { en: "finals", ru: "Итоговые", uz: "Yakuniy baholar" },
	invoices: { en: "invoices", ru: "Счета", uz: "Hisoblar" },
	renames: { en: "renames", ru: "Переименования", uz: "Qayta nomlash" },
	examples: { en: "examples", ru: "Примеры", uz: "Namunalar" },
	unfinished: { en: "unfinished", ru: "Незаполненные журналы", uz: "To‘ldirilmagan jurnallar" },
	debts: { en: "debts", ru: "Долги", uz: "Qarzlar" },
	history: { en: "history", ru: "История", uz: "Tarix" },
	payments: { en: "payments", ru: "Платежи", uz: "To‘lovlar" },
})

const headings: Partial<Record<string, () => Phrase>> = phrases({
	schoolName: { en: "name", ru: "Название", uz: "Nomi" },
	address: { en: "address", ru: "Адрес сайта", uz: "Sayt manzili" },
	year: { en: "year", ru: "Год", uz: "Yil" },
	term: { en: "term", ru: "Четверть", uz: "Chorak" },
	start: { en: "start", ru: "Начало", uz: "Boshlanishi" },
	end: { en: "end", ru: "Конец", uz: "Tugashi" },
	removed: { en: "removed", ru: "Удалить", uz: "O‘chirilsin" },
	shift: { en: "shift", ru: "Смена", uz: "Smena" },
	period: { en: "period", ru: "Урок", uz: "Dars" },
	from: { en: "from", ru: "Действует с", uz: "Boshlab" },
	until: { en: "until", ru: "По", uz: "Gacha" },
	username: { en: "username", ru: "Логин", uz: "Login" },
	name: { en: "name", ru: "ФИО", uz: "F.I.Sh." },
	surname: { en: "surname", ru: "Фамилия", uz: "Familiya" },
	patronymic: { en: "patronymic", ru: "Отчество", uz: "Otasining ismi" },
	locale: { en: "locale", ru: "Язык", uz: "Til" },
	password: { en: "password", ru: "Пароль", uz: "Parol" },
	class: { en: "class", ru: "Класс", uz: "Sinf" },
	homeroom: { en: "homeroom", ru: "Классный руководитель", uz: "Sinf rahbari" },
	date: { en: "date", ru: "Дата", uz: "Sana" },
	cancelled: { en: "cancelled", ru: "Отменён", uz: "Bekor qilingan" },
	groups: { en: "groups", ru: "Группы", uz: "Guruhlar" },
	group: { en: "group", ru: "Группа", uz: "Guruh" },
	weekday: { en: "weekday", ru: "День недели", uz: "Hafta kuni" },
	subject: { en: "subject", ru: "Предмет", uz: "Fan" },
	teacher: { en: "teacher", ru: "Учитель", uz: "O‘qituvchi" },
	room: { en: "room", ru: "Кабинет", uz: "Xona" },
	grade: { en: "grade", ru: "Оценка", uz: "Baho" },
	number: { en: "number", ru: "Номер", uz: "Raqam" },
	title: { en: "title", ru: "Название", uz: "Nomi" },
	amount: { en: "amount", ru: "Сумма", uz: "Summa" },
	due: { en: "due", ru: "Срок оплаты", uz: "To‘lov muddati" },
	withdrawn: { en: "withdrawn", ru: "Отозван", uz: "Qaytarib olingan" },
	settled: { en: "settled", ru: "Оплачен в школе", uz: "Maktabda to‘langan" },
	kind: { en: "kind", ru: "Что", uz: "Turi" },
	old: { en: "old", ru: "Было", uz: "Eski" },
	new: { en: "new", ru: "Стало", uz: "Yangi" },
	average: { en: "average", ru: "Средний балл", uz: "O‘rtacha baho" },
	attendance: { en: "attendance", ru: "Посещаемость", uz: "Davomat" },
	topic: { en: "topic", ru: "Тема урока", uz: "Dars mavzusi" },
	homework: { en: "homework", ru: "Домашнее задание", uz: "Uyga vazifa" },
	missing: { en: "missing", ru: "Не заполнено", uz: "To‘ldirilmagan" },
	device: { en: "device", ru: "Устройство", uz: "Qurilma" },
	edited: { en: "edited", ru: "Изменено", uz: "O‘zgartirilgan" },
	arrived: { en: "arrived", ru: "Получено", uz: "Qabul qilingan" },
	invoice: { en: "invoice", ru: "Счёт", uz: "To‘lov hisobi" },
	"days overdue": { en: "days overdue", ru: "Дней просрочки", uz: "Kechikkan kunlar" },
	refunded: { en: "refunded", ru: "Возвращён", uz: "Qaytarilgan" },
	provider: { en: "provider", ru: "Платёжная система", uz: "To‘lov tizimi" },
	transaction: { en: "transaction", ru: "Транзакция", uz: "Tranzaksiya" },
	receipt: { en: "receipt", ru: "Квитанция", uz: "Kvitansiya" },
	status: { en: "status", ru: "Статус", uz: "Holati" },
	begun: { en: "begun", ru: "Начат", uz: "Boshlangan" },
	paid: { en: "paid", ru: "Оплачен", uz: "To‘langan" },
	"refund due": { en: "refund due", ru: "Нужен возврат", uz: "Qaytarish kerak" },
})

/** A column's heading as we write it, by its key. */
export function headingOf(key: string): Phrase | string {
	return headings[key]?.() ?? key
}

/** Separated by `|`, so that the importer knows whatever we write. */
export function spellingsOf(said: Phrase | string): string {
	return typeof said === "string" ? said : Object.values(said.templates).join("|")
}
