CREATE TABLE `imports` (
	`id` text PRIMARY KEY NOT NULL,
	`stored_at` integer NOT NULL
);
