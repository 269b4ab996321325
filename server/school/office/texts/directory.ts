import { phrases } from "../phrases"

export const say = phrases({
	noYearLoaded: {
		en: "No school year is loaded. Load the terms sheet first, or with this one.",
		ru: "Учебный год не загружен. Загрузите лист «Четверти» раньше этого или вместе с ним.",
		uz: "O‘quv yili yuklanmagan. «Choraklar» varag‘ini avval yoki shu varaq bilan birga yuklang.",
	},
	noSuchYear: {
		en: "The terms sheet has no quarters for the year {year}.",
		ru: "На листе «Четверти» нет четвертей {year} года.",
		uz: "«Choraklar» varag‘ida {year}-yil choraklari yo‘q.",
	},
	lookalikeClass: {
		en: "{name} looks like {twin} but is in another alphabet. Type both in the same one.",
		ru: "{name} выглядит как {twin}, но набран другим алфавитом. Наберите оба названия одним алфавитом.",
		uz: "{name} va {twin} bir xil ko‘rinadi, lekin alifbosi boshqa. Ikkalasini bitta alifboda yozing.",
	},
	inCyrillic: { en: "Cyrillic {name}", ru: "{name} (кириллица)", uz: "{name} (kirill)" },
	inLatin: { en: "Latin {name}", ru: "{name} (латиница)", uz: "{name} (lotin)" },
	noSuchClass: {
		en: "There is no class {name} in the year {year}.",
		ru: "В {year} учебном году нет класса {name}.",
		uz: "{year}-o‘quv yilida {name} sinfi yo‘q.",
	},
	noSuchStudent: {
		en: 'There is no student with the username "{username}".',
		ru: "Нет ученика с логином «{username}».",
		uz: "«{username}» loginli o‘quvchi yo‘q.",
	},
	noSuchTeacher: {
		en: 'There is no teacher with the username or name "{typed}".',
		ru: "Нет учителя с логином или именем «{typed}».",
		uz: "Logini yoki ismi «{typed}» bo‘lgan o‘qituvchi yo‘q.",
	},
	noSuchAccount: {
		en: 'There is no account with the username "{username}".',
		ru: "Нет учётной записи с логином «{username}».",
		uz: "«{username}» loginli foydalanuvchi yo‘q.",
	},
	whichTeacher: {
		en: '"{typed}" may be any of: {candidates}. Give the full name or the username.',
		ru: "Под «{typed}» подходят: {candidates}. Укажите полное имя или логин.",
		uz: "«{typed}» bir necha o‘qituvchiga mos keladi: {candidates}. To‘liq ism yoki loginni yozing.",
	},
	noSuchSubject: {
		en: 'No timetable has the subject "{name}".',
		ru: "Предмета «{name}» нет ни в одном расписании.",
		uz: "«{name}» fani hech bir dars jadvalida yo‘q.",
	},
})
