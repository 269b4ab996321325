import { ROOM_LIMIT, TITLE_LIMIT } from "@school-diary/core"
import * as cell from "./cells"
import { parseDate } from "./dates"

export interface Column<Value> {
	/** Other headings for it, separated by `|`. Its key and those in `texts/headings.ts` are known too. */
	headings: string
	read: cell.CellReader<Value>
	/** A `rare` column is optional, and most sheets are expected to lack it. */
	need: "required" | "optional" | "rare"
	/** A row that says yes in this other column may leave the cell empty, which then reads as "". */
	unless?: string
}

export interface Layout {
	names: string
	/** The columns that tell one row from another. */
	key: readonly string[]
	columns: Record<string, Column<unknown>>
}

function required<Value>(headings: string, read: cell.CellReader<Value>): Column<Value> {
	return { headings, read, need: "required" }
}

/** Null for an empty cell, and undefined when the file has no such column. */
function optional<Value>(
	headings: string,
	read: cell.CellReader<Value>,
	need: "optional" | "rare" = "optional",
): Column<Value | null | undefined> {
	return { headings, read, need }
}

const YEAR = "school year|год|учебный год|yil|o‘quv yili"
const TERM = "quarter|четверть|chorak"
const CLASS = "класс|sinf|sinfi|синф|синфи"
const SUBJECT = "предмет|fan|fan nomi|фан"
const TEACHER = "учитель|преподаватель|o‘qituvchi|ustoz|ФИО учителя|ўқитувчи"
const START = "начало|boshlanishi|boshlanish|boshi"
const END = "конец|окончание|tugashi|tugash|oxiri"
const FROM = "с|от|действует с|дата зачисления|dan|boshlab"
const UNTIL = "to|по|до|дата выбытия|gacha"
const CANCELLED = "canceled|отменён|отмена|bekor|bekor qilingan|bekor qilindi"

const username = required("login|логин|foydalanuvchi|foydalanuvchi nomi", cell.username)
const ownUsername = optional(username.headings, cell.username)
const date = required("дата|sana|сана", parseDate)
const period = required("lesson|урок|номер урока|№ урока|dars|soat|дарс|соат", cell.period)
const shift = required("смена|smena|navbat", cell.wholeNumber(1, 9))
const from = optional(FROM, parseDate)
const removed = optional("удалить|удалена|удалено|o‘chirilsin|o‘chirilgan", cell.yesOrNo, "rare")
const group = optional("группа|подгруппа|guruh|гр|гуруҳ", cell.group)
const room = optional("classroom|кабинет|каб|xona|хона", cell.name(ROOM_LIMIT))
const personName = required(
	"full name|ФИО|имя|FISH|FIO|ism|ismi|ism familiya|to‘liq ism|first name|given name|student|ФИ|ФИШ|фамилия имя|фамилия имя отчество|фамилия и имя|имя отчество|ученик|o‘quvchi|familiyasi ismi|familiyasi ismi sharifi|ismi sharifi|исми",
	cell.name(120),
)
const account = {
	locale: optional("language|язык|til", cell.locale),
	password: optional("пароль|parol|парол", cell.password),
}

/** The sheets that `import` knows. */
export const LAYOUTS = {
	school: {
		names: "о школе|мактаб",
		key: ["schoolName", "address"],
		columns: {
			// Its heading is "name", but that key is a person's, which may stand in three columns.
			schoolName: required(
				"school|school name|title|школа|наименование|название школы|наименование школы|maktab|maktab nomi|nom|номи|мактаб номи",
				cell.name(120),
			),
			address: optional(
				"url|link|site|website|web address|адрес|сайт|ссылка|адрес дневника|адрес сервера|manzil|manzili|sayt|havola|манзил",
				cell.webAddress,
			),
		},
	},
	terms: {
		names: "quarters|четверти|choraklar|чораклар",
		key: ["year", "term"],
		columns: {
			year: required(YEAR, cell.year),
			term: required(TERM, cell.quarter),
			start: { ...required(START, parseDate), unless: "removed" },
			end: { ...required(END, parseDate), unless: "removed" },
			removed,
		},
	},
	bells: {
		names:
			"bell schedule|звонки|расписание звонков|qo‘ng‘iroqlar|qo‘ng‘iroqlar jadvali|қўнғироқлар|қўнғироқлар жадвали",
		key: ["shift", "period", "from"],
		columns: {
			shift,
			period,
			start: required(START, cell.clockTime),
			end: required(END, cell.clockTime),
			from: optional(FROM, parseDate, "rare"),
		},
	},
	teachers: {
		names: "учителя|преподаватели|o‘qituvchilar|ustozlar|список учителей|список педагогов|ўқитувчилар",
		key: ["username"],
		columns: {
			username: ownUsername,
			name: personName,
			...account,
			until: optional(UNTIL, parseDate, "rare"),
		},
	},
	classes: {
		names: "классы|sinflar|синфлар",
		key: ["year", "class"],
		columns: {
			year: optional(YEAR, cell.year),
			class: required(CLASS, cell.className),
			shift,
			homeroom: optional("homeroom teacher|классный руководитель|sinf rahbari|синф раҳбари", cell.person),
		},
	},
	"days-off": {
		names: "holidays|выходные|праздники|нерабочие дни|dam olish kunlari|bayramlar|дам олиш кунлари",
		key: ["date", "class"],
		columns: {
			date,
			class: optional(CLASS, cell.className),
			cancelled: optional(CANCELLED, cell.yesOrNo, "rare"),
		},
	},
	students: {
		names:
			"pupils|ученики|учащиеся|o‘quvchilar|список учеников|список учащихся|список обучающихся|списки учеников|списки учащихся|ўқувчилар",
		key: ["username", "from"],
		columns: {
			username: ownUsername,
			name: personName,
			class: required(CLASS, cell.className),
			groups: optional("group|группы|группа|подгруппы|guruhlar|guruh|гр|гуруҳ", cell.groups),
			from,
			until: optional(UNTIL, parseDate),
			...account,
		},
	},
	timetable: {
		names: "schedule|расписание|jadval|dars jadvali|жадвал",
		key: ["class", "from", "weekday", "period", "group"],
		columns: {
			class: required(CLASS, cell.className),
			weekday: required("day|день|день недели|kun|hafta kuni|кун", cell.weekday),
			period,
			subject: required(SUBJECT, cell.name(120)),
			teacher: required(TEACHER, cell.person),
			room,
			group,
			from,
		},
	},
	substitutions: {
		names: "замены|almashtirishlar|almashtirish|алмаштириш",
		key: ["date", "class", "period", "group"],
		columns: {
			date,
			class: required(CLASS, cell.className),
			period,
			group,
			teacher: optional(TEACHER, cell.person),
			subject: optional(SUBJECT, cell.name(120)),
			room,
			cancelled: optional(CANCELLED, cell.yesOrNo),
		},
	},
	finals: {
		names: "final grades|итоги|итоговые|yakuniy|якуний",
		key: ["year", "term", "username", "subject"],
		columns: {
			year: optional(YEAR, cell.year),
			term: required(TERM, cell.term),
			username,
			subject: required(SUBJECT, cell.name(120)),
			grade: optional("оценка|baho", cell.wholeNumber(2, 5)),
			removed,
		},
	},
	invoices: {
		names: "счета|hisoblar|to‘lov hisoblari|ҳисоблар",
		key: ["number"],
		columns: {
			number: required("invoice|номер|номер счёта|№ счёта|raqam|raqami|hisob raqami", cell.identifier(40)),
			username,
			title: required("название|назначение|nomi|nom", cell.name(TITLE_LIMIT)),
			amount: required("сумма|summa|miqdor", cell.amount),
			due: required("due date|срок|срок оплаты|muddat|muddati|to‘lov muddati", parseDate),
			withdrawn: optional("отозван|qaytarib olingan|bekor qilingan", cell.yesOrNo),
			settled: optional("settled on|оплачен в кассе|kassada to‘langan", parseDate, "rare"),
		},
	},
	renames: {
		names: "переименования|qayta nomlash",
		key: ["kind", "old"],
		columns: {
			kind: required("что|вид|тип|turi|tur", cell.renamedKind),
			old: required("было|старое|eski|eskisi", cell.name(120)),
			new: required("стало|новое|yangi|yangisi", cell.name(120)),
		},
	},
} satisfies Record<string, Layout>

export type SheetName = keyof typeof LAYOUTS
export const SHEET_NAMES = Object.keys(LAYOUTS) as SheetName[]
