import { phrases } from "../phrases"

export const say = phrases({
	subject: { en: 'subject "{name}"', ru: "предмет «{name}»", uz: "“{name}” fani" },
	class: { en: "class {name}", ru: "класс {name}", uz: "{name} sinfi" },
	username: { en: 'username "{name}"', ru: "логин «{name}»", uz: "“{name}” logini" },
	nothingToRename: {
		en: "There is no {thing} to rename.",
		ru: "Нечего переименовывать: {thing} не найден.",
		uz: "Qayta nomlash uchun {thing} topilmadi.",
	},
	nameTaken: {
		en: "The {thing} is taken. Only subjects can be merged.",
		ru: "Уже есть {thing}. Объединять можно только предметы.",
		uz: "{thing} band. Faqat fanlarni birlashtirish mumkin.",
	},
	renamedBefore: {
		en: "{old} was renamed to {now} earlier, so the present {thing} is left alone. To rename it too, go by way of a third name, in two rows.",
		ru: "{old} уже переименовывали в {now}, поэтому нынешний {thing} не тронут. Чтобы переименовать и его, сделайте это в две строки, через третье название.",
		uz: "{old} ilgari {now} deb qayta nomlangan, shuning uchun hozirgi {thing} o‘zgartirilmadi. Uni ham qayta nomlash uchun ikki qatorda, uchinchi nom orqali yozing.",
	},
	formerNameUsed: {
		en: "The {thing} is new: the one that had this name is now {now}. Check that the sheet is not out of date.",
		ru: "Создан новый {thing}: прежний теперь называется {now}. Проверьте, не устарела ли таблица.",
		uz: "{thing} yangi yaratildi: avvalgisi endi {now} deb ataladi. Jadval eskirmaganini tekshiring.",
	},
	misspeltSubject: {
		en: 'The new subject "{name}" looks like "{known}". If they are one subject, correct the sheet, or merge them with a renames row.',
		ru: "Новый предмет «{name}» похож на «{known}». Если это один предмет, исправьте таблицу или объедините их строкой в переименованиях.",
		uz: "Yangi “{name}” fani “{known}” faniga o‘xshaydi. Agar bu bitta fan bo‘lsa, jadvalni tuzating yoki ularni qayta nomlash qatori bilan birlashtiring.",
	},
	mergesSubjects: {
		en: 'This merges "{from}" into "{into}", with its lessons, grades and finals. A merge cannot be taken back.',
		ru: "Предмет «{from}» со всеми уроками, оценками и итоговыми войдёт в «{into}». Объединение нельзя отменить.",
		uz: "“{from}” fani darslari, baholari va yakuniy baholari bilan “{into}” faniga qo‘shiladi. Birlashtirishni qaytarib bo‘lmaydi.",
	},
	mergedInto: { en: "merged into {into}", ru: "объединён с {into}", uz: "{into} bilan birlashtirildi" },
	finalsContradict: {
		en: '{name} ({username}) has two finals for {term} of {year}: {one} in "{from}" and {other} in "{into}". Remove one first.',
		ru: "{name} ({username}): за {term} {year} года две итоговые — {one} по «{from}» и {other} по «{into}». Сначала удалите одну.",
		uz: "{name} ({username}): {year}-yil {term} uchun ikkita yakuniy baho bor — “{from}” dan {one}, “{into}” dan {other}. Avval bittasini o‘chiring.",
	},
})
