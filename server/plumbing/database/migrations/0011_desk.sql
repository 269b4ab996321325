ALTER TABLE `threads` ADD `dismissed_up_to` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `invoices` ADD `settled_on` text;--> statement-breakpoint
ALTER TABLE `payments` ADD `refunded_on` text;