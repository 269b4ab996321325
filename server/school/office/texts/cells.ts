import { phrases } from "../phrases"

export const cellTexts = phrases({
	emptyCell: { en: "The cell is empty.", ru: "Ячейка пуста.", uz: "Katak bo‘sh." },
	formulaError: {
		en: "Cell {cell} holds the error {text}. Correct its formula, or type the value.",
		ru: "В ячейке {cell} ошибка {text}. Исправьте формулу или введите значение.",
		uz: "{cell} katagida {text} xatosi bor. Formulani tuzating yoki qiymatni kiriting.",
	},
	uncomputed: {
		en: "The formula in cell {cell} was not computed, or gives 0. Open and save the file, or type the value.",
		ru: "Формула в ячейке {cell} не вычислена или даёт 0. Откройте и сохраните файл или введите значение.",
		uz: "{cell} katagidagi formula hisoblanmagan yoki 0 beradi. Faylni ochib saqlang yoki qiymatni kiriting.",
	},
	notAsTyped: {
		en: "The spreadsheet has turned {cell} into a date or a rounded number. Format the column as text, and type it again.",
		ru: "Таблица превратила {cell} в дату или округлённое число. Задайте столбцу текстовый формат и введите значение заново.",
		uz: "Jadval {cell} ni sanaga yoki yaxlitlangan songa aylantirgan. Ustunga matn formatini berib, qiymatni qayta kiriting.",
	},
	tooLong: {
		en: "This is {length} characters long, and the limit is {limit}.",
		ru: "Знаков здесь: {length}, а допустимо не больше {limit}.",
		uz: "Bu yerda {length} ta belgi bor, chegara esa {limit} ta.",
	},
	shortPassword: {
		en: "A password needs at least {least} characters.",
		ru: "В пароле должно быть не меньше {least} знаков.",
		uz: "Parol kamida {least} ta belgidan iborat bo‘lishi kerak.",
	},
	notAWebAddress: {
		en: '"{text}" is not a web address. Give the one at which families open the diary, such as https://diary.example.uz.',
		ru: "«{text}» — не адрес сайта. Укажите адрес, по которому семьи открывают дневник, например https://diary.example.uz.",
		uz: "«{text}» sayt manzili emas. Oilalar kundalikni ochadigan manzilni yozing, masalan https://diary.example.uz.",
	},
	notAtTheRoot: {
		en: '"{text}" goes on after {origin}. The diary works only at the root of its address, so remove the rest or give it a subdomain.',
		ru: "В «{text}» есть продолжение после {origin}. Дневник работает только в корне адреса: уберите остальное или выделите ему поддомен.",
		uz: "«{text}» manzili {origin} dan keyin ham davom etadi. Kundalik faqat manzil ildizida ishlaydi: qolganini olib tashlang yoki unga subdomen ajrating.",
	},
	notAUsername: {
		en: '"{text}" is not a username, which has no spaces.',
		ru: "«{text}» — не логин: в логине нет пробелов.",
		uz: "«{text}» login emas: loginda bo‘sh joy bo‘lmaydi.",
	},
	notANumber: {
		en: '"{text}" is not a whole number from {least} to {most}.',
		ru: "«{text}» — не целое число от {least} до {most}.",
		uz: "«{text}» {least} dan {most} gacha bo‘lgan butun son emas.",
	},
	notAYear: {
		en: '"{text}" is not a school year, such as 2026 or 2026/2027.',
		ru: "«{text}» — не учебный год. Пример: 2026 или 2026/2027.",
		uz: "«{text}» o‘quv yili emas. Masalan: 2026 yoki 2026/2027.",
	},
	notATime: {
		en: '"{text}" is not a time, such as 08:30.',
		ru: "«{text}» — не время. Пример: 08:30.",
		uz: "«{text}» vaqt emas. Masalan: 08:30.",
	},
	notAGroup: {
		en: '"{text}" is not one group\'s name, which has no spaces.',
		ru: "«{text}» — не название одной группы: в нём нет пробелов.",
		uz: "«{text}» bitta guruh nomi emas: nomda bo‘sh joy bo‘lmaydi.",
	},
	notAnAmount: {
		en: '"{text}" is not an amount in so‘m above zero, such as 4 500 000,00.',
		ru: "«{text}» — не сумма в сумах больше нуля. Пример: 4 500 000,00.",
		uz: "«{text}» so‘mdagi noldan katta summa emas. Masalan: 4 500 000,00.",
	},
	notAQuarter: {
		en: '"{text}" is not a quarter from 1 to 4.',
		ru: "«{text}» — не четверть от 1 до 4.",
		uz: "«{text}» 1 dan 4 gacha bo‘lgan chorak emas.",
	},
	notATerm: {
		en: '"{text}" is not a quarter from 1 to 4, or "year".',
		ru: "«{text}» — не четверть от 1 до 4 и не «год».",
		uz: "«{text}» 1 dan 4 gacha bo‘lgan chorak ham, «yil» ham emas.",
	},
	notAWeekday: {
		en: '"{text}" is not a weekday from Monday to Saturday.',
		ru: "«{text}» — не день недели с понедельника по субботу.",
		uz: "«{text}» dushanbadan shanbagacha bo‘lgan hafta kuni emas.",
	},
	notALanguage: {
		en: '"{text}" is not ru, uz or en.',
		ru: "«{text}» — не ru, uz или en.",
		uz: "«{text}» ru, uz yoki en emas.",
	},
	notAKind: {
		en: '"{text}" is not "subject", "class" or "username".',
		ru: "«{text}» — не «предмет», «класс» или «логин».",
		uz: "«{text}» «fan», «sinf» yoki «login» emas.",
	},
	notYesOrNo: {
		en: '"{text}" is not "yes" or "no".',
		ru: "«{text}» — не «да» и не «нет».",
		uz: "«{text}» «ha» yoki «yo‘q» emas.",
	},
	notADate: {
		en: '"{text}" is not a date. Write it day first, as 31.01.2027.',
		ru: "«{text}» — не дата. Начните с числа: 31.01.2027.",
		uz: "«{text}» sana emas. Kundan boshlab yozing: 31.01.2027.",
	},
	ambiguousDate: {
		en: '"{text}" could be day first or month first. Write it with dots, as 31.01.2027, or save the file as XLSX.',
		ru: "В «{text}» первым может быть и число, и месяц. Пишите через точки (31.01.2027) или сохраните файл как XLSX.",
		uz: "«{text}» da avval kun ham, oy ham bo‘lishi mumkin. Nuqta bilan yozing (31.01.2027) yoki faylni XLSX sifatida saqlang.",
	},
})
