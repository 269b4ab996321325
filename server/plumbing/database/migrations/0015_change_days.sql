CREATE TABLE `change_days` (
	`date` text PRIMARY KEY NOT NULL,
	`seq` integer NOT NULL
);
