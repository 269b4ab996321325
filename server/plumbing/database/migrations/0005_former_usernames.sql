CREATE TABLE `former_usernames` (
	`username` text PRIMARY KEY NOT NULL
);
