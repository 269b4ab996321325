import { dateSchema, TERMS, type Locale } from "@school-diary/core"
import { fullDate, money } from "../../office/figures"
import { phrases, type Phrase, type Wordable } from "../../office/phrases"
import { termNames } from "../../office/texts/journals"
import { LANGUAGE_NAMES } from "./shell"

export const say = phrases({
	noFiles: { en: "Choose a file first.", ru: "Сначала выберите файл.", uz: "Avval faylni tanlang." },
	changedSincePreview: {
		en: "The school’s data changed while you were reading, so nothing was stored. This is what would happen now: read it again.",
		ru: "Пока вы читали, данные школы изменились, поэтому ничего не сохранено. Ниже — что произойдёт теперь: проверьте ещё раз.",
		uz: "Siz o‘qiyotganda maktab ma’lumotlari o‘zgardi, shuning uchun hech narsa saqlanmadi. Endi nima bo‘lishi quyida: qayta ko‘rib chiqing.",
	},
})

type Rewordings = Partial<Record<string, Phrase["templates"]>>

/** By their codes, the importer's phrases that name a command. */
const ON_PAGES: Rewordings = {
	noSchoolSheet: {
		en: "The slips lack the school’s name, address and QR code. Load the school sheet, with its name and address, before you print them.",
		ru: "На карточках нет названия школы, адреса и QR-кода. Перед печатью загрузите таблицу «Школа» со столбцами «Название» и «Адрес сайта».",
		uz: "Varaqchalarda maktab nomi, manzili va QR-kod yo‘q. Chop etishdan oldin «Nomi» va «Sayt manzili» ustunlari bor «Maktab» jadvalini yuklang.",
	},
	noAddress: {
		en: "The slips lack an address and a QR code. Load the school sheet, with its address, before you print them.",
		ru: "На карточках нет адреса и QR-кода. Перед печатью заполните «Адрес сайта» в таблице «Школа» и загрузите её.",
		uz: "Varaqchalarda manzil va QR-kod yo‘q. Chop etishdan oldin «Maktab» jadvalida «Sayt manzili»ni to‘ldirib, yuklang.",
	},
}

/** Those that speak of rows and columns, which a form does not have. */
const IN_FORMS: Rewordings = {
	...ON_PAGES,
	likeName: {
		en: "{name} may be {others}. If this is another person, send the form again and say so. If it is the same one, open their page.",
		ru: "{name} — возможно, это {others}. Если это другой человек, отправьте форму ещё раз и отметьте это. Если тот же, откройте его страницу.",
		uz: "{name} — bu {others} bo‘lishi mumkin. Boshqa odam bo‘lsa, shaklni qayta yuborib, buni belgilang. O‘sha odam bo‘lsa, uning sahifasini oching.",
	},
	leaverMadeActive: {
		en: "The last day of {person} is {until}, and this makes them active again.",
		ru: "{person}: последний день — {until}. Выбытие будет отменено.",
		uz: "{person} uchun oxirgi kun — {until}. U yana faol bo‘ladi.",
	},
	undatedWithLaterYear: {
		en: "The year {running} is running and {later} is loaded too. Give the date on which this change begins.",
		ru: "Идёт {running} учебный год, и уже загружен {later}. Укажите, с какой даты действует изменение.",
		uz: "{running}-o‘quv yili davom etmoqda, {later}-yil ham yuklangan. O‘zgarish qaysi sanadan boshlanishini ko‘rsating.",
	},
	busyWithAddedLesson: {
		en: "{busy} Its teacher added that lesson.",
		ru: "{busy} Этот урок добавил сам учитель.",
		uz: "{busy} U darsni o‘qituvchining o‘zi qo‘shgan.",
	},
	busyWithSubstitution: {
		en: "{busy} That is a substitution: take it back first.",
		ru: "{busy} Это замена: сначала отмените её.",
		uz: "{busy} Bu almashtirish: avval uni bekor qiling.",
	},
	leftOutOfYear: {
		en: "These students of {className} are in no class in the year {year}: {people}. Move each to a class from that year’s first day, or set their last day.",
		ru: "Эти ученики класса {className} остались без класса в {year} учебном году: {people}. Переведите их в класс с первого дня того года или укажите дату выбытия.",
		uz: "{className} sinfining bu o‘quvchilari {year}-o‘quv yilida sinfsiz qoldi: {people}. Ularni o‘sha yilning birinchi kunidan sinfga o‘tkazing yoki oxirgi kunini belgilang.",
	},
	yearIsOver: {
		en: "This would change the year {year}, which ended on {end}. Check the date, or load the next year’s terms and classes first.",
		ru: "Это изменило бы {year} учебный год, который закончился {end}. Проверьте дату или сначала загрузите четверти и классы следующего года.",
		uz: "Bu {end} kuni tugagan {year}-o‘quv yilini o‘zgartiradi. Sanani tekshiring yoki avval keyingi yil choraklari va sinflarini yuklang.",
	},
}

/** A value that the importer gives as a sheet would hold it, such as q2, uz or 650000.00. */
function spelledOut({ values }: Phrase, name: string, value: string): Wordable | undefined {
	const column = ((values.column ?? values.label) as Phrase | undefined)?.code
	// A cell that is quoted stays as it was typed.
	if (name === "text") return value
	if (name === "term") return TERMS.filter((term) => term === value).map((term) => termNames[term]())[0]
	if (column === "locale") return LANGUAGE_NAMES[value as Locale]
	return (column ?? name) === "amount" && /^\d+\.\d\d$/.test(value)
		? money(Number(value.replace(".", "")))
		: undefined
}

/** What the importer said, as a page says it: with dates and money in the app's form, and no word of commands. */
export function inPageWords(said: Wordable, from: "form" | "files"): Wordable {
	if (typeof said === "string") return dateSchema.safeParse(said).success ? fullDate(said) : said
	if (said === null || typeof said !== "object") return said
	if (!("code" in said)) return said.map((item) => inPageWords(item, from))
	const values = Object.entries(said.values).map(([name, value]) => [
		name,
		(typeof value === "string" && spelledOut(said, name, value)) || inPageWords(value, from),
	])
	const templates = (from === "form" ? IN_FORMS : ON_PAGES)[said.code] ?? said.templates
	return { ...said, templates, values: Object.fromEntries(values) }
}
