import { phrases } from "../../office/phrases"

export const say = phrases({
	title: { en: "Overview", ru: "Главная", uz: "Bosh sahifa" },
	today: { en: "Today", ru: "Сегодня", uz: "Bugun" },
	attention: { en: "Needs attention", ru: "Требует внимания", uz: "E’tibor talab qiladi" },
	allWell: {
		en: "Nothing is waiting for you.",
		ru: "Сейчас ничего не требует внимания.",
		uz: "Hozircha e’tibor talab qiladigan ish yo‘q.",
	},
	notChecked: {
		en: "The section “{section}” could not be checked. Open it to see.",
		ru: "Не удалось проверить раздел «{section}». Откройте его.",
		uz: "«{section}» bo‘limini tekshirib bo‘lmadi. Uni ochib ko‘ring.",
	},
	server: { en: "The server", ru: "Сервер", uz: "Server" },
	state: { en: "State", ru: "Состояние", uz: "Holati" },
	working: { en: "Working", ru: "Работает", uz: "Ishlayapti" },
	needsHelp: { en: "Needs help", ru: "Нужна помощь", uz: "Yordam kerak" },
	lastBackup: {
		en: "Last good backup",
		ru: "Последняя проверенная резервная копия",
		uz: "Oxirgi tekshirilgan zaxira nusxa",
	},
	noneYet: { en: "None yet", ru: "Пока нет", uz: "Hali yo‘q" },
	backupHint: {
		en: "A backup is made every day, on the server’s own disk. Whoever looks after the server should copy it to another computer.",
		ru: "Копия создаётся каждый день на диске самого сервера. Тому, кто обслуживает сервер, нужно переносить её на другой компьютер.",
		uz: "Zaxira nusxa har kuni serverning o‘z diskida yaratiladi. Serverga mas’ul xodim uni boshqa kompyuterga ko‘chirib turishi kerak.",
	},
	noBackup: {
		en: "The school has no backup yet. If that is still so in an hour, tell whoever looks after the server.",
		ru: "Резервной копии пока нет. Если она не появится за час, сообщите тому, кто обслуживает сервер.",
		uz: "Zaxira nusxa hali yo‘q. Bir soatda paydo bo‘lmasa, serverga mas’ul xodimga xabar bering.",
	},
	oldBackup: {
		en: "There has been no backup for more than a day. Tell whoever looks after the server.",
		ru: "Резервная копия не создавалась больше суток. Сообщите тому, кто обслуживает сервер.",
		uz: "Bir kundan ortiq vaqtdan beri zaxira nusxa olinmagan. Serverga mas’ul xodimga xabar bering.",
	},
	backupFailed: {
		en: "Today’s backup failed. Tell whoever looks after the server today.",
		ru: "Не удалось создать сегодняшнюю резервную копию. Сегодня же сообщите тому, кто обслуживает сервер.",
		uz: "Bugungi zaxira nusxani olib bo‘lmadi. Serverga mas’ul xodimga bugunoq xabar bering.",
	},
	writeFailed: {
		en: "The server’s disk is refusing to save. Tell whoever looks after the server at once.",
		ru: "Диск сервера не сохраняет данные. Срочно сообщите тому, кто обслуживает сервер.",
		uz: "Server diski ma’lumotlarni saqlamayapti. Serverga mas’ul xodimga darhol xabar bering.",
	},
	record: { en: "Who changed what", ru: "Кто что изменил", uz: "Kim nimani o‘zgartirgan" },
	who: { en: "Who", ru: "Кто", uz: "Kim" },
	anyone: { en: "Anyone", ru: "Все", uz: "Hamma" },
	onServer: { en: "On the server", ru: "На сервере", uz: "Serverda" },
	mentions: { en: "Name or number", ru: "Имя или номер", uz: "Ism yoki raqam" },
	from: { en: "From", ru: "С даты", uz: "Sanadan" },
	until: { en: "Until", ru: "По дату", uz: "Sanagacha" },
	details: { en: "Details", ru: "Подробнее", uz: "Batafsil" },
	noChanges: {
		en: "Nothing has been changed yet. Each change that the office makes will be listed here.",
		ru: "Изменений пока нет. Здесь появится каждое изменение, которое внесёт администрация.",
		uz: "Hali o‘zgarish yo‘q. Ma’muriyat kiritgan har bir o‘zgarish shu yerda ko‘rinadi.",
	},
	noMatches: {
		en: "No change matches. Try other dates, or a shorter part of the name.",
		ru: "Ничего не найдено. Попробуйте другие даты или часть имени покороче.",
		uz: "Hech narsa topilmadi. Boshqa sanalarni yoki ismning qisqaroq qismini kiriting.",
	},
})
