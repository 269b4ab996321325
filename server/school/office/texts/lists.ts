import { phrases } from "../phrases"

export const listTexts = phrases({
	missingColumns: {
		en: "The header has no column for: {columns}.",
		ru: "В заголовке нет столбцов: {columns}.",
		uz: "Sarlavhada bu ustunlar yo‘q: {columns}.",
	},
	columnTwice: {
		en: 'Two columns both mean "{column}".',
		ru: "Два столбца означают одно и то же: «{column}».",
		uz: "Ikki ustun bir xil ma’noda: «{column}».",
	},
	unknownColumns: {
		en: "The column {columns} is not known, and may be meant as: {meant}. Rename it, or confirm that it is to be skipped.",
		ru: "Столбец {columns} неизвестен; возможно, имелось в виду: {meant}. Переименуйте его или подтвердите, что он не нужен.",
		uz: "{columns} ustuni noma’lum; balki bu nazarda tutilgandir: {meant}. Nomini o‘zgartiring yoki kerak emasligini tasdiqlang.",
	},
	skippedColumns: {
		en: "{source}: these columns were skipped: {columns}.",
		ru: "{source}: пропущены столбцы: {columns}.",
		uz: "{source}: bu ustunlar o‘tkazib yuborildi: {columns}.",
	},
	severalClasses: {
		en: "The name and the titles speak of different classes: {classes}. Leave one, or add a class column.",
		ru: "В названии и заголовках указаны разные классы: {classes}. Оставьте один или добавьте столбец «Класс».",
		uz: "Nom va sarlavhalarda turli sinflar ko‘rsatilgan: {classes}. Bittasini qoldiring yoki «Sinf» ustunini qo‘shing.",
	},
	strayLine: {
		en: '"{text}" is neither a whole row nor the title of a class such as 7-A. Correct it, or confirm that it is to be skipped.',
		ru: "«{text}» — не полная строка списка и не заголовок класса вида 7-А. Исправьте её или подтвердите, что она не нужна.",
		uz: "«{text}» ro‘yxatning to‘liq qatori ham, 7-A kabi sinf sarlavhasi ham emas. Uni tuzating yoki kerak emasligini tasdiqlang.",
	},
	rowTooLong: {
		en: "The row has more cells than the header. A value that holds the separator needs quotes.",
		ru: "В строке больше ячеек, чем в заголовке. Значение с разделителем нужно взять в кавычки.",
		uz: "Qatorda sarlavhadagidan ko‘p katak bor. Ajratuvchi belgili qiymatni qo‘shtirnoqqa oling.",
	},
	contradicts: {
		en: "This contradicts row {row} of {source}, which has the same {columns}.",
		ru: "Это противоречит строке {row} в {source}, где совпадают: {columns}.",
		uz: "Bu {source} dagi {row}-qatorga zid; ularda bir xil: {columns}.",
	},
})
