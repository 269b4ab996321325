import { phrases } from "../../office/phrases"

export const states = phrases({
	open: { en: "Open", ru: "Не оплачен", uz: "To‘lanmagan" },
	overdue: { en: "Overdue", ru: "Просрочен", uz: "Muddati o‘tgan" },
	reserved: { en: "Being paid in the app", ru: "Оплачивается в приложении", uz: "Ilovada to‘lanmoqda" },
	paid: { en: "Paid in the app", ru: "Оплачен в приложении", uz: "Ilovada to‘langan" },
	settled: { en: "Settled at the desk", ru: "Оплачен в школе", uz: "Maktabda to‘langan" },
	withdrawn: { en: "Withdrawn", ru: "Отозван", uz: "Qaytarib olingan" },
})

export const say = phrases({
	title: { en: "Money", ru: "Оплата", uz: "To‘lovlar" },
	student: { en: "Student", ru: "Ученик", uz: "O‘quvchi" },
	class: { en: "Class", ru: "Класс", uz: "Sinf" },
	purpose: { en: "What for", ru: "За что", uz: "Nima uchun" },
	amount: { en: "Amount", ru: "Сумма", uz: "Summa" },
	due: { en: "Due date", ru: "Срок оплаты", uz: "To‘lov muddati" },
	date: { en: "Date", ru: "Дата", uz: "Sana" },
	state: { en: "Status", ru: "Статус", uz: "Holati" },
	action: { en: "Action", ru: "Действие", uz: "Amal" },
	number: { en: "No.\u00a0{number}", ru: "№\u00a0{number}", uz: "№\u00a0{number}" },

	debts: { en: "Debts", ru: "Долги", uz: "Qarzlar" },
	name: { en: "Name", ru: "Фамилия или имя", uz: "Familiya yoki ism" },
	allClasses: { en: "All classes", ru: "Все классы", uz: "Barcha sinflar" },
	onlyOverdue: { en: "Overdue only", ru: "Только с просрочкой", uz: "Faqat muddati o‘tganlar" },
	debtors: { en: "Families that owe", ru: "Семей с долгом", uz: "Qarzdor oilalar" },
	owed: { en: "To pay", ru: "К оплате", uz: "To‘lanishi kerak" },
	overdue: { en: "Of that, overdue", ru: "Из них просрочено", uz: "Shundan muddati o‘tgan" },
	firstDue: { en: "Earliest due date", ru: "Самый ранний срок", uz: "Eng erta muddat" },
	debtsHelp: {
		en: "Open a student to take a payment at the desk. A search by name also finds those who owe nothing.",
		ru: "Чтобы принять оплату, откройте ученика. Поиск по имени находит и тех, у кого долга нет.",
		uz: "To‘lovni qabul qilish uchun o‘quvchini oching. Ism bo‘yicha qidiruv qarzi yo‘qlarni ham topadi.",
	},
	noDebts: { en: "There are no such debts.", ru: "Таких долгов нет.", uz: "Bunday qarzlar yo‘q." },
	nobody: {
		en: "Nobody was found. Try a part of the surname, in all classes.",
		ru: "Никто не найден. Попробуйте часть фамилии по всем классам.",
		uz: "Hech kim topilmadi. Familiyaning bir qismini barcha sinflardan qidirib ko‘ring.",
	},
	download: { en: "Download for Excel", ru: "Скачать для Excel", uz: "Excel uchun yuklab olish" },
	overdueFamilies: {
		en: "Families with overdue invoices: {count}, for {amount}",
		ru: "Семьи с просроченными счетами: {count}, на {amount}",
		uz: "To‘lov muddati o‘tgan oilalar: {count} ta, jami {amount}",
	},

	payments: { en: "Payments", ru: "Платежи", uz: "Tushumlar" },
	from: { en: "From", ru: "С", uz: "Boshlanishi" },
	until: { en: "To", ru: "По", uz: "Tugashi" },
	received: { en: "Received", ru: "Получено", uz: "Qabul qilindi" },
	way: { en: "Through", ru: "Способ", uz: "Usul" },
	atDesk: { en: "The school's desk", ru: "В школе", uz: "Maktabda" },
	inApp: { en: "The app", ru: "В приложении", uz: "Ilovada" },
	receipt: { en: "Receipt {number}", ru: "Квитанция № {number}", uz: "Kvitansiya № {number}" },
	reversed: {
		en: "Refunded by the provider",
		ru: "Возвращён платёжной системой",
		uz: "To‘lov tizimi qaytargan",
	},
	noPayments: {
		en: "No money came in on these days. Try other dates.",
		ru: "В эти дни платежей не было. Выберите другие даты.",
		uz: "Bu kunlarda to‘lov bo‘lmagan. Boshqa sanalarni tanlang.",
	},
	downloadPayments: {
		en: "Download payments made in the app",
		ru: "Скачать платежи из приложения",
		uz: "Ilovadagi to‘lovlarni yuklab olish",
	},
	refunds: { en: "Refunds", ru: "Возвраты", uz: "Pulni qaytarish" },
	refundsHelp: {
		en: "The provider took this money when it could no longer pay the invoice. Give it back in the provider's own account, then mark it here.",
		ru: "Платёжная система списала эти деньги, когда зачесть их в оплату счёта было уже нельзя. Верните их через её личный кабинет и отметьте это здесь.",
		uz: "To‘lov tizimi bu pulni yechganida uni hisobga o‘tkazib bo‘lmas edi. Uni tizimning shaxsiy kabineti orqali qaytaring va shu yerda belgilang.",
	},
	refundsDue: {
		en: "Payments to give back: {count}, for {amount}",
		ru: "Платежи, которые нужно вернуть: {count}, на {amount}",
		uz: "Qaytarilishi kerak bo‘lgan to‘lovlar: {count} ta, jami {amount}",
	},
	refundDue: { en: "Refund due", ru: "Нужен возврат", uz: "Qaytarish kerak" },
	refundedOn: { en: "Given back on {date}", ru: "Возвращён {date}", uz: "Qaytarilgan: {date}" },
	markRefunded: { en: "Mark as given back", ru: "Отметить возврат", uz: "Qaytarildi deb belgilash" },
	unmarkRefunded: { en: "Remove the mark", ru: "Снять отметку", uz: "Belgini olib tashlash" },
	refunded: {
		en: "Marked as given back: {amount}, {name}, invoice {number}.",
		ru: "Возврат отмечен: {amount}, {name}, счёт {number}.",
		uz: "Qaytarildi deb belgilandi: {amount}, {name}, {number}-hisob.",
	},
	notRefunded: {
		en: "The refund is due again: {amount}, {name}, invoice {number}.",
		ru: "Возврат снова нужен: {amount}, {name}, счёт {number}.",
		uz: "Pulni yana qaytarish kerak: {amount}, {name}, {number}-hisob.",
	},
})
