import { phrases } from "../../office/phrases"

export const say = phrases({
	office: { en: "School office", ru: "Администрация школы", uz: "Maktab ma’muriyati" },
	sections: { en: "Sections", ru: "Разделы", uz: "Bo‘limlar" },
	language: { en: "Language", ru: "Язык", uz: "Til" },
	signOut: { en: "Sign out", ru: "Выйти", uz: "Chiqish" },
	show: { en: "Show", ru: "Показать", uz: "Ko‘rsatish" },
	choose: { en: "Choose…", ru: "Выберите…", uz: "Tanlang…" },
	pages: { en: "Pages", ru: "Страницы", uz: "Sahifalar" },
	previous: { en: "Previous", ru: "Назад", uz: "Oldingi" },
	next: { en: "Next", ru: "Дальше", uz: "Keyingi" },
	rowsOf: {
		en: "{first}–{last} of {total}",
		ru: "{first}–{last} из {total}",
		uz: "{first}–{last}, jami {total}",
	},
	howToPrint: {
		en: "To print this page, press Ctrl+P, or choose Print in the browser’s menu.",
		ru: "Чтобы напечатать страницу, нажмите Ctrl+P или выберите «Печать» в меню браузера.",
		uz: "Sahifani chop etish uchun Ctrl+P ni bosing yoki brauzer menyusidan «Chop etish»ni tanlang.",
	},
	required: { en: "Fill this in.", ru: "Заполните это поле.", uz: "Bu maydonni to‘ldiring." },
	tooLong: {
		en: "Too long. The most characters allowed: {most}.",
		ru: "Слишком длинно. Знаков может быть не больше {most}.",
		uz: "Juda uzun. Ko‘pi bilan {most} ta belgi bo‘lishi mumkin.",
	},
	tooShort: {
		en: "Too short. The fewest characters allowed: {least}.",
		ru: "Слишком коротко. Знаков должно быть не меньше {least}.",
		uz: "Juda qisqa. Kamida {least} ta belgi bo‘lishi kerak.",
	},
	unreadable: {
		en: "This value does not fit. Check it.",
		ru: "Это значение не подходит. Проверьте его.",
		uz: "Bu qiymat to‘g‘ri kelmaydi. Uni tekshiring.",
	},
	notDone: { en: "That was not done.", ru: "Не выполнено.", uz: "Bajarilmadi." },
	seeFields: {
		en: "Correct the marked fields and send the form again.",
		ru: "Исправьте отмеченные поля и отправьте форму ещё раз.",
		uz: "Belgilangan maydonlarni tuzatib, shaklni qayta yuboring.",
	},
	sendAgain: {
		en: "You had been signed out. What you typed is kept: check it and send the form again.",
		ru: "Ваш сеанс был завершён. Введённое осталось в форме: проверьте и отправьте её ещё раз.",
		uz: "Seansingiz tugagan edi. Yozganlaringiz shaklda qoldi: tekshirib, qayta yuboring.",
	},
	sentBefore: {
		en: "This form had been sent already, so it was not done again.",
		ru: "Эта форма уже была отправлена, поэтому повторно ничего не сделано.",
		uz: "Bu shakl avval yuborilgan, shuning uchun qayta bajarilmadi.",
	},
	interrupted: {
		en: "The server stopped while it was working on this form earlier. See whether the change is there before you send it again.",
		ru: "В прошлый раз сервер остановился, обрабатывая эту форму. Прежде чем отправлять её снова, проверьте, не внесено ли изменение.",
		uz: "O‘tgan safar server shu shaklni bajarayotib to‘xtagan. Qayta yuborishdan oldin o‘zgarish kiritilgan-kiritilmaganini tekshiring.",
	},
	filesTooLarge: {
		en: "Too much at once. The most files: {count}, and {megabytes} MB in all.",
		ru: "Слишком много за один раз. Файлов может быть не больше {count}, всего до {megabytes} МБ.",
		uz: "Bir martaga juda ko‘p. Ko‘pi bilan {count} ta fayl, jami {megabytes} MB gacha.",
	},
	problem: { en: "That did not work", ru: "Не получилось", uz: "Amalga oshmadi" },
	toFirstPage: { en: "To the first page", ru: "На главную", uz: "Bosh sahifaga" },
	notFound: {
		en: "There is nothing here. It may have been changed or removed.",
		ru: "Ничего не найдено. Возможно, это уже изменили или удалили.",
		uz: "Hech narsa topilmadi. U o‘zgartirilgan yoki o‘chirilgan bo‘lishi mumkin.",
	},
	badRequest: {
		en: "The request could not be accepted. Go back, reload the page and try again.",
		ru: "Запрос не принят. Вернитесь назад, обновите страницу и попробуйте ещё раз.",
		uz: "So‘rov qabul qilinmadi. Orqaga qayting, sahifani yangilang va qayta urinib ko‘ring.",
	},
	forged: {
		en: "This form did not come from the office’s pages in this browser, so nothing was changed. Allow cookies for this site, and open the page again.",
		ru: "Эта форма открыта не на страницах администрации в этом браузере, поэтому ничего не изменено. Разрешите сайту сохранять куки и откройте страницу заново.",
		uz: "Bu shakl shu brauzerdagi ma’muriyat sahifalaridan kelmadi, shuning uchun hech narsa o‘zgarmadi. Saytga kuki saqlashga ruxsat bering va sahifani qayta oching.",
	},
	tooLarge: {
		en: "That is more than the server takes at once. Go back and send less.",
		ru: "Сервер не принимает так много за один раз. Вернитесь назад и отправьте меньше.",
		uz: "Server bir martada buncha ko‘p qabul qilmaydi. Orqaga qaytib, kamroq yuboring.",
	},
	busy: {
		en: "The server is busy. Try again in a minute.",
		ru: "Сервер занят. Попробуйте через минуту.",
		uz: "Server band. Bir daqiqadan so‘ng urinib ko‘ring.",
	},
	tooManyTries: {
		en: "Too many wrong passwords. Try again in {minutes} min.",
		ru: "Слишком много неверных паролей. Попробуйте через {minutes} мин.",
		uz: "Parol juda ko‘p marta noto‘g‘ri kiritildi. {minutes} daqiqadan so‘ng urinib ko‘ring.",
	},
	diskFull: {
		en: "The server’s disk is full, so nothing new can be saved. Tell whoever looks after the server at once.",
		ru: "Диск сервера заполнен, и новые данные не сохраняются. Срочно сообщите тому, кто обслуживает сервер.",
		uz: "Server diski to‘lgan, yangi ma’lumotlar saqlanmayapti. Serverga mas’ul xodimga darhol xabar bering.",
	},
	youWrote: { en: "What you wrote:", ru: "Ваш текст:", uz: "Siz yozgan matn:" },
	serverFault: {
		en: "The server could not do this. Try again, and if it fails again, tell whoever looks after the server.",
		ru: "Сервер не смог это сделать. Попробуйте ещё раз, а если не выйдет, сообщите тому, кто обслуживает сервер.",
		uz: "Server buni bajara olmadi. Qayta urinib ko‘ring, yana bo‘lmasa, serverga mas’ul xodimga xabar bering.",
	},
})
