CREATE TABLE "reset_codes" (
	"codeHash" text PRIMARY KEY NOT NULL,
	"accountId" uuid NOT NULL,
	"expiresAt" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_accountId_accounts_id_fk" FOREIGN KEY ("accountId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reset_codes_accountId_index" ON "reset_codes" USING btree ("accountId");