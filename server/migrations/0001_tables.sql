CREATE TYPE "public"."member_role" AS ENUM('resident', 'staff', 'counsellor', 'admin');--> statement-breakpoint
CREATE TYPE "public"."case_state" AS ENUM('open', 'awaiting_member', 'resolved');--> statement-breakpoint
CREATE TYPE "public"."appointment_state" AS ENUM('booked', 'cancelled', 'attended', 'no_show');--> statement-breakpoint
CREATE TYPE "public"."slot_state" AS ENUM('open', 'booked', 'closed');--> statement-breakpoint
CREATE TYPE "public"."document_section" AS ENUM('handbook', 'policy', 'safety', 'key_document', 'library', 'guide');--> statement-breakpoint
CREATE TYPE "public"."event_kind" AS ENUM('event', 'tutorial', 'support_session');--> statement-breakpoint
CREATE TYPE "public"."event_status" AS ENUM('scheduled', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."signup_state" AS ENUM('confirmed', 'waitlisted', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."expense_category" AS ENUM('travel', 'supplies', 'event', 'other');--> statement-breakpoint
CREATE TYPE "public"."expense_state" AS ENUM('draft', 'submitted', 'approved', 'rejected', 'paid');--> statement-breakpoint
CREATE TYPE "public"."file_variant" AS ENUM('full', 'thumb');--> statement-breakpoint
CREATE TYPE "public"."news_status" AS ENUM('draft', 'published');--> statement-breakpoint
CREATE TYPE "public"."notify_category" AS ENUM('announcements', 'events', 'cases', 'expenses', 'forum_replies');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."queue_topic" AS ENUM('maintenance', 'it', 'house', 'cases', 'expenses');--> statement-breakpoint
CREATE TYPE "public"."request_category" AS ENUM('maintenance', 'it', 'house');--> statement-breakpoint
CREATE TYPE "public"."request_entry_kind" AS ENUM('change', 'comment');--> statement-breakpoint
CREATE TYPE "public"."request_state" AS ENUM('submitted', 'in_progress', 'resolved', 'closed');--> statement-breakpoint
CREATE TYPE "public"."roll_call_answer" AS ENUM('safe', 'need_help', 'away');--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_digest" text NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "member_role" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token" UNIQUE("token_digest")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"role" "member_role" NOT NULL,
	"room" text,
	"department" text,
	"photo_id" uuid,
	"directory_visible" boolean DEFAULT true NOT NULL,
	"show_email" boolean DEFAULT false NOT NULL,
	"room_note_dismissed" boolean DEFAULT false NOT NULL,
	"notify_prefs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"first_sign_in_at" timestamp (3) with time zone,
	"was_staff" boolean DEFAULT false NOT NULL,
	"retired_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"sort_name" text GENERATED ALWAYS AS (search_form(name)) STORED NOT NULL,
	"search_keys" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(tagged('n', search_words(name)) || tagged('s', slips_of(search_words(name))) || tagged('d', search_words(case role when 'resident' then 'resident student' when 'counsellor' then 'counsellor staff' when 'admin' then 'administrator staff' else 'staff' end || ' ' || coalesce(department, ''))) || tagged('w', case when first_sign_in_at is not null then array[regexp_replace(search_form(room) collate "und-x-icu", '[^[:alnum:]]', '', 'g')] end) || tagged('r', search_words(room) || array[regexp_replace(search_form(room) collate "und-x-icu", '[^[:alnum:]]', '', 'g')]) || tagged('e', search_words(email)))) STORED NOT NULL,
	CONSTRAINT "users_auth_id" UNIQUE("auth_id"),
	CONSTRAINT "users_email_lower_case" CHECK ("users"."email" = lower("users"."email")),
	CONSTRAINT "users_retired_inactive" CHECK ("users"."retired_at" is null or not "users"."active")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"record_id" uuid,
	"summary" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "case_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "case_messages_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"case_id" uuid NOT NULL,
	"author_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"replier_ids" uuid[] DEFAULT '{}' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"changed_by_id" uuid,
	"last_change" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"subject" text NOT NULL,
	"search_keys" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(tagged('w', search_words(subject)) || ('m' || replace(user_id::text, '-', '')))) STORED,
	"state" "case_state" DEFAULT 'open' NOT NULL,
	"reader_ids" uuid[],
	"waiting_since" timestamp (3) with time zone NOT NULL,
	"prompt_at" timestamp (3) with time zone,
	"prompted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "cases_readers" CHECK (cardinality("cases"."reader_ids") > 0)
);
--> statement-breakpoint
CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"slot_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"counsellor_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"note" text,
	"state" "appointment_state" DEFAULT 'booked' NOT NULL,
	"reminded" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"counsellor_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"location" text NOT NULL,
	"state" "slot_state" DEFAULT 'open' NOT NULL,
	CONSTRAINT "slots_span" CHECK ("slots"."ends_at" > "slots"."starts_at")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"section" "document_section" NOT NULL,
	"title" text NOT NULL,
	"file_id" uuid,
	"body" text,
	"words" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"sort_title" text GENERATED ALWAYS AS (search_form(title)) STORED NOT NULL,
	"title_keys" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(tagged('', search_words(title)))) STORED,
	"search_keys" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(tagged('', search_words(title || ' ' || words)))) STORED,
	CONSTRAINT "documents_one_content" CHECK (num_nonnulls("documents"."file_id", "documents"."body") = 1)
);
--> statement-breakpoint
CREATE TABLE "emergency_contacts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "emergency_contacts_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"series_id" uuid,
	CONSTRAINT "shifts_span" CHECK ("shifts"."ends_at" > "shifts"."starts_at")
);
--> statement-breakpoint
CREATE TABLE "calendar_links" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"secret" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "calendar_links_secret" UNIQUE("secret")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "event_kind" NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"all_day" boolean DEFAULT false NOT NULL,
	"place_id" uuid,
	"needs_signup" boolean DEFAULT true NOT NULL,
	"capacity" integer,
	"signed_up_count" integer DEFAULT 0 NOT NULL,
	"waitlist_count" integer DEFAULT 0 NOT NULL,
	"status" "event_status" DEFAULT 'scheduled' NOT NULL,
	"series_id" uuid,
	"revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "events_span" CHECK ("events"."ends_at" > "events"."starts_at"),
	CONSTRAINT "events_capacity" CHECK ("events"."capacity" >= 1)
);
--> statement-breakpoint
CREATE TABLE "signups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"state" "signup_state" NOT NULL,
	"turn" serial NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"attended" boolean DEFAULT false NOT NULL,
	"reminded_of" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"amount_cents" integer NOT NULL,
	"category" "expense_category" NOT NULL,
	"description" text NOT NULL,
	"receipt_id" uuid,
	"state" "expense_state" DEFAULT 'draft' NOT NULL,
	"reviewer_id" uuid,
	"review_note" text,
	"payment_reference" text,
	"search_keys" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(tagged('w', search_words(description || ' ' || coalesce(payment_reference, ''))) || ('m' || replace(user_id::text, '-', '')))) STORED,
	"changed_by_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	CONSTRAINT "expenses_amount" CHECK ("expenses"."amount_cents" > 0),
	CONSTRAINT "expenses_receipted" CHECK ("expenses"."state" = 'draft' or "expenses"."receipt_id" is not null),
	CONSTRAINT "expenses_dated" CHECK (("expenses"."state" = 'draft') = ("expenses"."submitted_at" is null)),
	CONSTRAINT "expenses_paid" CHECK (("expenses"."state" = 'paid') = ("expenses"."paid_at" is not null)),
	CONSTRAINT "expenses_reviewer" CHECK ("expenses"."reviewer_id" <> "expenses"."user_id")
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"record_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"file_id" uuid NOT NULL,
	CONSTRAINT "attachments_record_id_kind_file_id_pk" PRIMARY KEY("record_id","kind","file_id")
);
--> statement-breakpoint
CREATE TABLE "file_chunks" (
	"file_id" uuid NOT NULL,
	"variant" "file_variant" NOT NULL,
	"position" integer NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "file_chunks_file_id_variant_position_pk" PRIMARY KEY("file_id","variant","position")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uploader_id" uuid NOT NULL,
	"name" text NOT NULL,
	"media_type" text NOT NULL,
	"size" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "forums" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"hidden" boolean DEFAULT false NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid,
	"thread_id" uuid,
	"thread_title" text NOT NULL,
	"body" text NOT NULL,
	"author_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "thread_mutes" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "thread_mutes_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"forum_id" uuid NOT NULL,
	"title" text NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"locked" boolean DEFAULT false NOT NULL,
	"excerpt" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"last_post_at" timestamp (3) with time zone NOT NULL,
	"reply_count" integer DEFAULT 0 NOT NULL,
	"last_position" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "threads_reply_count" CHECK ("threads"."reply_count" between 0 and "threads"."last_position")
);
--> statement-breakpoint
CREATE TABLE "news" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"excerpt" text NOT NULL,
	"image_ids" uuid[] DEFAULT '{}' NOT NULL,
	"is_announcement" boolean DEFAULT false NOT NULL,
	"is_safety" boolean DEFAULT false NOT NULL,
	"pinned" boolean DEFAULT false NOT NULL,
	"author_id" uuid NOT NULL,
	"status" "news_status" NOT NULL,
	"published_at" timestamp (3) with time zone,
	"announced" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "news_marks" CHECK ("news"."is_announcement" or not ("news"."pinned" or "news"."is_safety")),
	CONSTRAINT "news_dated" CHECK (("news"."status" = 'published') = ("news"."published_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"category" "notify_category" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"link" text NOT NULL,
	"is_safety" boolean NOT NULL,
	"source_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	"push_due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "push_outages" (
	"platform" "push_platform" PRIMARY KEY NOT NULL,
	"since" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" "push_platform" NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"category" text NOT NULL,
	"search_name" text GENERATED ALWAYS AS (search_form(name)) STORED NOT NULL,
	"search_words" text GENERATED ALWAYS AS (search_form(name || ' ' || category || ' ' || description)) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "queue_alerts" (
	"topic" "queue_topic" NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "queue_alerts_topic_user_id_pk" PRIMARY KEY("topic","user_id")
);
--> statement-breakpoint
CREATE TABLE "request_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "request_entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"request_id" uuid NOT NULL,
	"kind" "request_entry_kind" NOT NULL,
	"author_id" uuid
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"replier_ids" uuid[] DEFAULT '{}' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"changed_by_id" uuid,
	"last_change" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"category" "request_category" NOT NULL,
	"title" text NOT NULL,
	"location" text NOT NULL,
	"description" text NOT NULL,
	"search_keys" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(tagged('w', search_words(location || ' ' || description)) || ('m' || replace(user_id::text, '-', '')))) STORED,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"urgent" boolean NOT NULL,
	"may_enter" boolean NOT NULL,
	"state" "request_state" DEFAULT 'submitted' NOT NULL,
	"assignee_id" uuid,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "requests_resolution" CHECK (("requests"."state" in ('submitted', 'in_progress')) = ("requests"."resolved_at" is null))
);
--> statement-breakpoint
CREATE TABLE "roll_call_entries" (
	"roll_call_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"room" text,
	"position" integer NOT NULL,
	"answer" "roll_call_answer",
	"note" text DEFAULT '' NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"marked_by_id" uuid,
	"board_position" integer GENERATED ALWAYS AS ("position" + case when answer = 'need_help' then 0 when answer is null then 1000000 else 2000000 end) STORED NOT NULL,
	CONSTRAINT "roll_call_entries_roll_call_id_user_id_pk" PRIMARY KEY("roll_call_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "roll_calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"message" text NOT NULL,
	"started_by_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"reminded_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "login_attempts" (
	"state" text PRIMARY KEY NOT NULL,
	"nonce" text NOT NULL,
	"verifier" text NOT NULL,
	"app_state" text NOT NULL,
	"app_challenge" text NOT NULL,
	"return_address" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "login_codes" (
	"code_digest" text PRIMARY KEY NOT NULL,
	"app_challenge" text NOT NULL,
	"identity" jsonb,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"path" text NOT NULL,
	"record_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_messages" ADD CONSTRAINT "case_messages_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_messages" ADD CONSTRAINT "case_messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_changed_by_id_users_id_fk" FOREIGN KEY ("changed_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_counsellor_id_users_id_fk" FOREIGN KEY ("counsellor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_counsellor_id_users_id_fk" FOREIGN KEY ("counsellor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_links" ADD CONSTRAINT "calendar_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signups" ADD CONSTRAINT "signups_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signups" ADD CONSTRAINT "signups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_receipt_id_files_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_changed_by_id_users_id_fk" FOREIGN KEY ("changed_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_chunks" ADD CONSTRAINT "file_chunks_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_mutes" ADD CONSTRAINT "thread_mutes_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_mutes" ADD CONSTRAINT "thread_mutes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_forum_id_forums_id_fk" FOREIGN KEY ("forum_id") REFERENCES "public"."forums"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news" ADD CONSTRAINT "news_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queue_alerts" ADD CONSTRAINT "queue_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_entries" ADD CONSTRAINT "request_entries_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_entries" ADD CONSTRAINT "request_entries_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_changed_by_id_users_id_fk" FOREIGN KEY ("changed_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_entries" ADD CONSTRAINT "roll_call_entries_roll_call_id_roll_calls_id_fk" FOREIGN KEY ("roll_call_id") REFERENCES "public"."roll_calls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_entries" ADD CONSTRAINT "roll_call_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_entries" ADD CONSTRAINT "roll_call_entries_marked_by_id_users_id_fk" FOREIGN KEY ("marked_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_calls" ADD CONSTRAINT "roll_calls_started_by_id_users_id_fk" FOREIGN KEY ("started_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email" ON "users" USING btree ("email") WHERE "users"."retired_at" is null;--> statement-breakpoint
CREATE INDEX "users_active_by_role" ON "users" USING btree ("role") WHERE "users"."active";--> statement-breakpoint
CREATE INDEX "users_by_name" ON "users" USING btree ("sort_name","id");--> statement-breakpoint
CREATE INDEX "users_search" ON "users" USING gin ("search_keys") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "audit_entries_order" ON "audit_entries" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_actor" ON "audit_entries" USING btree ("actor_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_record" ON "audit_entries" USING btree ("record_id","at","id");--> statement-breakpoint
CREATE INDEX "case_messages_thread" ON "case_messages" USING btree ("case_id","position");--> statement-breakpoint
CREATE INDEX "cases_mine" ON "cases" USING btree ("user_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "cases_by_state" ON "cases" USING btree ("state","waiting_since","id");--> statement-breakpoint
CREATE INDEX "cases_queue" ON "cases" USING btree ("waiting_since","id") WHERE "cases"."state" <> 'resolved';--> statement-breakpoint
CREATE INDEX "cases_search" ON "cases" USING gin ("search_keys") WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE UNIQUE INDEX "appointments_slot" ON "appointments" USING btree ("slot_id") WHERE "appointments"."state" <> 'cancelled';--> statement-breakpoint
CREATE INDEX "appointments_member" ON "appointments" USING btree ("user_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "appointments_counsellor" ON "appointments" USING btree ("counsellor_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "appointments_booked" ON "appointments" USING btree ("counsellor_id","starts_at","id") WHERE "appointments"."state" = 'booked';--> statement-breakpoint
CREATE INDEX "slots_open" ON "slots" USING btree ("starts_at","id") WHERE "slots"."state" = 'open';--> statement-breakpoint
CREATE INDEX "documents_by_title" ON "documents" USING btree ("sort_title","id");--> statement-breakpoint
CREATE INDEX "documents_search" ON "documents" USING gin ("search_keys") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "shifts_by_end" ON "shifts" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "events_order" ON "events" USING btree ("starts_at","id","ends_at");--> statement-breakpoint
CREATE INDEX "events_length" ON "events" USING btree (("ends_at" - "starts_at"));--> statement-breakpoint
CREATE INDEX "events_series" ON "events" USING btree ("series_id");--> statement-breakpoint
CREATE UNIQUE INDEX "signups_member" ON "signups" USING btree ("user_id","event_id");--> statement-breakpoint
CREATE INDEX "signups_order" ON "signups" USING btree ("event_id","turn");--> statement-breakpoint
CREATE INDEX "expenses_mine" ON "expenses" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "expenses_by_state" ON "expenses" USING btree ("state","submitted_at","id");--> statement-breakpoint
CREATE INDEX "expenses_submitted" ON "expenses" USING btree ("submitted_at","id");--> statement-breakpoint
CREATE INDEX "expenses_pending_count" ON "expenses" USING btree ("user_id") WHERE "expenses"."state" in ('submitted', 'approved');--> statement-breakpoint
CREATE INDEX "expenses_queue" ON "expenses" USING btree ("submitted_at","id") WHERE "expenses"."state" in ('submitted', 'approved');--> statement-breakpoint
CREATE INDEX "expenses_receipt" ON "expenses" USING btree ("receipt_id");--> statement-breakpoint
CREATE INDEX "expenses_search" ON "expenses" USING gin ("search_keys") WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "attachments_file" ON "attachments" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "files_uploader" ON "files" USING btree ("uploader_id");--> statement-breakpoint
CREATE UNIQUE INDEX "forums_name" ON "forums" USING btree (lower("name"));--> statement-breakpoint
CREATE UNIQUE INDEX "posts_order" ON "posts" USING btree ("thread_id","position");--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("created_at","id") WHERE "reports"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "reports_post" ON "reports" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "threads_feed" ON "threads" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "threads_by_forum" ON "threads" USING btree ("forum_id","last_post_at","id");--> statement-breakpoint
CREATE INDEX "news_feed" ON "news" USING btree ("pinned","published_at","id") WHERE "news"."status" = 'published';--> statement-breakpoint
CREATE INDEX "news_by_status" ON "news" USING btree ("status","updated_at","id");--> statement-breakpoint
CREATE INDEX "notifications_inbox" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_outbox" ON "notifications" USING btree ("is_safety" DESC NULLS FIRST,"push_due_at") WHERE "notifications"."push_due_at" is not null;--> statement-breakpoint
CREATE INDEX "notifications_source" ON "notifications" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "push_tokens_user" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_session" ON "push_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "request_entries_timeline" ON "request_entries" USING btree ("request_id","position");--> statement-breakpoint
CREATE INDEX "requests_mine" ON "requests" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_queue" ON "requests" USING btree ((not "urgent"),"created_at","id") WHERE "requests"."state" in ('submitted', 'in_progress');--> statement-breakpoint
CREATE INDEX "requests_open_count" ON "requests" USING btree ("user_id") WHERE "requests"."state" in ('submitted', 'in_progress');--> statement-breakpoint
CREATE INDEX "requests_opened" ON "requests" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "requests_finished" ON "requests" USING btree ("resolved_at","id");--> statement-breakpoint
CREATE INDEX "requests_to_close" ON "requests" USING btree ("resolved_at") WHERE "requests"."state" = 'resolved';--> statement-breakpoint
CREATE INDEX "requests_search" ON "requests" USING gin ("search_keys") WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "roll_call_entries_board" ON "roll_call_entries" USING btree ("roll_call_id","board_position");--> statement-breakpoint
CREATE UNIQUE INDEX "roll_calls_one_running" ON "roll_calls" USING btree ((true)) WHERE "roll_calls"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "idempotency_keys_age" ON "idempotency_keys" USING btree ("created_at");