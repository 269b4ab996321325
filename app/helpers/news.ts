import { MARK_FIELDS, type Mark, type News, type Role } from "@school-diary/core"
import type { TFunction } from "i18next"
import type { AppRoutes } from "../types/navigation"
import type { BannerItem, MarkNews } from "../types/news"
import { dotted, type Format } from "./format"

const BANNER_LINES = 5

type Destination = { [Name in keyof AppRoutes]: [Name, AppRoutes[Name]] }[keyof AppRoutes]

export function wordNews(news: News, t: TFunction, format: Format): { title: string; body: string } {
	switch (news.type) {
		case "homework":
			return { title: t("news.homework", { subject: news.subjectName }), body: news.homework }
		case "substitution":
			return {
				title: news.change
					? t(`news.${news.change}`)
					: t(news.cancelled ? "news.cancelled" : "lesson.substitution"),
				body: dotted(
					format.dayAndMonth(news.date),
					t("lesson.period", { period: news.period }),
					news.subjectName,
				),
			}
		case "announcement":
			return { title: t("board.one"), body: news.title }
		case "invoice":
			return {
				title: t(`news.${news.closed ?? "invoice"}`),
				body: dotted(
					news.title,
					t("tuition.money", { amount: format.amount(news.amountTiyin) }),
					!news.closed && t("tuition.due", { date: format.dayAndMonth(news.dueDate) }),
				),
			}
		case "message":
			return { title: news.authorName ?? t("messages.office"), body: news.preview }
	}
}

/** A comment is named and not quoted, since a banner shows on a locked phone. */
function wordMark(mark: Mark, t: TFunction, fields: readonly (keyof Mark)[] = MARK_FIELDS): string {
	const words = {
		attendance: mark.attendance !== "present" && t(`state.${mark.attendance}`),
		grade: mark.grade !== null && `${t("grades.grade")} ${mark.grade}`,
		comment: mark.comment !== null && t("lesson.comment"),
	}
	return fields.flatMap((field) => words[field] || []).join(", ")
}

/** What a correction took the place of, or "" if the mark only adds to what was known. */
export function wordReplaced({ lesson: { entry }, was }: MarkNews, t: TFunction): string {
	const value = wordMark(
		was,
		t,
		MARK_FIELDS.filter((field) =>
			field === "comment" ? entry.comment === null : entry[field] !== was[field],
		),
	)
	return value && t("lesson.was", { value })
}

export function wordMarkNews(
	news: MarkNews[],
	t: TFunction,
	format: Format,
): { title: string; body: string } {
	const lines = news.slice(0, BANNER_LINES).map((item) => {
		const { date, subjectName, entry } = item.lesson
		const mark = wordMark(entry, t) || t("whatsNew.withdrawn")
		return dotted(format.dayAndMonth(date), subjectName, mark, wordReplaced(item, t))
	})
	return { title: t("whatsNew.count", { total: news.length }), body: lines.join("\n") }
}

export function destinationOf(item: BannerItem, role: Role): Destination {
	if (item.type === "marks") return ["News", undefined]
	const { news, targetId } = item
	switch (news.type) {
		case "homework":
		case "substitution":
			return [role === "teacher" ? "Log" : "Lesson", { lessonId: targetId, date: news.date }]
		case "announcement":
			return ["Announcement", { announcementId: targetId }]
		case "invoice":
			return ["Tuition", { invoiceId: targetId }]
		case "message":
			return ["Thread", { threadId: targetId }]
	}
}
