export const PATHS = {
	conversations: "/office/messages",
	conversation: "/office/messages/conversations/:id",
	dismiss: "/office/messages/conversations/:id/dismiss",
	write: "/office/messages/write",
	announcements: "/office/messages/announcements",
	announce: "/office/messages/announcements/new",
	announcement: "/office/messages/announcements/:id",
	deleted: "/office/messages/announcements/:id/deleted",
}
