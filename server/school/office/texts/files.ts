import { phrases } from "../phrases"

export const fileTexts = phrases({
	unknownFormat: {
		en: "Only CSV, XLSX and XLS files can be loaded. Save it as one of those.",
		ru: "Загрузить можно только файлы CSV, XLSX и XLS. Сохраните файл в одном из этих форматов.",
		uz: "Faqat CSV, XLSX va XLS fayllarini yuklash mumkin. Faylni shu formatlardan birida saqlang.",
	},
	emptyFolder: {
		en: "The folder has no CSV, XLSX or XLS file.",
		ru: "В папке нет файлов CSV, XLSX или XLS.",
		uz: "Jildda CSV, XLSX yoki XLS fayli yo‘q.",
	},
	noSuchFile: {
		en: "There is no such file or folder.",
		ru: "Такого файла или папки нет.",
		uz: "Bunday fayl yoki jild yo‘q.",
	},
	unreadable: {
		en: "The file cannot be opened ({code}).",
		ru: "Файл не удаётся открыть ({code}).",
		uz: "Faylni ochib bo‘lmadi ({code}).",
	},
	notAWorkbook: {
		en: "The file is damaged, has a password, or is not really a workbook. Open it, and save it again as XLSX with no password.",
		ru: "Файл повреждён, защищён паролем или не является книгой Excel. Откройте его и сохраните заново как XLSX без пароля.",
		uz: "Fayl buzilgan, parol bilan himoyalangan yoki Excel kitobi emas. Uni ochib, parolsiz XLSX sifatida qayta saqlang.",
	},
	damagedTab: {
		en: 'The tab "{tab}" cannot be read. Save the file again, or hide the tab.',
		ru: "Лист «{tab}» не читается. Сохраните файл заново или скройте этот лист.",
		uz: "«{tab}» varag‘ini o‘qib bo‘lmadi. Faylni qayta saqlang yoki varaqni yashiring.",
	},
	notText: {
		en: 'The file is not text. Save it as XLSX or as "CSV UTF-8".',
		ru: "Это не текстовый файл. Сохраните его как XLSX или «CSV UTF-8».",
		uz: "Bu matnli fayl emas. Uni XLSX yoki «CSV UTF-8» sifatida saqlang.",
	},
	brokenQuotes: {
		en: "A quote in row {row} is not closed.",
		ru: "В строке {row} не закрыта кавычка.",
		uz: "{row}-qatorda qo‘shtirnoq yopilmagan.",
	},
	fileTooLarge: {
		en: "The file is over the limit of {limit} MB.",
		ru: "Файл больше допустимых {limit} МБ.",
		uz: "Fayl ruxsat etilgan {limit} MB dan katta.",
	},
	expandsTooFar: {
		en: "The workbook expands to over the limit of {limit} MB. Copy the filled rows into a new one.",
		ru: "В распакованном виде книга больше допустимых {limit} МБ. Скопируйте заполненные строки в новую книгу.",
		uz: "Kitob ochilganda ruxsat etilgan {limit} MB dan oshadi. To‘ldirilgan qatorlarni yangi kitobga ko‘chiring.",
	},
	tooManyCells: {
		en: "The file is over the limit of {limit} cells. Split it into several.",
		ru: "Ячеек в файле больше предела ({limit}). Разделите его на несколько файлов.",
		uz: "Fayldagi kataklar soni chegaradan ({limit}) ko‘p. Uni bir nechta faylga bo‘ling.",
	},
	reachesTooFar: {
		en: 'The tab "{tab}" reaches {cell}, which takes the file over the limit of {limit} cells. Clear any stray cell there, or split the file.',
		ru: "Лист «{tab}» доходит до {cell}, и ячеек в файле больше предела ({limit}). Очистите случайную ячейку или разделите файл.",
		uz: "«{tab}» varag‘i {cell} gacha yetadi va kataklar soni chegaradan ({limit}) oshadi. Tasodifiy katakni tozalang yoki faylni bo‘ling.",
	},
	linkTooWide: {
		en: "A link covers {range}, which takes the file over the limit of {limit} cells. Remove the link.",
		ru: "Гиперссылка занимает {range}, и ячеек в файле больше предела ({limit}). Удалите её.",
		uz: "Havola {range} ni egallagan va kataklar soni chegaradan ({limit}) oshadi. Havolani olib tashlang.",
	},
	unknownSheet: {
		en: "The name does not say which sheet this is. Call it one of: {names}.",
		ru: "По названию непонятно, что это за таблица. Назовите её одним из имён: {names}.",
		uz: "Nomidan bu qaysi jadval ekani bilinmaydi. Unga shu nomlardan birini bering: {names}.",
	},
	hiddenTab: {
		en: "{source} is hidden, so it was skipped.",
		ru: "{source}: скрытый лист пропущен.",
		uz: "{source}: yashirin varaq o‘tkazib yuborildi.",
	},
	remarksTab: {
		en: "{source} has no table with a header, so it was skipped.",
		ru: "{source}: лист пропущен, на нём нет таблицы с заголовками.",
		uz: "{source}: sarlavhali jadvali yo‘q varaq o‘tkazib yuborildi.",
	},
	chartTab: {
		en: "{source} is a chart, so it was skipped.",
		ru: "{source}: лист с диаграммой пропущен.",
		uz: "{source}: diagrammali varaq o‘tkazib yuborildi.",
	},
})
