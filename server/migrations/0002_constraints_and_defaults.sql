INSERT INTO "forums" ("name", "description", "order") VALUES ('General', 'Anything about college life', 0);
