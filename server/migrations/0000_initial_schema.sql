CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android', 'web');--> statement-breakpoint
CREATE TYPE "public"."member_status" AS ENUM('active', 'suspended', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."hiding_cause" AS ENUM('reports', 'moderator');--> statement-breakpoint
CREATE TYPE "public"."item_category" AS ENUM('clothes', 'shoes', 'bags', 'kids', 'toys', 'furniture', 'homeware', 'electronics', 'sports', 'other');--> statement-breakpoint
CREATE TYPE "public"."item_condition" AS ENUM('new', 'like_new', 'good', 'worn');--> statement-breakpoint
CREATE TYPE "public"."item_status" AS ENUM('active', 'paused', 'matched', 'swapped', 'hidden', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."match_status" AS ENUM('open', 'swapped', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."swipe_direction" AS ENUM('want', 'pass');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('spam', 'offensive', 'prohibited_item', 'no_show', 'asking_for_money', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'dismissed', 'actioned');--> statement-breakpoint
CREATE TABLE "deleted_accounts" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"session_id" text NOT NULL,
	"push_handle" text,
	"platform" "device_platform" NOT NULL,
	"signed_in_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "devices_session_id_unique" UNIQUE("session_id"),
	CONSTRAINT "devices_push_handle_unique" UNIQUE("push_handle")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"display_name" text,
	"avatar_key" text,
	"country" text,
	"currency" text,
	"lat" double precision,
	"lng" double precision,
	"city" text,
	"radius_km" integer DEFAULT 25 NOT NULL,
	"is_moderator" boolean DEFAULT false NOT NULL,
	"status" "member_status" DEFAULT 'active' NOT NULL,
	"notify_on_match" boolean DEFAULT true NOT NULL,
	"notify_on_message" boolean DEFAULT true NOT NULL,
	"last_active_at" timestamp with time zone DEFAULT now() NOT NULL,
	"is_idle" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "members_email_unique" UNIQUE("email"),
	CONSTRAINT "members_email_check" CHECK ((email is null) = (status = 'deleted')),
	CONSTRAINT "members_display_name_check" CHECK (char_length("members"."display_name") between 2 and 30),
	CONSTRAINT "members_radius_check" CHECK ("members"."radius_km" between 5 and 200)
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"challenge" text NOT NULL,
	"member_id" uuid,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"credential_id" text PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cities" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"region_code" text,
	"country" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"population" integer NOT NULL,
	"search_text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deck_cells" (
	"id" integer PRIMARY KEY NOT NULL,
	"value_mask" integer NOT NULL,
	"category_mask" integer NOT NULL,
	"x" double precision NOT NULL,
	"y" double precision NOT NULL,
	"z" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"photo_key" text,
	"title" text NOT NULL,
	"category" "item_category" NOT NULL,
	"condition" "item_condition" NOT NULL,
	"description" text,
	"value" integer NOT NULL,
	"currency" text NOT NULL,
	"type_id" text,
	"ai_title" text,
	"ai_category" "item_category",
	"ai_value" integer,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"cell_id" integer NOT NULL,
	"deck_tier" smallint NOT NULL,
	"status" "item_status" DEFAULT 'active' NOT NULL,
	"hidden_by" "hiding_cause",
	"restored_status" "item_status",
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "items_photo_key_unique" UNIQUE("photo_key"),
	CONSTRAINT "items_client_id_unique" UNIQUE("owner_id","client_id"),
	CONSTRAINT "items_title_check" CHECK (char_length("items"."title") between 3 and 60),
	CONSTRAINT "items_description_check" CHECK (char_length("items"."description") between 0 and 500),
	CONSTRAINT "items_value_check" CHECK ("items"."value" between 1 and 1000000),
	CONSTRAINT "items_photo_check" CHECK ((photo_key is null) = (status = 'deleted')),
	CONSTRAINT "items_hidden_check" CHECK (status <> 'hidden' or (hidden_by, restored_status) is not null)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"key" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"thumb_hash" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"is_attached" boolean DEFAULT false NOT NULL,
	"suggestion" jsonb,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_a_id" uuid NOT NULL,
	"item_a_id" uuid,
	"member_b_id" uuid NOT NULL,
	"item_b_id" uuid,
	"status" "match_status" DEFAULT 'open' NOT NULL,
	"is_writable" boolean DEFAULT true NOT NULL,
	"swapped_by_a" boolean DEFAULT false NOT NULL,
	"swapped_by_b" boolean DEFAULT false NOT NULL,
	"seen_by_a" boolean DEFAULT false NOT NULL,
	"seen_by_b" boolean DEFAULT false NOT NULL,
	"opened_by_a" boolean DEFAULT false NOT NULL,
	"opened_by_b" boolean DEFAULT false NOT NULL,
	"unread_count_a" integer DEFAULT 0 NOT NULL,
	"unread_count_b" integer DEFAULT 0 NOT NULL,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"last_activity_at" timestamp with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"closed_at" timestamp with time zone,
	CONSTRAINT "matches_members_check" CHECK (member_a_id <> member_b_id),
	CONSTRAINT "matches_items_check" CHECK (status <> 'open' or (item_a_id, item_b_id) is not null),
	CONSTRAINT "matches_closed_check" CHECK ((status = 'open') = (closed_at is null)),
	CONSTRAINT "matches_swapped_check" CHECK ((status = 'swapped') = (swapped_by_a and swapped_by_b)),
	CONSTRAINT "matches_writable_check" CHECK (status <> 'cancelled' or not is_writable)
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"match_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"body" text,
	"sent_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "messages_pkey" PRIMARY KEY("match_id","sequence"),
	CONSTRAINT "messages_client_id_unique" UNIQUE("sender_id","match_id","client_id"),
	CONSTRAINT "messages_body_check" CHECK (char_length("messages"."body") between 1 and 1000)
);
--> statement-breakpoint
CREATE TABLE "open_match_items" (
	"item_id" uuid PRIMARY KEY NOT NULL,
	"match_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "swipe_receipts" (
	"swiper_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"expires_at" timestamp with time zone DEFAULT now() + interval '90 days' NOT NULL,
	CONSTRAINT "swipe_receipts_pkey" PRIMARY KEY("swiper_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "swipes" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"swiper_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"direction" "swipe_direction" NOT NULL,
	"item_value" integer NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "swipes_pkey" PRIMARY KEY("swiper_id","item_id"),
	CONSTRAINT "swipes_owner_check" CHECK (swiper_id <> owner_id)
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_pkey" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_members_check" CHECK (blocker_id <> blocked_id)
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"target_member_id" uuid NOT NULL,
	"target_item_id" uuid,
	"reason" "report_reason" NOT NULL,
	"note" text,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reports_note_check" CHECK (char_length("reports"."note") between 0 and 500)
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_photo_key_photos_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."photos"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_member_a_id_members_id_fk" FOREIGN KEY ("member_a_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_item_a_id_items_id_fk" FOREIGN KEY ("item_a_id") REFERENCES "public"."items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_member_b_id_members_id_fk" FOREIGN KEY ("member_b_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_item_b_id_items_id_fk" FOREIGN KEY ("item_b_id") REFERENCES "public"."items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_members_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swipe_receipts" ADD CONSTRAINT "swipe_receipts_swiper_id_members_id_fk" FOREIGN KEY ("swiper_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swipes" ADD CONSTRAINT "swipes_swiper_id_members_id_fk" FOREIGN KEY ("swiper_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swipes" ADD CONSTRAINT "swipes_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_members_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_members_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_members_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_member_id_members_id_fk" FOREIGN KEY ("target_member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_item_id_items_id_fk" FOREIGN KEY ("target_item_id") REFERENCES "public"."items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_member_index" ON "devices" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "members_activity_index" ON "members" USING btree ("last_active_at") WHERE not is_idle;--> statement-breakpoint
CREATE INDEX "passkeys_member_index" ON "passkeys" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "cities_country_index" ON "cities" USING btree ("country");--> statement-breakpoint
CREATE INDEX "cities_position_index" ON "cities" USING gist (point(lng, lat));--> statement-breakpoint
CREATE INDEX "deck_cells_covering_index" ON "deck_cells" USING btree ("id","value_mask","category_mask","x","y","z");--> statement-breakpoint
CREATE INDEX "items_deck_index" ON "items" USING btree ("cell_id","deck_tier","id","owner_id","category","value","currency") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "items_type_index" ON "items" USING btree ("type_id","currency","created_at") WHERE type_id is not null;--> statement-breakpoint
CREATE INDEX "photos_owner_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "photos_unattached_index" ON "photos" USING btree ("created_at") WHERE not is_attached;--> statement-breakpoint
CREATE INDEX "matches_member_a_index" ON "matches" USING btree ("member_a_id");--> statement-breakpoint
CREATE INDEX "matches_member_b_index" ON "matches" USING btree ("member_b_id");--> statement-breakpoint
CREATE INDEX "matches_item_a_index" ON "matches" USING btree ("item_a_id");--> statement-breakpoint
CREATE INDEX "matches_item_b_index" ON "matches" USING btree ("item_b_id");--> statement-breakpoint
CREATE INDEX "swipe_receipts_expiry_index" ON "swipe_receipts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "swipes_item_index" ON "swipes" USING btree ("item_id","direction","swiper_id","item_value");--> statement-breakpoint
CREATE INDEX "swipes_incoming_want_index" ON "swipes" USING btree ("owner_id","swiper_id","item_id") WHERE direction = 'want';--> statement-breakpoint
CREATE INDEX "swipes_outgoing_want_index" ON "swipes" USING btree ("swiper_id","created_at","item_id") WHERE direction = 'want';--> statement-breakpoint
CREATE INDEX "blocks_blocked_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open_item_unique" ON "reports" USING btree ("target_item_id","reporter_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "reports_queue_index" ON "reports" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_reporter_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_target_member_index" ON "reports" USING btree ("target_member_id");--> statement-breakpoint
CREATE INDEX "reports_target_item_index" ON "reports" USING btree ("target_item_id");