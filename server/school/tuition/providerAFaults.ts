import type { Locale } from "@school-diary/core"

/** Provider A's error codes, with the words that its page shows the payer. */
const FAULTS = {
	notPost: [-32300, "Нужен запрос POST", "POST so‘rovi kerak", "The request must be a POST"],
	json: [-32700, "Ошибка разбора JSON", "JSON o‘qilmadi", "The JSON cannot be parsed"],
	fields: [-32600, "Неверные поля запроса", "So‘rov maydonlari noto‘g‘ri", "The request's fields are wrong"],
	method: [-32601, "Метод не найден", "Metod topilmadi", "There is no such method"],
	unauthorized: [-32504, "Недостаточно прав", "Ruxsat yo‘q", "Not authorised"],
	amount: [-31001, "Неверная сумма", "Summa noto‘g‘ri", "The amount is wrong"],
	noTransaction: [-31003, "Транзакция не найдена", "Tranzaksiya topilmadi", "There is no such transaction"],
	state: [-31008, "Операция невозможна", "Amalni bajarib bo‘lmaydi", "The transaction's state forbids this"],
	unknown: [-31050, "Счёт не найден", "Hisob topilmadi", "There is no such invoice"],
	paid: [-31051, "Счёт уже оплачен", "Hisob allaqachon to‘langan", "The invoice is already paid"],
	settled: [
		-31052,
		"Счёт оплачен в школе",
		"Hisob maktabda to‘langan",
		"The invoice was settled at the school office",
	],
	withdrawn: [-31052, "Счёт отозван", "Hisob bekor qilingan", "The invoice was withdrawn"],
	reserved: [-31099, "Счёт уже оплачивается", "Hisob hozir to‘lanmoqda", "The invoice is being paid"],
} as const

export class RpcFault extends Error {
	readonly reply: { code: number; message: Record<Locale, string>; data?: string }

	/** `field` names the part of the call at fault. */
	constructor(kind: keyof typeof FAULTS, field?: string) {
		const [code, ru, uz, en] = FAULTS[kind]
		super(en)
		this.reply = { code, message: { ru, uz, en }, data: field }
	}
}
