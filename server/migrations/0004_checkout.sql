CREATE TABLE "checkout_mails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"mail" json NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checkouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"stay_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"target_trip_id" uuid,
	"reference" text NOT NULL,
	"state" text NOT NULL,
	"failure" text,
	"hotel" json NOT NULL,
	"check_in" date NOT NULL,
	"check_out" date NOT NULL,
	"guest" json NOT NULL,
	"quote" json NOT NULL,
	"quote_token" text NOT NULL,
	"reservation_sent_at" timestamp with time zone,
	"reservation_id" text,
	"refund" json,
	"bonus_period" text,
	"due_at" timestamp with time zone,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "checkouts_stayId_unique" UNIQUE("stay_id")
);
--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "checkouts_by_owner" ON "checkouts" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "checkouts_due" ON "checkouts" USING btree ("due_at") WHERE "checkouts"."due_at" is not null;