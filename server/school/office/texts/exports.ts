import { phrases } from "../phrases"

export const exportTexts = phrases({
	wrote: { en: "Wrote {file}", ru: "Записан файл {file}", uz: "{file} fayli yozildi" },
	wroteRows: {
		en: "Wrote {count} rows to {file}",
		ru: "Записан файл {file}. Строк: {count}",
		uz: "{file} fayliga {count} ta qator yozildi",
	},
	fileExists: {
		en: "{file} already exists, and is never overwritten. Choose another name.",
		ru: "Файл {file} уже есть, и он не перезаписывается. Выберите другое имя.",
		uz: "{file} fayli allaqachon bor va ustidan yozilmaydi. Boshqa nom tanlang.",
	},
	notXlsx: {
		en: "The file's name must end in .xlsx.",
		ru: "Имя файла должно оканчиваться на .xlsx.",
		uz: "Fayl nomi .xlsx bilan tugashi kerak.",
	},
	notXlsxOrCsv: {
		en: "The file's name must end in .xlsx or .csv.",
		ru: "Имя файла должно оканчиваться на .xlsx или .csv.",
		uz: "Fayl nomi .xlsx yoki .csv bilan tugashi kerak.",
	},
	noSuchTerm: {
		en: "The calendar has no such term. Name one with --year and --term.",
		ru: "В календаре нет такой четверти. Укажите её через --year и --term.",
		uz: "Taqvimda bunday chorak yo‘q. Uni --year va --term bilan ko‘rsating.",
	},
	finalsLeftOut: {
		en: "The final grades of {year} are left out, so that the file is small enough to load back.",
		ru: "Итоговые оценки за {year} год не включены, чтобы файл можно было загрузить обратно.",
		uz: "Faylni qayta yuklash mumkin bo‘lishi uchun {year}-yil yakuniy baholari kiritilmadi.",
	},
})

/** What we write in cells. The readers in `sheets/cells.ts` know each of these. */
export const cellWords = phrases({
	yes: { en: "yes", ru: "да", uz: "ha" },
	year: { en: "year", ru: "год", uz: "yil" },
	monday: { en: "Monday", ru: "Понедельник", uz: "Dushanba" },
	tuesday: { en: "Tuesday", ru: "Вторник", uz: "Seshanba" },
	wednesday: { en: "Wednesday", ru: "Среда", uz: "Chorshanba" },
	thursday: { en: "Thursday", ru: "Четверг", uz: "Payshanba" },
	friday: { en: "Friday", ru: "Пятница", uz: "Juma" },
	saturday: { en: "Saturday", ru: "Суббота", uz: "Shanba" },
})

export const exampleTexts = phrases({
	notice: {
		en: "These examples are made up, and this tab is never loaded. Fill in the other tabs; any may stay empty.",
		ru: "Примеры вымышлены, и этот лист не загружается. Заполните остальные листы; ненужные оставьте пустыми.",
		uz: "Namunalar to‘qima, bu varaq yuklanmaydi. Qolgan varaqlarni to‘ldiring; keraksizlarini bo‘sh qoldiring.",
	},
	school: { en: "Example School", ru: "Школа «Пример»", uz: "«Namuna» maktabi" },
	className: { en: "7-A", ru: "7-А", uz: "7-A" },
	teacher: { en: "Rahimova Dilnoza", ru: "Рахимова Дильноза", uz: "Rahimova Dilnoza" },
	otherTeacher: { en: "Kim Anton", ru: "Ким Антон", uz: "Kim Anton" },
	student: { en: "Aliyev Jasur", ru: "Алиев Жасур", uz: "Aliyev Jasur" },
	otherStudent: { en: "Azimova Lola", ru: "Азимова Лола", uz: "Azimova Lola" },
	maths: { en: "Mathematics", ru: "Математика", uz: "Matematika" },
	misspeltMaths: { en: "Mathematcs", ru: "Математка", uz: "Matematka" },
	computing: { en: "Computing", ru: "Информатика", uz: "Informatika" },
	invoice: { en: "Tuition for September", ru: "Обучение за сентябрь", uz: "Sentabr uchun to‘lov" },
})
