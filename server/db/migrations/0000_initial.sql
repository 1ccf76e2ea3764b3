CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"device_name" text NOT NULL,
	"opened_by" uuid,
	"pin_id" uuid,
	"generation" integer DEFAULT 0 NOT NULL,
	"worked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"destination_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"guesses" integer DEFAULT 0 NOT NULL,
	"used" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"email" text,
	"former_phone" text,
	"holder_id" uuid,
	"seat" integer DEFAULT 0 NOT NULL,
	"profile_count" integer DEFAULT 0 NOT NULL,
	"pin_id" uuid,
	"pin_hash" text,
	"paused_until" timestamp (3) with time zone,
	"role" text,
	"name" text DEFAULT '' NOT NULL,
	"country" text,
	"home_country" text,
	"grade" integer,
	"lmd_level" text,
	"target_exam" text,
	"language" text NOT NULL,
	"a11y" jsonb DEFAULT '{"largeText":false,"highContrast":false,"audio":false,"extraTime":false}'::jsonb NOT NULL,
	"edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"credit_balance" integer DEFAULT 0 NOT NULL,
	"earnings" integer DEFAULT 0 NOT NULL,
	"referral_code" text NOT NULL,
	"sync_seq" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"active_at" timestamp (3) with time zone NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"deletion_requested_at" timestamp (3) with time zone,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_referralCode_unique" UNIQUE("referral_code"),
	CONSTRAINT "credits_not_negative" CHECK ("users"."credit_balance" >= 0),
	CONSTRAINT "earnings_not_negative" CHECK ("users"."earnings" >= 0)
);
--> statement-breakpoint
CREATE TABLE "coach_exchanges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "coach_exchanges_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"question" text NOT NULL,
	"answer" text NOT NULL,
	"outcome" text NOT NULL,
	"sources" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "generations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"request_id" text NOT NULL,
	"status" text NOT NULL,
	"cost" integer NOT NULL,
	"free_counter" text,
	"deadline" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_generation_per_request" UNIQUE("user_id","request_id")
);
--> statement-breakpoint
CREATE TABLE "studio_sets" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"language" text NOT NULL,
	"cards" jsonb NOT NULL,
	"questions" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "studio_sets_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "thread_members" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "thread_members_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"read_seq" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "thread_members_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"thread_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"id" text NOT NULL,
	"sender_id" uuid,
	"staff_id" uuid,
	"sender_name" text NOT NULL,
	"body" text NOT NULL,
	"file_key" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "messages_thread_id_seq_pk" PRIMARY KEY("thread_id","seq"),
	CONSTRAINT "one_message_per_id" UNIQUE("thread_id","id")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "socket_io_attachments_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"owner_id" uuid,
	"staff_id" uuid,
	"module_id" text,
	"school_id" uuid,
	"code" text,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"waiting_since" timestamp (3) with time zone,
	"open" boolean DEFAULT false NOT NULL,
	CONSTRAINT "threads_schoolId_unique" UNIQUE("school_id"),
	CONSTRAINT "threads_code_unique" UNIQUE("code"),
	CONSTRAINT "one_tutoring_thread" UNIQUE("owner_id","staff_id","module_id")
);
--> statement-breakpoint
CREATE TABLE "credit_txns" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "credit_txns_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" text NOT NULL,
	"request_id" text,
	"module_title" text,
	"store_transaction_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_movement_per_request" UNIQUE("user_id","request_id","reason")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"transaction_id" text NOT NULL,
	"product_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"credits" integer NOT NULL,
	"finished_at" timestamp (3) with time zone,
	"refunded_at" timestamp (3) with time zone,
	CONSTRAINT "purchases_store_transaction_id_pk" PRIMARY KEY("store","transaction_id")
);
--> statement-breakpoint
CREATE TABLE "unlocks" (
	"id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"credits" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "unlocks_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "earning_txns" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "earning_txns_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"currency" text NOT NULL,
	"reason" text NOT NULL,
	"source_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_movement_per_source" UNIQUE("reason","source_id")
);
--> statement-breakpoint
CREATE TABLE "payout_clearances" (
	"identity" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "referrals" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "referrals_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"referrer_id" uuid NOT NULL,
	"invitee_id" uuid,
	"status" text DEFAULT 'signed_up' NOT NULL,
	"reward" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"qualified_at" timestamp (3) with time zone,
	CONSTRAINT "referrals_inviteeId_unique" UNIQUE("invitee_id")
);
--> statement-breakpoint
CREATE TABLE "used_contacts" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "withdrawals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "withdrawals_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"request_id" text NOT NULL,
	"amount" integer NOT NULL,
	"currency" text NOT NULL,
	"country" text NOT NULL,
	"operator" text NOT NULL,
	"msisdn" text NOT NULL,
	"status" text DEFAULT 'requested' NOT NULL,
	"automatic" boolean DEFAULT false NOT NULL,
	"operator_reference" text,
	"failure_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"approved_by" uuid,
	"approved_at" timestamp (3) with time zone,
	"checked_at" timestamp (3) with time zone,
	"owner_deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "one_withdrawal_per_request" UNIQUE("user_id","request_id"),
	CONSTRAINT "amount_is_positive" CHECK ("withdrawals"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"kind" text NOT NULL,
	"vae_item_id" text
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"school_id" uuid,
	"student_number" text,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"digest" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"discard_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" text PRIMARY KEY NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "articles_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" text NOT NULL,
	"sector" text,
	"country" text,
	"deadline" date,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"words" "tsvector" NOT NULL,
	"fr" jsonb NOT NULL,
	"en" jsonb
);
--> statement-breakpoint
CREATE TABLE "offer_counts" (
	"sector" text NOT NULL,
	"deadline" date NOT NULL,
	"offers" integer NOT NULL,
	CONSTRAINT "offer_counts_sector_deadline_pk" PRIMARY KEY("sector","deadline")
);
--> statement-breakpoint
CREATE TABLE "path_steps" (
	"id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"edit_times" jsonb NOT NULL,
	"track_id" text,
	"title" text NOT NULL,
	"order" double precision NOT NULL,
	"done" boolean DEFAULT false NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "path_steps_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "saved_items" (
	"id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"edit_times" jsonb NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"saved" boolean NOT NULL,
	CONSTRAINT "saved_items_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sectors" (
	"id" text PRIMARY KEY NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sectors_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" jsonb NOT NULL,
	"summary" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vae_checks" (
	"id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"edit_times" jsonb NOT NULL,
	"done" boolean NOT NULL,
	CONSTRAINT "vae_checks_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"quiz_id" text NOT NULL,
	"version" integer NOT NULL,
	"answers" jsonb NOT NULL,
	"score" integer NOT NULL,
	"duration_sec" integer NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "attempts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "completions" (
	"id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"completed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "completions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "exam_dates" (
	"country" text NOT NULL,
	"exam" text NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "exam_dates_country_exam_pk" PRIMARY KEY("country","exam")
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"item_id" text NOT NULL,
	"right" boolean NOT NULL,
	"reviewed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "marking_keys" (
	"module_id" text NOT NULL,
	"version" integer NOT NULL,
	"quiz_id" text NOT NULL,
	"paid" boolean NOT NULL,
	"questions" jsonb NOT NULL,
	CONSTRAINT "marking_keys_quiz_id_version_pk" PRIMARY KEY("quiz_id","version")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"module_id" text NOT NULL,
	"key" text NOT NULL,
	"mime" text NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "media_module_id_key_pk" PRIMARY KEY("module_id","key")
);
--> statement-breakpoint
CREATE TABLE "modules" (
	"id" text PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"credit_cost" integer NOT NULL,
	"listing" jsonb NOT NULL,
	"outline" jsonb NOT NULL,
	"fingerprint" text NOT NULL,
	"retired" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "packs" (
	"module_id" text NOT NULL,
	"version" integer NOT NULL,
	"gzip" "bytea" NOT NULL,
	"brotli" "bytea" NOT NULL,
	CONSTRAINT "packs_module_id_version_pk" PRIMARY KEY("module_id","version")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"subject_id" text NOT NULL,
	"thread_id" uuid,
	"reason" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"resolved" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_report_per_subject" UNIQUE NULLS NOT DISTINCT("user_id","thread_id","subject_id")
);
--> statement-breakpoint
CREATE TABLE "attendance" (
	"school_id" uuid NOT NULL,
	"student_number" text NOT NULL,
	"date" date NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "attendance_school_id_student_number_date_pk" PRIMARY KEY("school_id","student_number","date")
);
--> statement-breakpoint
CREATE TABLE "parent_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "parent_links_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"school_id" uuid NOT NULL,
	"student_number" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"parent_id" uuid,
	"status" text NOT NULL,
	"code_hash" text NOT NULL,
	CONSTRAINT "parent_links_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "report_cards" (
	"school_id" uuid NOT NULL,
	"student_number" text NOT NULL,
	"year" text NOT NULL,
	"term" text NOT NULL,
	"subjects" jsonb NOT NULL,
	"average" double precision,
	"scale" double precision NOT NULL,
	"rank" integer,
	"class_size" integer,
	"remark" text,
	"file_key" uuid,
	CONSTRAINT "report_cards_school_id_student_number_year_term_pk" PRIMARY KEY("school_id","student_number","year","term")
);
--> statement-breakpoint
CREATE TABLE "school_documents" (
	"school_id" uuid NOT NULL,
	"student_number" text NOT NULL,
	"reference" text NOT NULL,
	"title" text NOT NULL,
	"kind" text NOT NULL,
	"file_key" uuid NOT NULL,
	CONSTRAINT "school_documents_school_id_student_number_reference_pk" PRIMARY KEY("school_id","student_number","reference")
);
--> statement-breakpoint
CREATE TABLE "school_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "school_links_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"school_id" uuid NOT NULL,
	"student_number" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"claim_code" text NOT NULL,
	"rejection_reason" text,
	"linked_at" timestamp (3) with time zone,
	CONSTRAINT "one_link_per_school" UNIQUE("user_id","school_id")
);
--> statement-breakpoint
CREATE TABLE "schools" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "schools_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"code" text NOT NULL,
	"country" text NOT NULL,
	"key_hash" text NOT NULL,
	CONSTRAINT "schools_code_unique" UNIQUE("code"),
	CONSTRAINT "schools_keyHash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "student_cards" (
	"school_id" uuid NOT NULL,
	"student_number" text NOT NULL,
	"name" text NOT NULL,
	"class_name" text NOT NULL,
	"valid_until" date NOT NULL,
	"file_key" uuid,
	CONSTRAINT "student_cards_school_id_student_number_pk" PRIMARY KEY("school_id","student_number")
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"key" text PRIMARY KEY NOT NULL,
	"uses" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"succeeded_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"staff_id" uuid NOT NULL,
	"action" text NOT NULL,
	"user_id" uuid,
	"detail" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "staff_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sync_receipts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "sync_receipts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "enrolments" (
	"id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "enrolments_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "tutor_slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"module_id" text NOT NULL,
	"tutor_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"minutes" integer NOT NULL,
	"booked_by" uuid
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_exchanges" ADD CONSTRAINT "coach_exchanges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "generations" ADD CONSTRAINT "generations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "studio_sets" ADD CONSTRAINT "studio_sets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unlocks" ADD CONSTRAINT "unlocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_referrer_id_users_id_fk" FOREIGN KEY ("referrer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_invitee_id_users_id_fk" FOREIGN KEY ("invitee_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "used_contacts" ADD CONSTRAINT "used_contacts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "withdrawals" ADD CONSTRAINT "withdrawals_approved_by_staff_id_fk" FOREIGN KEY ("approved_by") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_id_files_id_fk" FOREIGN KEY ("id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "path_steps" ADD CONSTRAINT "path_steps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_items" ADD CONSTRAINT "saved_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vae_checks" ADD CONSTRAINT "vae_checks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "completions" ADD CONSTRAINT "completions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "marking_keys" ADD CONSTRAINT "marking_keys_module_id_modules_id_fk" FOREIGN KEY ("module_id") REFERENCES "public"."modules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_module_id_modules_id_fk" FOREIGN KEY ("module_id") REFERENCES "public"."modules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packs" ADD CONSTRAINT "packs_module_id_modules_id_fk" FOREIGN KEY ("module_id") REFERENCES "public"."modules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_parent_id_users_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_cards" ADD CONSTRAINT "report_cards_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "school_documents" ADD CONSTRAINT "school_documents_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "school_links" ADD CONSTRAINT "school_links_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "school_links" ADD CONSTRAINT "school_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "student_cards" ADD CONSTRAINT "student_cards_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_receipts" ADD CONSTRAINT "sync_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrolments" ADD CONSTRAINT "enrolments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tutor_slots" ADD CONSTRAINT "tutor_slots_module_id_modules_id_fk" FOREIGN KEY ("module_id") REFERENCES "public"."modules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tutor_slots" ADD CONSTRAINT "tutor_slots_tutor_id_staff_id_fk" FOREIGN KEY ("tutor_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tutor_slots" ADD CONSTRAINT "tutor_slots_booked_by_users_id_fk" FOREIGN KEY ("booked_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_opened_by_index" ON "sessions" USING btree ("opened_by") WHERE "sessions"."opened_by" is not null;--> statement-breakpoint
CREATE INDEX "sign_in_codes_destination_hash_index" ON "sign_in_codes" USING btree ("destination_hash");--> statement-breakpoint
CREATE INDEX "users_holder_id_index" ON "users" USING btree ("holder_id") WHERE "users"."holder_id" is not null;--> statement-breakpoint
CREATE INDEX "users_deletion_requested_at_index" ON "users" USING btree ("deletion_requested_at") WHERE "users"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "users_former_phone_index" ON "users" USING btree ("former_phone") WHERE "users"."former_phone" is not null;--> statement-breakpoint
CREATE INDEX "coach_exchanges_user_id_number_index" ON "coach_exchanges" USING btree ("user_id","number");--> statement-breakpoint
CREATE INDEX "generations_deadline_index" ON "generations" USING btree ("deadline") WHERE status = 'running';--> statement-breakpoint
CREATE INDEX "studio_sets_user_id_seq_index" ON "studio_sets" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "thread_members_user_id_index" ON "thread_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "messages_sender_id_index" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_support_thread" ON "threads" USING btree ("owner_id") WHERE kind = 'support';--> statement-breakpoint
CREATE INDEX "threads_kind_waiting_since_index" ON "threads" USING btree ("kind","waiting_since") WHERE open;--> statement-breakpoint
CREATE INDEX "credit_txns_user_id_id_index" ON "credit_txns" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_store_index" ON "purchases" USING btree ("store") WHERE "purchases"."finished_at" is null;--> statement-breakpoint
CREATE INDEX "unlocks_user_id_seq_index" ON "unlocks" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "earning_txns_user_id_index" ON "earning_txns" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "referrals_referrer_id_id_index" ON "referrals" USING btree ("referrer_id","id");--> statement-breakpoint
CREATE INDEX "used_contacts_user_id_index" ON "used_contacts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "used_contacts_expires_at_index" ON "used_contacts" USING btree ("expires_at") WHERE "used_contacts"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "withdrawals_user_id_number_index" ON "withdrawals" USING btree ("user_id","number");--> statement-breakpoint
CREATE INDEX "withdrawals_msisdn_index" ON "withdrawals" USING btree ("msisdn");--> statement-breakpoint
CREATE INDEX "numbers_to_forget" ON "withdrawals" USING btree ("id") WHERE (owner_deleted and msisdn <> '');--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_withdrawal" ON "withdrawals" USING btree ("user_id") WHERE status in ('requested', 'processing');--> statement-breakpoint
CREATE INDEX "documents_user_id_index" ON "documents" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "files_owner_id_index" ON "files" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "files_school_id_student_number_index" ON "files" USING btree ("school_id","student_number");--> statement-breakpoint
CREATE INDEX "files_discard_at_index" ON "files" USING btree ("discard_at") WHERE "files"."discard_at" is not null;--> statement-breakpoint
CREATE INDEX "articles_number_index" ON "articles" USING btree ("number");--> statement-breakpoint
CREATE INDEX "articles_type_number_index" ON "articles" USING btree ("type","number");--> statement-breakpoint
CREATE INDEX "articles_words_index" ON "articles" USING gin ("words") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "articles_sector_type_number_index" ON "articles" USING btree ("sector","type","number");--> statement-breakpoint
CREATE INDEX "articles_country_number_type_sector_index" ON "articles" USING btree ("country","number","type","sector");--> statement-breakpoint
CREATE INDEX "guides" ON "articles" USING btree ("id") WHERE "articles"."deadline" is null;--> statement-breakpoint
CREATE INDEX "path_steps_user_id_seq_index" ON "path_steps" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "saved_items_user_id_seq_index" ON "saved_items" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "vae_checks_user_id_seq_index" ON "vae_checks" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "attempts_user_id_seq_index" ON "attempts" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "completions_user_id_seq_index" ON "completions" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "reviews_user_id_seq_index" ON "reviews" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "reports_kind_created_at_index" ON "reports" USING btree ("kind","created_at") WHERE not resolved;--> statement-breakpoint
CREATE INDEX "reports_thread_id_index" ON "reports" USING btree ("thread_id");--> statement-breakpoint
CREATE INDEX "parent_links_parent_id_index" ON "parent_links" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "parent_links_school_id_student_number_index" ON "parent_links" USING btree ("school_id","student_number");--> statement-breakpoint
CREATE UNIQUE INDEX "one_account_per_student" ON "school_links" USING btree ("school_id","student_number") WHERE status = 'linked';--> statement-breakpoint
CREATE INDEX "school_links_school_id_number_index" ON "school_links" USING btree ("school_id","number");--> statement-breakpoint
CREATE INDEX "audit_entries_user_id_index" ON "audit_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "enrolments_user_id_seq_index" ON "enrolments" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "tutor_slots_module_id_starts_at_index" ON "tutor_slots" USING btree ("module_id","starts_at");--> statement-breakpoint
CREATE INDEX "tutor_slots_tutor_id_starts_at_index" ON "tutor_slots" USING btree ("tutor_id","starts_at");--> statement-breakpoint
CREATE INDEX "tutor_slots_booked_by_index" ON "tutor_slots" USING btree ("booked_by");