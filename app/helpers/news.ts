import type { FeedItem, News, Role } from "@school-diary/core"
import type { TFunction } from "i18next"
import type { AppRoutes } from "../types/navigation"
import { dotted, type Format } from "./format"

type Destination = { [Name in keyof AppRoutes]: [Name, AppRoutes[Name]] }[keyof AppRoutes]

export function wordNews(news: News, t: TFunction, format: Format): { title: string; body: string } {
	switch (news.type) {
		case "homework":
			return { title: t("news.homework", { subject: news.subjectName }), body: news.homework }
		case "substitution":
			return {
				title: t(news.cancelled ? "news.cancelled" : "lesson.substitution"),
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
				title: t("news.invoice"),
				body: dotted(
					news.title,
					t("tuition.money", { amount: format.amount(news.amountTiyin) }),
					t("tuition.due", { date: format.dayAndMonth(news.dueDate) }),
				),
			}
		case "message":
			return { title: news.authorName ?? t("messages.office"), body: news.preview }
	}
}

export function destinationOf({ news, targetId }: FeedItem, role: Role): Destination {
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
