CREATE SEQUENCE "public"."order_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 100001 CACHE 1;--> statement-breakpoint
CREATE SEQUENCE "public"."rental_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1001 CACHE 1;--> statement-breakpoint
CREATE SEQUENCE "public"."ticket_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1001 CACHE 1;--> statement-breakpoint
CREATE TABLE "farm_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"crops" text[] NOT NULL,
	"soil_type" text,
	"land_acres" double precision,
	"district" text NOT NULL,
	CONSTRAINT "farm_profiles_soil" CHECK ("farm_profiles"."soil_type" in ('alluvial', 'black', 'red', 'laterite', 'sandy', 'clay', 'other')),
	CONSTRAINT "farm_profiles_acres" CHECK ("farm_profiles"."land_acres" > 0)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"sent_at" timestamp (3) with time zone[] NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"role" text DEFAULT 'buyer' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"notifications_on" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_phone" CHECK ("users"."phone" ~ '^[+]91[6-9][0-9]{9}$'),
	CONSTRAINT "users_role" CHECK ("users"."role" in ('buyer', 'courier', 'staff')),
	CONSTRAINT "users_language" CHECK ("users"."language" in ('en', 'hi'))
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"pin" text NOT NULL,
	"line" text NOT NULL,
	"district" text NOT NULL,
	"state" text NOT NULL,
	"landmark" text,
	"is_default" boolean NOT NULL,
	CONSTRAINT "addresses_pin" CHECK ("addresses"."pin" ~ '^[1-9][0-9]{5}$'),
	CONSTRAINT "addresses_state" CHECK ("addresses"."state" in ('Andaman and Nicobar Islands', 'Andhra Pradesh', 'Arunachal Pradesh', 'Assam', 'Bihar', 'Chandigarh', 'Chhattisgarh', 'Dadra and Nagar Haveli and Daman and Diu', 'Delhi', 'Goa', 'Gujarat', 'Haryana', 'Himachal Pradesh', 'Jammu and Kashmir', 'Jharkhand', 'Karnataka', 'Kerala', 'Ladakh', 'Lakshadweep', 'Madhya Pradesh', 'Maharashtra', 'Manipur', 'Meghalaya', 'Mizoram', 'Nagaland', 'Odisha', 'Puducherry', 'Punjab', 'Rajasthan', 'Sikkim', 'Tamil Nadu', 'Telangana', 'Tripura', 'Uttar Pradesh', 'Uttarakhand', 'West Bengal'))
);
--> statement-breakpoint
CREATE TABLE "carts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"items" jsonb NOT NULL,
	"coupon_code" text,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "carts_quantities" CHECK (not jsonb_path_exists("carts"."items", '$[*] ? (@.qty < 1 || @.qty > 10)'))
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sku" text,
	"category" text NOT NULL,
	"name" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"brand" text NOT NULL,
	"maker" text NOT NULL,
	"origin_country" text NOT NULL,
	"pack_size" text NOT NULL,
	"family_key" text,
	"price_paise" bigint NOT NULL,
	"mrp_paise" bigint NOT NULL,
	"images" jsonb NOT NULL,
	"specs" jsonb NOT NULL,
	"suitable_crops" text[] NOT NULL,
	"suitable_soils" text[] NOT NULL,
	"dose_per_acre" jsonb,
	"active_ingredient" jsonb,
	"toxicity" text,
	"hsn" text,
	"gst_rate_pct" numeric(4, 2),
	"call_to_order" boolean NOT NULL,
	"active" boolean NOT NULL,
	"star_counts" integer[] DEFAULT '{0,0,0,0,0}' NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"rating" double precision GENERATED ALWAYS AS (round(rating_sum::numeric / greatest(rating_count, 1), 1)) STORED NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "products_category" CHECK ("products"."category" in ('seeds', 'fertilizers', 'pesticides', 'machinery', 'tissue_culture')),
	CONSTRAINT "products_toxicity" CHECK ("products"."toxicity" in ('red', 'yellow', 'blue', 'green')),
	CONSTRAINT "products_price" CHECK ("products"."price_paise" between 1 and "products"."mrp_paise"),
	CONSTRAINT "products_tissue_culture" CHECK ("products"."category" <> 'tissue_culture' or "products"."call_to_order"),
	CONSTRAINT "products_rating" CHECK ("products"."rating_sum" between "products"."rating_count" and 5 * "products"."rating_count")
);
--> statement-breakpoint
CREATE TABLE "sales_tally" (
	"day" date NOT NULL,
	"orders" integer NOT NULL,
	"sales_paise" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cash_collections" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"courier_id" uuid,
	"amount_paise" bigint NOT NULL,
	"collected_at" timestamp (3) with time zone NOT NULL,
	"handed_in_at" timestamp (3) with time zone,
	"received_by_id" uuid,
	CONSTRAINT "cash_collections_amount" CHECK ("cash_collections"."amount_paise" > 0)
);
--> statement-breakpoint
CREATE TABLE "unsent_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"next_check_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "faq_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"topic" jsonb NOT NULL,
	"question" jsonb NOT NULL,
	"answer" jsonb NOT NULL,
	"order" integer NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"before" text NOT NULL,
	"after" text NOT NULL,
	"reason" text,
	"note" text,
	"author_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "changes_kind" CHECK ("changes"."kind" in ('price', 'mrp', 'daily_rate', 'deposit', 'stock', 'role'))
);
--> statement-breakpoint
CREATE TABLE "product_tags" (
	"product_id" uuid NOT NULL,
	"tag" text NOT NULL,
	"category" text NOT NULL,
	"rating" double precision NOT NULL,
	"soils" text[] NOT NULL,
	CONSTRAINT "product_tags_pk" PRIMARY KEY("product_id","tag")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"record_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "document_series" (
	"series" text PRIMARY KEY NOT NULL,
	"last_serial" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tax_documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"number" text NOT NULL,
	"seller" jsonb NOT NULL,
	"place_of_supply" text NOT NULL,
	"lines" jsonb NOT NULL,
	"total_paise" bigint NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tax_documents_number_unique" UNIQUE("number"),
	CONSTRAINT "tax_documents_kind" CHECK ("tax_documents"."kind" in ('invoice', 'credit_note')),
	CONSTRAINT "tax_documents_number" CHECK (length("tax_documents"."number") <= 16),
	CONSTRAINT "tax_documents_total" CHECK ("tax_documents"."total_paise" > 0)
);
--> statement-breakpoint
CREATE TABLE "waiting_invoices" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"since" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pictures" (
	"hash" text PRIMARY KEY NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"detail" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" text NOT NULL,
	CONSTRAINT "devices_session" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"about_kind" text NOT NULL,
	"about_id" uuid NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_kind" CHECK ("notifications"."about_kind" in ('order', 'recharge', 'rental', 'ticket'))
);
--> statement-breakpoint
CREATE TABLE "offer_products" (
	"offer_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	CONSTRAINT "offer_products_pk" PRIMARY KEY("offer_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" jsonb NOT NULL,
	"banner_image" text,
	"coupon_code" text,
	"uses_per_buyer" integer,
	"discount_pct" integer NOT NULL,
	"shop_wide" boolean DEFAULT false NOT NULL,
	"is_deal_of_day" boolean DEFAULT false NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "offers_coupon_code" UNIQUE("coupon_code"),
	CONSTRAINT "offers_discount" CHECK ("offers"."discount_pct" between 1 and 90),
	CONSTRAINT "offers_period" CHECK ("offers"."starts_at" <= "offers"."ends_at"),
	CONSTRAINT "offers_deal" CHECK (not "offers"."is_deal_of_day" or "offers"."coupon_code" is null),
	CONSTRAINT "offers_uses" CHECK ("offers"."uses_per_buyer" > 0)
);
--> statement-breakpoint
CREATE TABLE "shelf_prices" (
	"product_id" uuid NOT NULL,
	"valid_from" timestamp (3) with time zone NOT NULL,
	"valid_until" timestamp (3) with time zone NOT NULL,
	"category" text NOT NULL,
	"sale_price_paise" bigint NOT NULL,
	"offer_ends_at" timestamp (3) with time zone,
	"deal_ends_at" timestamp (3) with time zone,
	"rating" double precision NOT NULL,
	"terms" "tsvector" NOT NULL,
	CONSTRAINT "shelf_prices_pk" PRIMARY KEY("product_id","valid_until")
);
--> statement-breakpoint
CREATE TABLE "order_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "order_events_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"status" text NOT NULL,
	"reason" text,
	"author_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "order_events_status" CHECK ("order_events"."status" in ('pending_payment', 'placed', 'confirmed', 'shipped', 'out_for_delivery', 'delivered', 'cancelled', 'payment_failed'))
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"order_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"name" jsonb NOT NULL,
	"pack_size" text NOT NULL,
	"image" text,
	"qty" integer NOT NULL,
	"price_paise" bigint NOT NULL,
	"sale_price_paise" bigint NOT NULL,
	"hsn" text,
	"gst_rate_pct" numeric(4, 2),
	"lot_number" text,
	CONSTRAINT "order_lines_pk" PRIMARY KEY("order_id","product_id"),
	CONSTRAINT "order_lines_qty" CHECK ("order_lines"."qty" > 0),
	CONSTRAINT "order_lines_price" CHECK ("order_lines"."sale_price_paise" between 0 and "order_lines"."price_paise")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"number" text DEFAULT 'HB' || nextval('order_numbers') NOT NULL,
	"status" text NOT NULL,
	"payment_method" text NOT NULL,
	"payment_id" uuid,
	"subtotal_paise" bigint NOT NULL,
	"discount_paise" bigint NOT NULL,
	"delivery_paise" bigint NOT NULL,
	"total_paise" bigint NOT NULL,
	"refunded_paise" bigint DEFAULT 0 NOT NULL,
	"coupon_code" text,
	"address_snapshot" jsonb NOT NULL,
	"eta_date" date NOT NULL,
	"courier_id" uuid,
	"delivery_otp" text,
	"code_misses" integer DEFAULT 0 NOT NULL,
	"by_phone" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "orders_number_unique" UNIQUE("number"),
	CONSTRAINT "orders_status" CHECK ("orders"."status" in ('pending_payment', 'placed', 'confirmed', 'shipped', 'out_for_delivery', 'delivered', 'cancelled', 'payment_failed')),
	CONSTRAINT "orders_total" CHECK ("orders"."total_paise" = "orders"."subtotal_paise" - "orders"."discount_paise" + "orders"."delivery_paise"),
	CONSTRAINT "orders_discount" CHECK ("orders"."discount_paise" between 0 and "orders"."subtotal_paise"),
	CONSTRAINT "orders_never_over_refunded" CHECK ("orders"."refunded_paise" between 0 and "orders"."total_paise"),
	CONSTRAINT "orders_payment_method" CHECK ("orders"."payment_method" in ('online', 'cod')),
	CONSTRAINT "orders_payment" CHECK (("orders"."payment_method" = 'online') = ("orders"."payment_id" is not null)),
	CONSTRAINT "orders_delivery_code" CHECK (("orders"."status" = 'out_for_delivery') = ("orders"."delivery_otp" is not null))
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"purpose" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"amount_paise" bigint NOT NULL,
	"status" text NOT NULL,
	"reference" text,
	"sheet" jsonb,
	"charge_id" text,
	"captured_paise" bigint DEFAULT 0 NOT NULL,
	"refunded_paise" bigint DEFAULT 0 NOT NULL,
	"next_check_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payments_subject" UNIQUE("subject_id"),
	CONSTRAINT "payments_reference" UNIQUE("reference"),
	CONSTRAINT "payments_purpose" CHECK ("payments"."purpose" in ('order', 'recharge')),
	CONSTRAINT "payments_status" CHECK ("payments"."status" in ('pending', 'paid', 'failed', 'late')),
	CONSTRAINT "payments_amount" CHECK ("payments"."amount_paise" > 0),
	CONSTRAINT "payments_sheet" CHECK (("payments"."reference" is null) = ("payments"."sheet" is null)),
	CONSTRAINT "payments_charge" CHECK (("payments"."status" in ('paid', 'late')) = ("payments"."charge_id" is not null)),
	CONSTRAINT "payments_paid_in_full" CHECK ("payments"."status" <> 'paid' or "payments"."captured_paise" = "payments"."amount_paise"),
	CONSTRAINT "payments_never_over_refunded" CHECK ("payments"."refunded_paise" between 0 and "payments"."captured_paise")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"purpose" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"payment_id" uuid,
	"amount_paise" bigint NOT NULL,
	"reason" text NOT NULL,
	"status" text NOT NULL,
	"provider_key" uuid NOT NULL,
	"reference" text,
	"paid_by_id" uuid,
	"stuck_at" timestamp (3) with time zone,
	"next_check_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "refunds_purpose" CHECK ("refunds"."purpose" in ('order', 'recharge')),
	CONSTRAINT "refunds_reason" CHECK ("refunds"."reason" in ('cancelled', 'late_payment', 'complaint', 'recharge_failed')),
	CONSTRAINT "refunds_status" CHECK ("refunds"."status" in ('pending', 'processed', 'failed')),
	CONSTRAINT "refunds_amount" CHECK ("refunds"."amount_paise" > 0),
	CONSTRAINT "refunds_watched" CHECK (("refunds"."status" = 'processed') = ("refunds"."stuck_at" is null)),
	CONSTRAINT "refunds_of_cash" CHECK ("refunds"."payment_id" is not null or ("refunds"."status" = 'processed' and "refunds"."reference" is not null))
);
--> statement-breakpoint
CREATE TABLE "pins" (
	"pin" text PRIMARY KEY NOT NULL,
	"areas" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "zone_prefixes" (
	"prefix" text PRIMARY KEY NOT NULL,
	"zone_id" uuid NOT NULL,
	CONSTRAINT "zone_prefixes_digits" CHECK ("zone_prefixes"."prefix" ~ '^[1-9][0-9]{0,5}$')
);
--> statement-breakpoint
CREATE TABLE "zones" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"days" integer NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "zones_days" CHECK ("zones"."days" >= 0)
);
--> statement-breakpoint
CREATE TABLE "rental_listings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"supplier_id" uuid NOT NULL,
	"equipment_type" text NOT NULL,
	"title" jsonb NOT NULL,
	"daily_rate_paise" bigint NOT NULL,
	"deposit_paise" bigint NOT NULL,
	"district" text NOT NULL,
	"images" text[] NOT NULL,
	"driver_included" boolean NOT NULL,
	"fuel_included" boolean NOT NULL,
	"active" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "rental_listings_type" CHECK ("rental_listings"."equipment_type" in ('tractor', 'rotavator', 'cultivator', 'plough', 'leveller', 'seed_drill', 'transplanter', 'weeder', 'sprayer', 'drone', 'pump', 'harvester', 'thresher', 'baler', 'trolley', 'other')),
	CONSTRAINT "rental_listings_amounts" CHECK ("rental_listings"."daily_rate_paise" > 0 and "rental_listings"."deposit_paise" >= 0)
);
--> statement-breakpoint
CREATE TABLE "rental_events" (
	"position" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "rental_events_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"rental_id" uuid NOT NULL,
	"status" text NOT NULL,
	"reason" text,
	"note" text,
	"author_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rental_events_status" CHECK ("rental_events"."status" in ('requested', 'confirmed', 'rejected', 'in_use', 'returned', 'cancelled')),
	CONSTRAINT "rental_events_reason" CHECK ("rental_events"."reason" in ('by_buyer', 'by_shop', 'days_taken', 'unanswered', 'supplier_unverified'))
);
--> statement-breakpoint
CREATE TABLE "rentals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"number" text DEFAULT 'R' || nextval('rental_numbers') NOT NULL,
	"listing_id" uuid NOT NULL,
	"status" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"days" integer NOT NULL,
	"daily_rate_paise" bigint NOT NULL,
	"deposit_paise" bigint NOT NULL,
	"total_paise" bigint NOT NULL,
	"driver_included" boolean NOT NULL,
	"fuel_included" boolean NOT NULL,
	"address_snapshot" jsonb,
	"deposit_returned_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rentals_number_unique" UNIQUE("number"),
	CONSTRAINT "rentals_status" CHECK ("rentals"."status" in ('requested', 'confirmed', 'rejected', 'in_use', 'returned', 'cancelled')),
	CONSTRAINT "rentals_days" CHECK ("rentals"."days" = "rentals"."end_date" - "rentals"."start_date" + 1),
	CONSTRAINT "rentals_length" CHECK ("rentals"."days" between 1 and 30),
	CONSTRAINT "rentals_total" CHECK ("rentals"."total_paise" = "rentals"."days" * "rentals"."daily_rate_paise" + "rentals"."deposit_paise"),
	CONSTRAINT "rentals_deposit" CHECK ("rentals"."deposit_returned_at" is null or "rentals"."status" = 'returned')
);
--> statement-breakpoint
CREATE TABLE "suppliers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"district" text NOT NULL,
	"verified" boolean NOT NULL,
	"verified_at" timestamp (3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "suppliers_verified" CHECK ("suppliers"."verified" = ("suppliers"."verified_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_stars" CHECK ("reviews"."stars" between 1 and 5),
	CONSTRAINT "reviews_length" CHECK (length("reviews"."text") <= 500)
);
--> statement-breakpoint
CREATE TABLE "search_keys" (
	"term_id" uuid PRIMARY KEY NOT NULL,
	"keys" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_terms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"term" text NOT NULL,
	"counts" jsonb NOT NULL,
	"start_key" text,
	"brand" text
);
--> statement-breakpoint
CREATE TABLE "shop_settings" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"details" jsonb NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "shop_settings_one_row" CHECK ("shop_settings"."id")
);
--> statement-breakpoint
CREATE TABLE "sms_days" (
	"day" date PRIMARY KEY NOT NULL,
	"sent" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_progress" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"stage" text NOT NULL,
	"done" integer NOT NULL,
	"total" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stock_levels" (
	"product_id" uuid PRIMARY KEY NOT NULL,
	"on_hand" integer NOT NULL,
	"held" integer DEFAULT 0 NOT NULL,
	"is_low" boolean GENERATED ALWAYS AS (on_hand <= 10) STORED NOT NULL,
	CONSTRAINT "stock_levels_never_oversold" CHECK ("stock_levels"."held" between 0 and "stock_levels"."on_hand")
);
--> statement-breakpoint
CREATE TABLE "ticket_replies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ticket_id" uuid NOT NULL,
	"text" text NOT NULL,
	"author_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"number" text DEFAULT 'T' || nextval('ticket_numbers') NOT NULL,
	"order_id" uuid,
	"rental_id" uuid,
	"problem" text NOT NULL,
	"text" text NOT NULL,
	"status" text NOT NULL,
	"refund_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"acknowledge_by" timestamp (3) with time zone NOT NULL,
	"resolve_by" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tickets_number_unique" UNIQUE("number"),
	CONSTRAINT "tickets_about_one" CHECK (num_nonnulls("tickets"."order_id", "tickets"."rental_id") = 1),
	CONSTRAINT "tickets_problem" CHECK ("tickets"."problem" in ('wrong', 'damaged', 'expired', 'late', 'other')),
	CONSTRAINT "tickets_status" CHECK ("tickets"."status" in ('open', 'acknowledged', 'closed')),
	CONSTRAINT "tickets_refund" CHECK ("tickets"."refund_id" is null or "tickets"."status" = 'closed')
);
--> statement-breakpoint
CREATE TABLE "recharges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"uic_id" uuid,
	"sealed_number" text,
	"amount_paise" bigint NOT NULL,
	"payment_id" uuid NOT NULL,
	"status" text NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"next_check_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recharges_payment" UNIQUE("payment_id"),
	CONSTRAINT "recharges_status" CHECK ("recharges"."status" in ('pending', 'success', 'failed')),
	CONSTRAINT "recharges_amount" CHECK ("recharges"."amount_paise" between 10000 and 1000000 and "recharges"."amount_paise" % 100 = 0),
	CONSTRAINT "recharges_number" CHECK (("recharges"."status" = 'pending') = ("recharges"."sealed_number" is not null)),
	CONSTRAINT "recharges_pending_has_buyer" CHECK ("recharges"."status" <> 'pending' or "recharges"."user_id" is not null),
	CONSTRAINT "recharges_paid_first" CHECK ("recharges"."status" <> 'success' or "recharges"."paid_at" is not null),
	CONSTRAINT "recharges_watched" CHECK (("recharges"."status" = 'pending' and "recharges"."paid_at" is not null) = ("recharges"."next_check_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "uics" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sealed_number" text,
	"last4" text NOT NULL,
	"balance_paise" bigint,
	"balance_at" timestamp (3) with time zone,
	CONSTRAINT "uics_last4" CHECK ("uics"."last4" ~ '^[0-9]{4}$'),
	CONSTRAINT "uics_balance_dated" CHECK (("uics"."balance_paise" is null) = ("uics"."balance_at" is null))
);
--> statement-breakpoint
ALTER TABLE "farm_profiles" ADD CONSTRAINT "farm_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "carts" ADD CONSTRAINT "carts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_collections" ADD CONSTRAINT "cash_collections_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_collections" ADD CONSTRAINT "cash_collections_courier_id_users_id_fk" FOREIGN KEY ("courier_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_collections" ADD CONSTRAINT "cash_collections_received_by_id_users_id_fk" FOREIGN KEY ("received_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unsent_codes" ADD CONSTRAINT "unsent_codes_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "changes" ADD CONSTRAINT "changes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tax_documents" ADD CONSTRAINT "tax_documents_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waiting_invoices" ADD CONSTRAINT "waiting_invoices_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offer_products" ADD CONSTRAINT "offer_products_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offer_products" ADD CONSTRAINT "offer_products_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shelf_prices" ADD CONSTRAINT "shelf_prices_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_courier_id_users_id_fk" FOREIGN KEY ("courier_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_paid_by_id_users_id_fk" FOREIGN KEY ("paid_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zone_prefixes" ADD CONSTRAINT "zone_prefixes_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rental_listings" ADD CONSTRAINT "rental_listings_supplier_id_suppliers_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."suppliers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rental_events" ADD CONSTRAINT "rental_events_rental_id_rentals_id_fk" FOREIGN KEY ("rental_id") REFERENCES "public"."rentals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rental_events" ADD CONSTRAINT "rental_events_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rentals" ADD CONSTRAINT "rentals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rentals" ADD CONSTRAINT "rentals_listing_id_rental_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."rental_listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_keys" ADD CONSTRAINT "search_keys_term_id_search_terms_id_fk" FOREIGN KEY ("term_id") REFERENCES "public"."search_terms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_progress" ADD CONSTRAINT "import_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "stock_levels_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_replies" ADD CONSTRAINT "ticket_replies_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_replies" ADD CONSTRAINT "ticket_replies_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_rental_id_rentals_id_fk" FOREIGN KEY ("rental_id") REFERENCES "public"."rentals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_refund_id_refunds_id_fk" FOREIGN KEY ("refund_id") REFERENCES "public"."refunds"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recharges" ADD CONSTRAINT "recharges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recharges" ADD CONSTRAINT "recharges_uic_id_uics_id_fk" FOREIGN KEY ("uic_id") REFERENCES "public"."uics"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recharges" ADD CONSTRAINT "recharges_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uics" ADD CONSTRAINT "uics_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_team" ON "users" USING btree ("role") WHERE "users"."role" <> 'buyer';--> statement-breakpoint
CREATE INDEX "addresses_by_user" ON "addresses" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "addresses_one_default" ON "addresses" USING btree ("user_id") WHERE "addresses"."is_default";--> statement-breakpoint
CREATE UNIQUE INDEX "products_sku" ON "products" USING btree (lower("sku"));--> statement-breakpoint
CREATE INDEX "products_by_family" ON "products" USING btree ("family_key") WHERE "products"."family_key" is not null;--> statement-breakpoint
CREATE INDEX "products_by_category" ON "products" USING btree ("category","id");--> statement-breakpoint
CREATE INDEX "products_by_text" ON "products" USING gin ((coalesce(sku, '') || ' ' || brand || ' ' || (name ->> 'en') || ' ' || coalesce(name ->> 'hi', '') || ' ' || pack_size) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "products_missing_hindi" ON "products" USING btree ("id") WHERE (products.active and coalesce(products.name ->> 'hi', '') = '');--> statement-breakpoint
CREATE INDEX "products_no_gst" ON "products" USING btree ("id") WHERE (products.active and (products.gst_rate_pct is null or products.hsn is null));--> statement-breakpoint
CREATE INDEX "products_inactive" ON "products" USING btree ("id") WHERE not active;--> statement-breakpoint
CREATE INDEX "sales_tally_by_day" ON "sales_tally" USING btree ("day");--> statement-breakpoint
CREATE INDEX "cash_collections_by_courier" ON "cash_collections" USING btree ("courier_id","collected_at");--> statement-breakpoint
CREATE INDEX "cash_collections_by_receiver" ON "cash_collections" USING btree ("received_by_id");--> statement-breakpoint
CREATE INDEX "cash_collections_in_hand" ON "cash_collections" USING btree ("courier_id") WHERE "cash_collections"."handed_in_at" is null;--> statement-breakpoint
CREATE INDEX "changes_by_subject" ON "changes" USING btree ("subject_id","id");--> statement-breakpoint
CREATE INDEX "changes_by_kind" ON "changes" USING btree ("kind","id");--> statement-breakpoint
CREATE INDEX "changes_by_author" ON "changes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "product_tags_best" ON "product_tags" USING btree ("tag","category","rating","product_id","soils");--> statement-breakpoint
CREATE INDEX "idempotency_keys_by_age" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "tax_documents_one_invoice" ON "tax_documents" USING btree ("order_id") WHERE "tax_documents"."kind" = 'invoice';--> statement-breakpoint
CREATE INDEX "tax_documents_by_order" ON "tax_documents" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "tax_documents_by_date" ON "tax_documents" USING btree ("issued_at","id");--> statement-breakpoint
CREATE INDEX "devices_by_user" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notifications_by_user" ON "notifications" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE not "notifications"."is_read";--> statement-breakpoint
CREATE INDEX "offer_products_by_product" ON "offer_products" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "offers_by_end" ON "offers" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "shelf_prices_by_price" ON "shelf_prices" USING btree ("category","sale_price_paise","product_id");--> statement-breakpoint
CREATE INDEX "shelf_prices_by_rating" ON "shelf_prices" USING btree ("category","rating","product_id");--> statement-breakpoint
CREATE INDEX "shelf_prices_by_age" ON "shelf_prices" USING btree ("category","product_id" DESC NULLS LAST);--> statement-breakpoint
CREATE INDEX "shelf_prices_by_term" ON "shelf_prices" USING gin ("terms") WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "shelf_prices_deals" ON "shelf_prices" USING btree ("deal_ends_at","product_id") WHERE "shelf_prices"."deal_ends_at" is not null;--> statement-breakpoint
CREATE INDEX "order_events_by_order" ON "order_events" USING btree ("order_id","position");--> statement-breakpoint
CREATE INDEX "order_events_by_author" ON "order_events" USING btree ("author_id") WHERE "order_events"."author_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_one_pending" ON "orders" USING btree ("user_id") WHERE "orders"."status" = 'pending_payment';--> statement-breakpoint
CREATE INDEX "orders_by_user" ON "orders" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "orders_by_address_phone" ON "orders" USING btree (("address_snapshot" ->> 'phone'),"id");--> statement-breakpoint
CREATE INDEX "orders_open" ON "orders" USING btree ("eta_date","status","id") WHERE "orders"."status" in ('placed', 'confirmed', 'shipped', 'out_for_delivery');--> statement-breakpoint
CREATE INDEX "orders_by_courier" ON "orders" USING btree ("courier_id","status") WHERE "orders"."courier_id" is not null;--> statement-breakpoint
CREATE INDEX "payments_by_user" ON "payments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "payments_to_check" ON "payments" USING btree ("next_check_at") WHERE "payments"."next_check_at" is not null;--> statement-breakpoint
CREATE INDEX "refunds_by_subject" ON "refunds" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "refunds_by_user" ON "refunds" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "refunds_by_staff" ON "refunds" USING btree ("paid_by_id");--> statement-breakpoint
CREATE INDEX "refunds_owed" ON "refunds" USING btree ("id") WHERE "refunds"."stuck_at" is not null;--> statement-breakpoint
CREATE INDEX "refunds_to_check" ON "refunds" USING btree ("next_check_at") WHERE "refunds"."next_check_at" is not null;--> statement-breakpoint
CREATE INDEX "zone_prefixes_by_zone" ON "zone_prefixes" USING btree ("zone_id");--> statement-breakpoint
CREATE INDEX "rental_listings_by_supplier" ON "rental_listings" USING btree ("supplier_id");--> statement-breakpoint
CREATE INDEX "rental_listings_by_district" ON "rental_listings" USING btree ("district","id");--> statement-breakpoint
CREATE INDEX "rental_listings_by_type" ON "rental_listings" USING btree ("equipment_type","id");--> statement-breakpoint
CREATE INDEX "rental_events_by_rental" ON "rental_events" USING btree ("rental_id","position");--> statement-breakpoint
CREATE INDEX "rental_events_by_author" ON "rental_events" USING btree ("author_id") WHERE "rental_events"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "rentals_by_user" ON "rentals" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "rentals_by_listing" ON "rentals" USING btree ("listing_id","status");--> statement-breakpoint
CREATE INDEX "rentals_by_status" ON "rentals" USING btree ("status","start_date","id");--> statement-breakpoint
CREATE INDEX "rentals_deposit_owed" ON "rentals" USING btree ("start_date","id") WHERE "rentals"."status" = 'returned' and "rentals"."deposit_paise" > 0 and "rentals"."deposit_returned_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_one_each" ON "reviews" USING btree ("user_id","product_id");--> statement-breakpoint
CREATE INDEX "reviews_by_product" ON "reviews" USING btree ("product_id","id");--> statement-breakpoint
CREATE INDEX "search_keys_by_key" ON "search_keys" USING gin ("keys" collate "C") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "search_terms_by_term" ON "search_terms" USING btree ("term" collate "C");--> statement-breakpoint
CREATE INDEX "search_terms_by_start" ON "search_terms" USING btree ("start_key" collate "C");--> statement-breakpoint
CREATE INDEX "stock_levels_low" ON "stock_levels" USING btree ("product_id") WHERE "stock_levels"."is_low";--> statement-breakpoint
CREATE INDEX "ticket_replies_by_ticket" ON "ticket_replies" USING btree ("ticket_id");--> statement-breakpoint
CREATE INDEX "ticket_replies_by_author" ON "ticket_replies" USING btree ("author_id");--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_one_waiting" ON "tickets" USING btree (coalesce(tickets.order_id, tickets.rental_id)) WHERE tickets.status <> 'closed';--> statement-breakpoint
CREATE INDEX "tickets_waiting" ON "tickets" USING btree ("id") WHERE tickets.status <> 'closed';--> statement-breakpoint
CREATE INDEX "tickets_by_user" ON "tickets" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "recharges_by_user" ON "recharges" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "recharges_by_card" ON "recharges" USING btree ("uic_id");--> statement-breakpoint
CREATE INDEX "recharges_to_check" ON "recharges" USING btree ("next_check_at") WHERE "recharges"."next_check_at" is not null;--> statement-breakpoint
CREATE INDEX "uics_by_user" ON "uics" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "uics_one_each" ON "uics" USING btree ("user_id") WHERE "uics"."sealed_number" is not null;