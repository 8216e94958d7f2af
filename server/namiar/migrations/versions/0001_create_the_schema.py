"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE SEQUENCE tender_revisions")
    op.create_table(
        "backfill_checkpoints",
        sa.Column("publication_date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("publication_date", name=op.f("pk_backfill_checkpoints")),
    )
    op.create_table(
        "corrections",
        sa.Column("notice_number", sa.Text(), nullable=False),
        sa.Column("tender_id", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("previous_deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("new_deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("bid_security_required", sa.Boolean(), nullable=True),
        sa.Column("bid_security_text", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("notice_number", name=op.f("pk_corrections")),
    )
    op.create_index(op.f("ix_corrections_tender_id"), "corrections", ["tender_id"], unique=False)
    op.create_table(
        "daily_import_state",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("last_read_date", sa.Date(), nullable=False),
        sa.Column("succeeded_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_daily_import_state")),
    )
    op.create_table(
        "daily_runs",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_daily_runs")),
    )
    op.create_table(
        "failed_notices",
        sa.Column("record_id", sa.Text(), nullable=False),
        sa.Column(
            "notice_type",
            sa.Enum(
                "ContractNotice",
                "NoticeUpdateNotice",
                "TenderResultNotice",
                name="noticetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("publication_date", sa.Text(), nullable=False),
        sa.Column("error_message", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("record_id", name=op.f("pk_failed_notices")),
    )
    op.create_table(
        "lot_results",
        sa.Column("procedure_id", sa.Text(), nullable=False),
        sa.Column("lot_number", sa.Integer(), nullable=False),
        sa.Column("tender_id", sa.Text(), nullable=True),
        sa.Column("cited_tender_id", sa.Text(), nullable=True),
        sa.Column("notice_number", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "awarded", "cancelled", "undecided", name="lotoutcome", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("main_cpv_code", sa.Text(), nullable=True),
        sa.Column("offer_count", sa.Integer(), nullable=True),
        sa.Column("winning_price_pln", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("winner_name", sa.Text(), nullable=True),
        sa.Column(
            "procedure_hash",
            sa.BigInteger(),
            sa.Computed("hashtextextended(procedure_id, 0)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "float_price_pln",
            sa.Double(),
            sa.Computed("winning_price_pln", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "awarded_cpv_prefix",
            sa.Text(),
            sa.Computed(
                "CASE WHEN outcome = 'awarded' AND winning_price_pln > 0 "
                "THEN substr(main_cpv_code, 1, 5) END",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("procedure_id", "lot_number", name=op.f("pk_lot_results")),
    )
    op.create_index(
        op.f("ix_lot_results_awarded_cpv_prefix_published_at"),
        "lot_results",
        ["awarded_cpv_prefix", "published_at"],
        unique=False,
        postgresql_include=["procedure_hash", "offer_count", "float_price_pln"],
    )
    op.create_index(
        op.f("ix_lot_results_cited_tender_id"), "lot_results", ["cited_tender_id"], unique=False
    )
    op.create_index(op.f("ix_lot_results_tender_id"), "lot_results", ["tender_id"], unique=False)
    op.create_table(
        "magic_links",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("pl", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_magic_links")),
    )
    op.create_index(op.f("ix_magic_links_email"), "magic_links", ["email"], unique=False)
    op.create_table(
        "tenders",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("notice_number", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("procedure_id", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("scope", sa.Text(), nullable=False),
        sa.Column(
            "order_type",
            sa.Enum(
                "works", "supplies", "services", name="ordertype", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("authority_name", sa.Text(), nullable=False),
        sa.Column("authority_city", sa.Text(), nullable=True),
        sa.Column(
            "voivodeship",
            sa.Enum(
                "PL02",
                "PL04",
                "PL06",
                "PL08",
                "PL10",
                "PL12",
                "PL14",
                "PL16",
                "PL18",
                "PL20",
                "PL22",
                "PL24",
                "PL26",
                "PL28",
                "PL30",
                "PL32",
                name="voivodeship",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "procedure_type",
            sa.Enum(
                "basic_without_negotiation",
                "basic_with_optional_negotiation",
                "basic_with_negotiation",
                "innovation_partnership",
                "other",
                name="proceduretype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("original_deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("value_pln", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("main_cpv_code", sa.Text(), nullable=True),
        sa.Column("cpv_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("bid_security_required", sa.Boolean(), nullable=False),
        sa.Column("bid_security_pln", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("criteria", postgresql.JSONB(), nullable=False),
        sa.Column("lots", postgresql.JSONB(), nullable=False),
        sa.Column("duration", postgresql.JSONB(), nullable=True),
        sa.Column("participation_conditions", sa.Text(), nullable=True),
        sa.Column("required_documents", postgresql.JSONB(), nullable=False),
        sa.Column("other_terms", postgresql.JSONB(), nullable=False),
        sa.Column("performance_bond_required", sa.Boolean(), nullable=False),
        sa.Column("offer_validity", postgresql.JSONB(), nullable=True),
        sa.Column("procedure_url", sa.Text(), nullable=True),
        sa.Column("notice_url", sa.Text(), nullable=False),
        sa.Column("raw_hash", sa.Text(), nullable=False),
        sa.Column("lot_count", sa.Integer(), nullable=False),
        sa.Column("secured_lot_count", sa.Integer(), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "revision",
            sa.BigInteger(),
            server_default=sa.text("nextval('tender_revisions')"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tenders")),
    )
    op.create_index(op.f("ix_tenders_deadline_at"), "tenders", ["deadline_at"], unique=False)
    op.create_index(op.f("ix_tenders_procedure_id"), "tenders", ["procedure_id"], unique=False)
    op.create_index(op.f("ix_tenders_revision"), "tenders", ["revision"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("email_verified", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("pl", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "company_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("keywords", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("excluded_keywords", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("cpv_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("regions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("small_firm_threshold_pln", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_company_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_company_profiles")),
    )
    op.create_table(
        "daily_quotas",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("quota_date", sa.Date(), nullable=False),
        sa.Column("used", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_daily_quotas_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "quota_date", name=op.f("pk_daily_quotas")),
    )
    op.create_table(
        "entitlements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("free", "standard", name="planname", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "past_due",
                "cancelled",
                name="entitlementstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("current_period_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_entitlements")),
    )
    op.create_table(
        "explanation_quotas",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("quota_date", sa.Date(), nullable=False),
        sa.Column("used", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_explanation_quotas_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "quota_date", name=op.f("pk_explanation_quotas")),
    )
    op.create_table(
        "explanations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("tender_id", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("pl", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("tender_revision", sa.BigInteger(), nullable=False),
        sa.Column("content", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["tender_id"], ["tenders.id"], name=op.f("fk_explanations_tender_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_explanations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "tender_id", "language", name=op.f("pk_explanations")),
    )
    op.create_table(
        "match_pushes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("match_count", sa.Integer(), nullable=False),
        sa.Column("is_claimed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_match_pushes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_match_pushes")),
    )
    op.create_index(
        "ix_match_pushes_unclaimed",
        "match_pushes",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_claimed"),
    )
    op.create_table(
        "matches",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("tender_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("score", sa.SmallInteger(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("matched_on", sa.Date(), nullable=False),
        sa.Column("visible", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["tender_id"], ["tenders.id"], name=op.f("fk_matches_tender_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_matches_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "tender_id", name=op.f("pk_matches")),
    )
    op.create_index(
        "ix_matches_hidden",
        "matches",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT visible"),
    )
    op.create_table(
        "matching_states",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("matched_revision", sa.BigInteger(), nullable=False),
        sa.Column("check_request_count", sa.Integer(), nullable=False),
        sa.Column("is_check_queued", sa.Boolean(), nullable=False),
        sa.Column("check_leased_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checked_on", sa.Date(), nullable=True),
        sa.Column("checked_after_revision", sa.BigInteger(), nullable=False),
        sa.Column("checked_tender_count", sa.Integer(), nullable=False),
        sa.Column("is_recheck_offered", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_matching_states_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_matching_states")),
    )
    op.create_index(
        "ix_matching_states_queued",
        "matching_states",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("is_check_queued"),
    )
    op.create_table(
        "paid_scores",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("input_hash", sa.Text(), nullable=False),
        sa.Column("tender_id", sa.Text(), nullable=False),
        sa.Column("score", sa.SmallInteger(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("scored_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["tender_id"], ["tenders.id"], name=op.f("fk_paid_scores_tender_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_paid_scores_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "input_hash", name=op.f("pk_paid_scores")),
    )
    op.create_table(
        "processed_edits",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("edit_id", sa.Uuid(), nullable=False),
        sa.Column(
            "rejection_code",
            sa.Enum(
                "invalid_request",
                "invalid_email",
                "password_too_short",
                "password_too_long",
                "profile_empty",
                "invalid_cpv_code",
                "checklist_full",
                "unauthenticated",
                "wrong_credentials",
                "wrong_current_password",
                "not_found",
                "method_not_allowed",
                "email_already_registered",
                "magic_link_invalid",
                "magic_link_expired",
                "magic_link_used",
                "body_too_large",
                "rate_limited",
                "explanation_limit_reached",
                "internal_error",
                "ai_unavailable",
                "mail_unavailable",
                "push_unavailable",
                "database_unavailable",
                name="errorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("processed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_processed_edits_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "edit_id", name=op.f("pk_processed_edits")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("rule_name", sa.Text(), nullable=False),
        sa.Column("subject_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_rate_limit_counters_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("rule_name", "subject_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_email"), "rate_limit_counters", ["email"], unique=False
    )
    op.create_index(
        op.f("ix_rate_limit_counters_user_id"), "rate_limit_counters", ["user_id"], unique=False
    )
    op.create_table(
        "tender_changes",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("tender_id", sa.Text(), nullable=False),
        sa.Column("notice_number", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "deadline_moved",
                "corrected",
                "cancelled",
                "result_published",
                name="changekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("previous_deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("new_deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["tender_id"],
            ["tenders.id"],
            name=op.f("fk_tender_changes_tender_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tender_changes")),
        sa.UniqueConstraint(
            "tender_id",
            "notice_number",
            "kind",
            name=op.f("uq_tender_changes_tender_id_notice_number_kind"),
        ),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("password_reset_allowed_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "workspace_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("tender_id", sa.Text(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum(
                "considering", "preparing", "submitted", name="stage", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("reminders_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.Column("is_opened", sa.Boolean(), nullable=False),
        sa.Column("last_read_change_id", sa.BigInteger(), nullable=False),
        sa.Column("checklist_items", postgresql.JSONB(), nullable=False),
        sa.Column("edit_times", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["tender_id"], ["tenders.id"], name=op.f("fk_workspace_entries_tender_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_workspace_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "tender_id", name=op.f("pk_workspace_entries")),
    )
    op.create_table(
        "push_devices",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_push_devices_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_devices")),
        sa.UniqueConstraint("session_id", name=op.f("uq_push_devices_session_id")),
    )


def downgrade() -> None:
    op.drop_table("push_devices")
    op.drop_table("workspace_entries")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("tender_changes")
    op.drop_index(op.f("ix_rate_limit_counters_user_id"), table_name="rate_limit_counters")
    op.drop_index(op.f("ix_rate_limit_counters_email"), table_name="rate_limit_counters")
    op.drop_table("rate_limit_counters")
    op.drop_table("processed_edits")
    op.drop_table("paid_scores")
    op.drop_index(
        "ix_matching_states_queued",
        table_name="matching_states",
        postgresql_where=sa.text("is_check_queued"),
    )
    op.drop_table("matching_states")
    op.drop_index(
        "ix_matches_hidden", table_name="matches", postgresql_where=sa.text("NOT visible")
    )
    op.drop_table("matches")
    op.drop_index(
        "ix_match_pushes_unclaimed",
        table_name="match_pushes",
        postgresql_where=sa.text("NOT is_claimed"),
    )
    op.drop_table("match_pushes")
    op.drop_table("explanations")
    op.drop_table("explanation_quotas")
    op.drop_table("entitlements")
    op.drop_table("daily_quotas")
    op.drop_table("company_profiles")
    op.drop_table("users")
    op.drop_index(op.f("ix_tenders_revision"), table_name="tenders")
    op.drop_index(op.f("ix_tenders_procedure_id"), table_name="tenders")
    op.drop_index(op.f("ix_tenders_deadline_at"), table_name="tenders")
    op.drop_table("tenders")
    op.drop_index(op.f("ix_magic_links_email"), table_name="magic_links")
    op.drop_table("magic_links")
    op.drop_index(op.f("ix_lot_results_tender_id"), table_name="lot_results")
    op.drop_index(op.f("ix_lot_results_cited_tender_id"), table_name="lot_results")
    op.drop_index(
        op.f("ix_lot_results_awarded_cpv_prefix_published_at"),
        table_name="lot_results",
        postgresql_include=["procedure_hash", "offer_count", "float_price_pln"],
    )
    op.drop_table("lot_results")
    op.drop_table("failed_notices")
    op.drop_table("daily_runs")
    op.drop_table("daily_import_state")
    op.drop_index(op.f("ix_corrections_tender_id"), table_name="corrections")
    op.drop_table("corrections")
    op.drop_table("backfill_checkpoints")
    op.execute("DROP SEQUENCE tender_revisions")
