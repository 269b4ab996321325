CREATE TABLE `office_accounts` (
	`username` text PRIMARY KEY NOT NULL,
	`password_hash` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `office_browsers` (
	`username` text NOT NULL,
	`browser_hash` text NOT NULL,
	PRIMARY KEY(`username`, `browser_hash`)
);
--> statement-breakpoint
CREATE TABLE `office_forms` (
	`key` text PRIMARY KEY NOT NULL,
	`sent_at` integer NOT NULL,
	`leads_to` text,
	`notice` text
);
--> statement-breakpoint
CREATE TABLE `office_record` (
	`no` integer PRIMARY KEY NOT NULL,
	`at` integer NOT NULL,
	`username` text,
	`what` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `office_sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`username` text NOT NULL,
	`started_at` integer NOT NULL,
	`seen_at` integer NOT NULL
);
