import { phrases } from "../phrases"

export const say = phrases({
	secondSchool: {
		en: "The school sheet takes one row, and already has {name}. Remove one of the two.",
		ru: "В таблице «Школа» может быть одна строка, и в ней уже указано: {name}. Удалите одну из двух.",
		uz: "«Maktab» jadvalida bitta qator bo‘ladi, unda allaqachon {name} bor. Ikkisidan birini olib tashlang.",
	},
	addressMoved: {
		en: "Slips already printed, and apps already installed, still use {old}. Keep it working until teachers have sent their logs: unsent work does not follow to a new address.",
		ru: "Уже напечатанные карточки и установленные приложения по-прежнему ведут на {old}. Не отключайте его, пока учителя не отправят журналы: неотправленное на новый адрес не переносится.",
		uz: "Chop etilgan varaqchalar va o‘rnatilgan ilovalar hamon {old} dan foydalanadi. O‘qituvchilar jurnallarini yubormaguncha uni o‘chirmang: yuborilmagan ishlar yangi manzilga o‘tmaydi.",
	},
	notHttps: {
		en: "{address} is not HTTPS. Passwords will travel unencrypted, and phones cannot install the app or start it offline.",
		ru: "{address} работает без HTTPS. Пароли пойдут без шифрования, а телефоны не смогут установить приложение и открывать его без сети.",
		uz: "{address} HTTPS emas. Parollar shifrlanmay uzatiladi, telefonlar esa ilovani o‘rnata olmaydi va internetsiz ocha olmaydi.",
	},
	noSchoolSheet: {
		en: "The slips lack the school's name, address and QR code. Load the school sheet, with its name and address. Slips made before that can be made again with reprint-slips.",
		ru: "На карточках нет названия школы, адреса и QR-кода. Загрузите таблицу «Школа» со столбцами «Название» и «Адрес сайта». Сделанные до этого карточки обновит команда reprint-slips.",
		uz: "Varaqchalarda maktab nomi, manzili va QR-kod yo‘q. «Nomi» va «Sayt manzili» ustunlari bor «Maktab» jadvalini yuklang. Undan oldin tayyorlangan varaqchalarni reprint-slips buyrug‘i yangilaydi.",
	},
	noAddress: {
		en: "The slips lack an address and a QR code. Fill in the school sheet's address. Slips made before that can be made again with reprint-slips.",
		ru: "На карточках нет адреса и QR-кода. Заполните «Адрес сайта» в таблице «Школа». Сделанные до этого карточки обновит команда reprint-slips.",
		uz: "Varaqchalarda manzil va QR-kod yo‘q. «Maktab» jadvalida «Sayt manzili»ni to‘ldiring. Undan oldin tayyorlangan varaqchalarni reprint-slips buyrug‘i yangilaydi.",
	},
})
