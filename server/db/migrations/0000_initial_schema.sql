CREATE TABLE "job_ads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"employer" text NOT NULL,
	"type" text NOT NULL,
	"description" text NOT NULL,
	"hourly_wage" numeric NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"city" text NOT NULL,
	"contact_phone" text NOT NULL,
	"status" text NOT NULL,
	"address" text NOT NULL,
	"hours" jsonb,
	"tags" jsonb NOT NULL,
	"travel_per_day" numeric NOT NULL,
	"min_age" integer,
	"expires_on" date,
	"published_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"contact" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"language" text,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applied_data_migrations" (
	"name" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "help_replies" (
	"request_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "help_replies_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"author_id" uuid,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "help_replies_pkey" PRIMARY KEY("request_id","id")
);
--> statement-breakpoint
CREATE TABLE "help_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"workplace_id" uuid,
	"topic" text NOT NULL,
	"body" text NOT NULL,
	"share_data" boolean NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"assignee_id" uuid,
	"unread_by_teen" boolean DEFAULT false NOT NULL,
	"unread_by_staff" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"category" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"language" text NOT NULL,
	"topic" text,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "articles_topic_language_unique" UNIQUE("topic","language")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" text DEFAULT 'teen' NOT NULL,
	"contact" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"birth_date" date,
	"city" text,
	"pref_types" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"min_wage" numeric,
	"max_distance_km" numeric DEFAULT 10 NOT NULL,
	"language" text DEFAULT 'he' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"rev" integer DEFAULT 0 NOT NULL,
	"record_usage" jsonb DEFAULT '{"byteCount":0,"liveCounts":{}}'::jsonb NOT NULL,
	CONSTRAINT "users_contact_unique" UNIQUE("contact")
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"text" text NOT NULL,
	"order" integer NOT NULL,
	"language" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_tables" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"data" jsonb NOT NULL,
	"valid_from" text GENERATED ALWAYS AS (data ->> 'validFrom') STORED NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "rate_tables_valid_from_unique" UNIQUE("valid_from")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"rev" integer NOT NULL,
	"data" jsonb NOT NULL,
	CONSTRAINT "records_pkey" PRIMARY KEY("user_id","id","kind")
);
--> statement-breakpoint
CREATE TABLE "sync_state" (
	"epoch" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_replies" ADD CONSTRAINT "help_replies_request_id_help_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."help_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_replies" ADD CONSTRAINT "help_replies_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_requests" ADD CONSTRAINT "help_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_requests" ADD CONSTRAINT "help_requests_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "job_ads_board_index" ON "job_ads" USING btree ("status","lat");--> statement-breakpoint
CREATE INDEX "job_ads_created_index" ON "job_ads" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "help_replies_author_index" ON "help_replies" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "help_requests_user_index" ON "help_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "help_requests_activity_index" ON "help_requests" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "help_requests_status_index" ON "help_requests" USING btree ("status","updated_at","id");--> statement-breakpoint
CREATE INDEX "help_requests_assignee_index" ON "help_requests" USING btree ("assignee_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "users_staff_index" ON "users" USING btree ("name") WHERE "users"."role" = 'staff';--> statement-breakpoint
CREATE INDEX "records_revision_index" ON "records" USING btree ("user_id","rev");