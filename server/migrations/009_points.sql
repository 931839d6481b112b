alter table users add points integer not null default 0;
