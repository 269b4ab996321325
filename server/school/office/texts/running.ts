import { phrases } from "../phrases"

export const say = phrases({
	securing: {
		en: "Securing passwords: {done} of {all}",
		ru: "Защита паролей: {done} из {all}",
		uz: "Parollar himoyalanmoqda: {all} tadan {done} tasi",
	},
	checkingAgain: {
		en: "The school changed meanwhile. Checking again.",
		ru: "Данные школы за это время изменились. Повторная проверка.",
		uz: "Bu orada maktab ma’lumotlari o‘zgardi. Qayta tekshirilmoqda.",
	},
	keepsChanging: {
		en: "Others keep changing what these sheets change. Try again in a few minutes.",
		ru: "Другие сейчас изменяют те же данные, что и эти таблицы. Повторите через несколько минут.",
		uz: "Bu jadvallar o‘zgartiradigan ma’lumotlarni hozir boshqalar ham o‘zgartirmoqda. Bir necha daqiqadan so‘ng qayta urinib ko‘ring.",
	},
	notAsPreviewed: {
		en: "The changes are no longer those of the preview. Preview them again.",
		ru: "Изменения уже не те, что были при просмотре. Просмотрите их заново.",
		uz: "O‘zgarishlar ko‘rib chiqilganidan farq qiladi. Ularni qayta ko‘rib chiqing.",
	},
	busy: {
		en: "The server is busy with the office's other requests. Try again in a minute.",
		ru: "Сервер занят другими запросами администрации. Повторите через минуту.",
		uz: "Server ma’muriyatning boshqa so‘rovlari bilan band. Bir daqiqadan so‘ng qayta urinib ko‘ring.",
	},
	addConfirm: {
		en: "If all of this is right, run the command again with --confirm.",
		ru: "Если всё верно, повторите команду с --confirm.",
		uz: "Hammasi to‘g‘ri bo‘lsa, buyruqni --confirm bilan qayta bajaring.",
	},
	newPasswords: {
		en: "New passwords, as a list and as slips to print:",
		ru: "Новые пароли, списком и карточками для печати:",
		uz: "Yangi parollar, ro‘yxat va chop etish uchun varaqchalar:",
	},
	stopped: {
		en: "The import stopped. {cause}",
		ru: "Загрузка прервана. {cause}",
		uz: "Yuklash to‘xtadi. {cause}",
	},
	diskFull: { en: "The disk is full.", ru: "Диск заполнен.", uz: "Disk to‘lgan." },
	diskFault: {
		en: "The disk may be full or failing. ({message})",
		ru: "Возможно, диск заполнен или неисправен. ({message})",
		uz: "Disk to‘lgan yoki nosoz bo‘lishi mumkin. ({message})",
	},
	damaged: {
		en: "The database is damaged.",
		ru: "База данных повреждена.",
		uz: "Ma’lumotlar bazasi shikastlangan.",
	},
})
