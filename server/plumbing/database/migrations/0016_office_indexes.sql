DROP INDEX `invoices_number_unique`;--> statement-breakpoint
CREATE INDEX `office_messages` ON `messages` (`thread_id`) WHERE author_id is null;--> statement-breakpoint
CREATE INDEX `refunds_due` ON `payments` (`no`) WHERE refund_due;