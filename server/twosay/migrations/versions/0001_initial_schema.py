"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "badges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("rule_key", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column(
            "color",
            sa.Enum(
                "rose",
                "violet",
                "blue",
                "green",
                "amber",
                "coral",
                name="badgecolor",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("name_tr", sa.Text(), nullable=False),
        sa.Column("description_en", sa.Text(), nullable=False),
        sa.Column("description_tr", sa.Text(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("imported_hash", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_badges")),
        sa.UniqueConstraint("code", name=op.f("uq_badges_code")),
    )
    op.create_table(
        "bank_revision",
        sa.Column("revision", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("revision", name=op.f("pk_bank_revision")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("hit_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "tr", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("attempts_left", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "traits",
        sa.Column("tag", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("name_tr", sa.Text(), nullable=False),
        sa.Column("low_pole_en", sa.Text(), nullable=False),
        sa.Column("low_pole_tr", sa.Text(), nullable=False),
        sa.Column("high_pole_en", sa.Text(), nullable=False),
        sa.Column("high_pole_tr", sa.Text(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("imported_hash", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "false OR (coalesce(btrim(high_pole_en), '') <> '' AND coalesce(btrim(high_pole_tr), '') <> '')",
            name=op.f("ck_traits_high_pole_required"),
        ),
        sa.CheckConstraint(
            "false OR (coalesce(btrim(low_pole_en), '') <> '' AND coalesce(btrim(low_pole_tr), '') <> '')",
            name=op.f("ck_traits_low_pole_required"),
        ),
        sa.CheckConstraint(
            "false OR (coalesce(btrim(name_en), '') <> '' AND coalesce(btrim(name_tr), '') <> '')",
            name=op.f("ck_traits_name_required"),
        ),
        sa.PrimaryKeyConstraint("tag", name=op.f("pk_traits")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "tr", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "theme_id",
            sa.Enum(
                "rose",
                "midnight",
                "ocean",
                "sunset",
                "forest",
                "custom",
                name="themeid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("custom_color", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("premium_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("transferred_purchase_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("disclaimer_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("socket_ids", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("push_token", name=op.f("uq_auth_sessions_push_token")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "coach_conversations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("dialogue_state", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("quota_used_count", sa.Integer(), nullable=False),
        sa.Column("quota_date", sa.Date(), nullable=False),
        sa.Column("quota_resets_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_coach_conversations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_coach_conversations")),
    )
    op.create_table(
        "couples",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_a_id", sa.Uuid(), nullable=False),
        sa.Column("user_b_id", sa.Uuid(), nullable=False),
        sa.Column("invitation_code", sa.String(length=6), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("badges_evaluated_on", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("user_a_id <> user_b_id", name=op.f("ck_couples_distinct_users")),
        sa.ForeignKeyConstraint(
            ["user_a_id"], ["users.id"], name=op.f("fk_couples_user_a_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_b_id"], ["users.id"], name=op.f("fk_couples_user_b_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_couples")),
        sa.UniqueConstraint("user_a_id", name=op.f("uq_couples_user_a_id")),
        sa.UniqueConstraint("user_b_id", name=op.f("uq_couples_user_b_id")),
    )
    op.create_table(
        "invitations",
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.String(length=6), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["inviter_id"], ["users.id"], name=op.f("fk_invitations_inviter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("inviter_id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("code", name=op.f("uq_invitations_code")),
    )
    op.create_table(
        "platform_identities",
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="identityprovider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_platform_identities_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_platform_identities")),
    )
    op.create_index(
        op.f("ix_platform_identities_user_id"), "platform_identities", ["user_id"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("note", "customQuiz", name="reportkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_reports_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_author_id"), "reports", ["author_id"], unique=False)
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column(
            "store",
            sa.Enum(
                "app_store", "play_store", "operator", name="store", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("provider_ref", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("weekly", "monthly", "yearly", name="plan", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "past_due",
                "canceled",
                "expired",
                name="subscriptionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("period_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store", "provider_ref", name=op.f("pk_subscriptions")),
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "couple_badges",
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("badge_id", sa.Uuid(), nullable=False),
        sa.Column("unlocked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unseen_user_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["badge_id"], ["badges.id"], name=op.f("fk_couple_badges_badge_id")
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("fk_couple_badges_couple_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("couple_id", "badge_id", name=op.f("pk_couple_badges")),
    )
    op.create_table(
        "couple_members",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("fk_couple_members_couple_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_couple_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_couple_members")),
    )
    op.create_index(
        op.f("ix_couple_members_couple_id"), "couple_members", ["couple_id"], unique=False
    )
    op.create_table(
        "quizzes",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("slug", sa.Text(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("swipe", "category", "custom", name="quizkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("position", sa.Integer(), server_default="1000", nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("title_tr", sa.Text(), nullable=False),
        sa.Column("description_en", sa.Text(), nullable=True),
        sa.Column("description_tr", sa.Text(), nullable=True),
        sa.Column("label_a_en", sa.Text(), nullable=False),
        sa.Column("label_a_tr", sa.Text(), nullable=False),
        sa.Column("label_b_en", sa.Text(), nullable=False),
        sa.Column("label_b_tr", sa.Text(), nullable=False),
        sa.Column("heading_a_en", sa.Text(), nullable=True),
        sa.Column("heading_a_tr", sa.Text(), nullable=True),
        sa.Column("heading_b_en", sa.Text(), nullable=True),
        sa.Column("heading_b_tr", sa.Text(), nullable=True),
        sa.Column("poster_url", sa.Text(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("couple_id", sa.Uuid(), nullable=True),
        sa.Column("is_retired", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("imported_hash", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(kind = 'custom') = (couple_id IS NOT NULL)", name=op.f("ck_quizzes_custom_has_couple")
        ),
        sa.CheckConstraint(
            "(kind = 'custom') = (slug IS NULL)", name=op.f("ck_quizzes_slug_required")
        ),
        sa.CheckConstraint(
            "coalesce(heading_a_en, heading_a_tr) IS NULL OR (coalesce(btrim(heading_a_en), '') <> '' AND coalesce(btrim(heading_a_tr), '') <> '')",
            name=op.f("ck_quizzes_heading_a_required"),
        ),
        sa.CheckConstraint(
            "coalesce(heading_b_en, heading_b_tr) IS NULL OR (coalesce(btrim(heading_b_en), '') <> '' AND coalesce(btrim(heading_b_tr), '') <> '')",
            name=op.f("ck_quizzes_heading_b_required"),
        ),
        sa.CheckConstraint(
            "false OR (coalesce(btrim(label_a_en), '') <> '' AND coalesce(btrim(label_a_tr), '') <> '')",
            name=op.f("ck_quizzes_label_a_required"),
        ),
        sa.CheckConstraint(
            "false OR (coalesce(btrim(label_b_en), '') <> '' AND coalesce(btrim(label_b_tr), '') <> '')",
            name=op.f("ck_quizzes_label_b_required"),
        ),
        sa.CheckConstraint(
            "false OR (coalesce(btrim(title_en), '') <> '' AND coalesce(btrim(title_tr), '') <> '')",
            name=op.f("ck_quizzes_title_required"),
        ),
        sa.CheckConstraint(
            "kind = 'custom' OR (coalesce(btrim(description_en), '') <> '' AND coalesce(btrim(description_tr), '') <> '')",
            name=op.f("ck_quizzes_description_required"),
        ),
        sa.CheckConstraint(
            "kind IN ('swipe', 'category', 'custom')", name=op.f("ck_quizzes_known_kind")
        ),
        sa.CheckConstraint(
            "starts_with(poster_url, 'https://')", name=op.f("ck_quizzes_poster_url_is_https")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_quizzes_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_quizzes_couple_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quizzes")),
        sa.UniqueConstraint("slug", name=op.f("uq_quizzes_slug")),
    )
    op.create_index(op.f("ix_quizzes_author_id"), "quizzes", ["author_id"], unique=False)
    op.create_index(op.f("ix_quizzes_couple_id"), "quizzes", ["couple_id"], unique=False)
    op.create_table(
        "streak_days",
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("streak_length", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_streak_days_couple_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "day", name=op.f("pk_streak_days")),
    )
    op.create_table(
        "questions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("quiz_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=True),
        sa.Column("is_custom", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("position", sa.Integer(), server_default="1000", nullable=False),
        sa.Column("trait_tag", sa.Text(), nullable=True),
        sa.Column(
            "high_pole_choice",
            sa.Enum("A", "B", name="choice", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("text_en", sa.Text(), nullable=False),
        sa.Column("text_tr", sa.Text(), nullable=False),
        sa.Column("subject_en", sa.Text(), nullable=True),
        sa.Column("subject_tr", sa.Text(), nullable=True),
        sa.Column("feedback_a_en", sa.Text(), nullable=True),
        sa.Column("feedback_a_tr", sa.Text(), nullable=True),
        sa.Column("feedback_b_en", sa.Text(), nullable=True),
        sa.Column("feedback_b_tr", sa.Text(), nullable=True),
        sa.Column("discussion_prompt_en", sa.Text(), nullable=True),
        sa.Column("discussion_prompt_tr", sa.Text(), nullable=True),
        sa.Column("is_retired", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("imported_hash", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "false OR (coalesce(btrim(text_en), '') <> '' AND coalesce(btrim(text_tr), '') <> '')",
            name=op.f("ck_questions_text_required"),
        ),
        sa.CheckConstraint(
            "is_custom OR (coalesce(btrim(discussion_prompt_en), '') <> '' AND coalesce(btrim(discussion_prompt_tr), '') <> '')",
            name=op.f("ck_questions_discussion_prompt_required"),
        ),
        sa.CheckConstraint(
            "is_custom OR (coalesce(btrim(feedback_a_en), '') <> '' AND coalesce(btrim(feedback_a_tr), '') <> '')",
            name=op.f("ck_questions_feedback_a_required"),
        ),
        sa.CheckConstraint(
            "is_custom OR (coalesce(btrim(feedback_b_en), '') <> '' AND coalesce(btrim(feedback_b_tr), '') <> '')",
            name=op.f("ck_questions_feedback_b_required"),
        ),
        sa.CheckConstraint(
            "is_custom OR (coalesce(btrim(subject_en), '') <> '' AND coalesce(btrim(subject_tr), '') <> '')",
            name=op.f("ck_questions_subject_required"),
        ),
        sa.CheckConstraint(
            "is_custom OR coalesce(high_pole_choice, '') IN ('A', 'B')",
            name=op.f("ck_questions_high_pole_choice_required"),
        ),
        sa.CheckConstraint(
            "greatest(length(text_en), length(text_tr)) <= 140",
            name=op.f("ck_questions_text_length"),
        ),
        sa.CheckConstraint("is_custom OR key IS NOT NULL", name=op.f("ck_questions_key_required")),
        sa.CheckConstraint(
            "is_custom OR trait_tag IS NOT NULL", name=op.f("ck_questions_trait_tag_required")
        ),
        sa.ForeignKeyConstraint(
            ["quiz_id"], ["quizzes.id"], name=op.f("fk_questions_quiz_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["trait_tag"], ["traits.tag"], name=op.f("fk_questions_trait_tag")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
        sa.UniqueConstraint("key", name=op.f("uq_questions_key")),
    )
    op.create_index(op.f("ix_questions_quiz_id"), "questions", ["quiz_id"], unique=False)
    op.create_table(
        "quiz_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("quiz_id", sa.Uuid(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=True),
        sa.Column("initiator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "solo",
                "couple",
                "guess",
                "custom",
                "daily",
                name="sessionmode",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "inProgress",
                "waitingPartner",
                "complete",
                "expired",
                name="sessionstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("question_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("question_count", sa.Integer(), nullable=False),
        sa.Column("match_count", sa.Integer(), nullable=True),
        sa.Column("daily_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(mode = 'daily') = (daily_date IS NOT NULL)",
            name=op.f("ck_quiz_sessions_daily_has_date"),
        ),
        sa.CheckConstraint(
            "(mode = 'solo') = (couple_id IS NULL)", name=op.f("ck_quiz_sessions_shared_has_couple")
        ),
        sa.CheckConstraint(
            "(state = 'complete') = (completed_at IS NOT NULL)",
            name=op.f("ck_quiz_sessions_complete_has_time"),
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("fk_quiz_sessions_couple_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["initiator_id"],
            ["users.id"],
            name=op.f("fk_quiz_sessions_initiator_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["quiz_id"], ["quizzes.id"], name=op.f("fk_quiz_sessions_quiz_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quiz_sessions")),
    )
    op.create_index(
        "ix_quiz_sessions_expiry",
        "quiz_sessions",
        ["closes_at"],
        unique=False,
        postgresql_where=sa.text("state IN ('pending', 'inProgress', 'waitingPartner')"),
    )
    op.create_index(
        "ix_quiz_sessions_inbox", "quiz_sessions", ["couple_id", "closes_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_quiz_sessions_initiator_id"), "quiz_sessions", ["initiator_id"], unique=False
    )
    op.create_index(op.f("ix_quiz_sessions_quiz_id"), "quiz_sessions", ["quiz_id"], unique=False)
    op.create_index(
        "uq_quiz_sessions_daily",
        "quiz_sessions",
        ["couple_id", "daily_date"],
        unique=True,
        postgresql_where=sa.text("daily_date IS NOT NULL"),
    )
    op.create_index(
        "uq_quiz_sessions_open_couple",
        "quiz_sessions",
        ["couple_id", "quiz_id"],
        unique=True,
        postgresql_where=sa.text(
            "mode = 'couple' AND state IN ('pending', 'inProgress', 'waitingPartner')"
        ),
    )
    op.create_index(
        "uq_quiz_sessions_open_guess",
        "quiz_sessions",
        ["couple_id", "quiz_id", "initiator_id"],
        unique=True,
        postgresql_where=sa.text(
            "mode = 'guess' AND state IN ('pending', 'inProgress', 'waitingPartner')"
        ),
    )
    op.create_table(
        "coach_messages",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "coach", name="coachrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("blocks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("quick_replies", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("quiz_session_id", sa.Uuid(), nullable=True),
        sa.Column("couple_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("fk_coach_messages_couple_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["quiz_session_id"],
            ["quiz_sessions.id"],
            name=op.f("fk_coach_messages_quiz_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_coach_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_coach_messages")),
    )
    op.create_index(
        op.f("ix_coach_messages_couple_id"), "coach_messages", ["couple_id"], unique=False
    )
    op.create_index(
        op.f("ix_coach_messages_quiz_session_id"),
        "coach_messages",
        ["quiz_session_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_coach_messages_user_id_sequence_number"),
        "coach_messages",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "mismatches",
        sa.Column("quiz_session_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("is_guess", sa.Boolean(), nullable=False),
        sa.Column("resolving_session_id", sa.Uuid(), nullable=True),
        sa.Column("discussed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_mismatches_couple_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["quiz_session_id"],
            ["quiz_sessions.id"],
            name=op.f("fk_mismatches_quiz_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("quiz_session_id", "question_id", name=op.f("pk_mismatches")),
    )
    op.create_index(
        op.f("ix_mismatches_couple_id_created_at"),
        "mismatches",
        ["couple_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_mismatches_couple_id_question_id"),
        "mismatches",
        ["couple_id", "question_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_mismatches_resolving_session_id"),
        "mismatches",
        ["resolving_session_id"],
        unique=False,
    )
    op.create_table(
        "participants",
        sa.Column("quiz_session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("choice_a_count", sa.Integer(), nullable=False),
        sa.Column("choice_b_count", sa.Integer(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("result_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("quiz_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "solo",
                "couple",
                "guess",
                "custom",
                "daily",
                name="sessionmode",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["quiz_session_id"],
            ["quiz_sessions.id"],
            name=op.f("fk_participants_quiz_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_participants_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("quiz_session_id", "user_id", name=op.f("pk_participants")),
    )
    op.create_index(
        "ix_participants_hidden",
        "participants",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("hidden_at IS NOT NULL"),
    )
    op.create_index(
        "ix_participants_history",
        "participants",
        ["user_id", "completed_at", "quiz_session_id"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NOT NULL AND hidden_at IS NULL"),
    )
    op.create_index(
        "ix_participants_history_by_mode",
        "participants",
        ["user_id", "mode", "completed_at", "quiz_session_id"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NOT NULL AND hidden_at IS NULL"),
    )
    op.create_index(
        "ix_participants_recent", "participants", ["user_id", "quiz_id", "created_at"], unique=False
    )
    op.create_table(
        "answers",
        sa.Column("quiz_session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column(
            "choice", sa.Enum("A", "B", name="choice", native_enum=False, length=32), nullable=False
        ),
        sa.Column("is_guess", sa.Boolean(), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["questions.id"],
            name=op.f("fk_answers_question_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["quiz_session_id", "user_id"],
            ["participants.quiz_session_id", "participants.user_id"],
            name=op.f("fk_answers_quiz_session_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "quiz_session_id", "user_id", "question_id", name=op.f("pk_answers")
        ),
    )
    op.create_index(
        op.f("ix_answers_question_id_user_id"), "answers", ["question_id", "user_id"], unique=False
    )
    op.create_table(
        "feedback",
        sa.Column("quiz_session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "tr", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "source",
            sa.Enum("model", "fallback", name="feedbacksource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_provisional", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["quiz_session_id", "user_id"],
            ["participants.quiz_session_id", "participants.user_id"],
            name=op.f("fk_feedback_quiz_session_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("quiz_session_id", "user_id", "language", name=op.f("pk_feedback")),
    )
    op.create_index(op.f("ix_feedback_user_id"), "feedback", ["user_id"], unique=False)
    op.create_table(
        "notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("quiz_session_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_notes_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["quiz_session_id", "question_id"],
            ["mismatches.quiz_session_id", "mismatches.question_id"],
            name=op.f("fk_notes_quiz_session_id_question_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notes")),
    )
    op.create_index(op.f("ix_notes_author_id"), "notes", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_notes_quiz_session_id_question_id"),
        "notes",
        ["quiz_session_id", "question_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_notes_quiz_session_id_question_id"), table_name="notes")
    op.drop_index(op.f("ix_notes_author_id"), table_name="notes")
    op.drop_table("notes")
    op.drop_index(op.f("ix_feedback_user_id"), table_name="feedback")
    op.drop_table("feedback")
    op.drop_index(op.f("ix_answers_question_id_user_id"), table_name="answers")
    op.drop_table("answers")
    op.drop_index("ix_participants_recent", table_name="participants")
    op.drop_index(
        "ix_participants_history_by_mode",
        table_name="participants",
        postgresql_where=sa.text("completed_at IS NOT NULL AND hidden_at IS NULL"),
    )
    op.drop_index(
        "ix_participants_history",
        table_name="participants",
        postgresql_where=sa.text("completed_at IS NOT NULL AND hidden_at IS NULL"),
    )
    op.drop_index(
        "ix_participants_hidden",
        table_name="participants",
        postgresql_where=sa.text("hidden_at IS NOT NULL"),
    )
    op.drop_table("participants")
    op.drop_index(op.f("ix_mismatches_resolving_session_id"), table_name="mismatches")
    op.drop_index(op.f("ix_mismatches_couple_id_question_id"), table_name="mismatches")
    op.drop_index(op.f("ix_mismatches_couple_id_created_at"), table_name="mismatches")
    op.drop_table("mismatches")
    op.drop_index(op.f("ix_coach_messages_user_id_sequence_number"), table_name="coach_messages")
    op.drop_index(op.f("ix_coach_messages_quiz_session_id"), table_name="coach_messages")
    op.drop_index(op.f("ix_coach_messages_couple_id"), table_name="coach_messages")
    op.drop_table("coach_messages")
    op.drop_index(
        "uq_quiz_sessions_open_guess",
        table_name="quiz_sessions",
        postgresql_where=sa.text(
            "mode = 'guess' AND state IN ('pending', 'inProgress', 'waitingPartner')"
        ),
    )
    op.drop_index(
        "uq_quiz_sessions_open_couple",
        table_name="quiz_sessions",
        postgresql_where=sa.text(
            "mode = 'couple' AND state IN ('pending', 'inProgress', 'waitingPartner')"
        ),
    )
    op.drop_index(
        "uq_quiz_sessions_daily",
        table_name="quiz_sessions",
        postgresql_where=sa.text("daily_date IS NOT NULL"),
    )
    op.drop_index(op.f("ix_quiz_sessions_quiz_id"), table_name="quiz_sessions")
    op.drop_index(op.f("ix_quiz_sessions_initiator_id"), table_name="quiz_sessions")
    op.drop_index("ix_quiz_sessions_inbox", table_name="quiz_sessions")
    op.drop_index(
        "ix_quiz_sessions_expiry",
        table_name="quiz_sessions",
        postgresql_where=sa.text("state IN ('pending', 'inProgress', 'waitingPartner')"),
    )
    op.drop_table("quiz_sessions")
    op.drop_index(op.f("ix_questions_quiz_id"), table_name="questions")
    op.drop_table("questions")
    op.drop_table("streak_days")
    op.drop_index(op.f("ix_quizzes_couple_id"), table_name="quizzes")
    op.drop_index(op.f("ix_quizzes_author_id"), table_name="quizzes")
    op.drop_table("quizzes")
    op.drop_index(op.f("ix_couple_members_couple_id"), table_name="couple_members")
    op.drop_table("couple_members")
    op.drop_table("couple_badges")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_author_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_platform_identities_user_id"), table_name="platform_identities")
    op.drop_table("platform_identities")
    op.drop_table("invitations")
    op.drop_table("couples")
    op.drop_table("coach_conversations")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("traits")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_counters")
    op.drop_table("bank_revision")
    op.drop_table("badges")
