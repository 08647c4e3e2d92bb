"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("sign_in_codes_pkey")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "plan",
            sa.Enum("free", "pro", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("plan_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("monthly_credits", sa.Integer(), nullable=False),
        sa.Column("pack_credits", sa.Integer(), nullable=False),
        sa.Column("credit_cycle_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("credits_reset_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("storage_bytes", sa.BigInteger(), nullable=False),
        sa.Column("sync_cursor", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "monthly_credits >= 0 AND pack_credits >= 0", name=op.f("users_credits_check")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
    )
    op.create_index(
        op.f("ix_users_email"),
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("auth_sessions_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("auth_sessions_pkey")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "collections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_cursor", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("collections_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("collections_pkey")),
    )
    op.create_index(
        op.f("ix_collections_user_id_sync_cursor"),
        "collections",
        ["user_id", "sync_cursor"],
        unique=False,
    )
    op.create_table(
        "credit_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "monthly_reset",
                "plan_change",
                "purchase",
                "grant",
                "answer",
                "refund",
                name="creditreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("monthly_delta", sa.Integer(), nullable=False),
        sa.Column("pack_delta", sa.Integer(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("credit_entries_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("credit_entries_pkey")),
    )
    op.create_index(
        op.f("ix_credit_entries_message_id"), "credit_entries", ["message_id"], unique=False
    )
    op.create_index(
        op.f("ix_credit_entries_user_id_id"), "credit_entries", ["user_id", "id"], unique=False
    )
    op.create_table(
        "drafts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("citations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("base_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("conflict_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_cursor", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("drafts_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("drafts_pkey")),
    )
    op.create_index(
        op.f("ix_drafts_user_id_sync_cursor"), "drafts", ["user_id", "sync_cursor"], unique=False
    )
    op.create_table(
        "identities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="identityprovider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("refresh_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("identities_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("identities_pkey")),
        sa.UniqueConstraint("provider", "subject", name=op.f("identities_provider_subject_key")),
    )
    op.create_index(op.f("ix_identities_user_id"), "identities", ["user_id"], unique=False)
    op.create_table(
        "library_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("imported_count", sa.Integer(), nullable=False),
        sa.Column("skipped_count", sa.Integer(), nullable=False),
        sa.Column("skipped_entries", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("library_imports_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("library_imports_pkey")),
    )
    op.create_index(
        op.f("ix_library_imports_user_id_created_at"),
        "library_imports",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("subscription", "credits", name="purchasekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("credits", sa.Integer(), nullable=True),
        sa.Column("store_transaction_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("purchases_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("purchases_pkey")),
        sa.UniqueConstraint(
            "store_transaction_id", name=op.f("purchases_store_transaction_id_key")
        ),
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("question", "passage", name="threadpurpose", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("scope", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_cursor", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("threads_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("threads_pkey")),
    )
    op.create_index(
        op.f("ix_threads_user_id_sync_cursor"), "threads", ["user_id", "sync_cursor"], unique=False
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("authors", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "structured_authors",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("venue", sa.Text(), nullable=True),
        sa.Column("volume", sa.Text(), nullable=True),
        sa.Column("pages", sa.Text(), nullable=True),
        sa.Column("doi", sa.Text(), nullable=True),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("citation_key", sa.Text(), nullable=True),
        sa.Column("is_retracted", sa.Boolean(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("has_bibliographic_record", sa.Boolean(), nullable=False),
        sa.Column("extracted_title", sa.Text(), nullable=True),
        sa.Column("lookup_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "upload",
                "scan",
                "link",
                "search",
                "import",
                name="documentsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("import_id", sa.Uuid(), nullable=True),
        sa.Column("abstract", sa.Text(), nullable=True),
        sa.Column("pdf_urls", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("match_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("upload_file_name", sa.Text(), nullable=True),
        sa.Column("collection_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=True),
        sa.Column("file_version", sa.Integer(), nullable=False),
        sa.Column("file_size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("original_file_key", sa.Text(), nullable=True),
        sa.Column("file_sha256", sa.Text(), nullable=True),
        sa.Column("text_sha256", sa.Text(), nullable=True),
        sa.Column(
            "file_origin",
            sa.Enum(
                "upload",
                "download",
                "article",
                "abstract",
                name="fileorigin",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_abstract_only", sa.Boolean(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("page_labels", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("thumbnail_jpeg", sa.LargeBinary(), nullable=True),
        sa.Column(
            "processing",
            sa.Enum(
                "queued",
                "uploading",
                "indexing",
                "ready",
                "failed",
                name="processingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=True),
        sa.Column("failure_code", sa.Text(), nullable=True),
        sa.Column("ocr_pages", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("has_outdated_highlights", sa.Boolean(), nullable=False),
        sa.Column(
            "pending_step",
            sa.Enum("fetch", "index", "ocr", name="processingstep", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("claim_id", sa.Uuid(), nullable=True),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("sync_cursor", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["import_id"], ["library_imports.id"], name=op.f("documents_import_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("documents_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("documents_pkey")),
    )
    op.create_index(op.f("ix_documents_file_key"), "documents", ["file_key"], unique=False)
    op.create_index(
        op.f("ix_documents_has_outdated_highlights"),
        "documents",
        ["has_outdated_highlights"],
        unique=False,
        postgresql_where=sa.text("has_outdated_highlights"),
    )
    op.create_index(op.f("ix_documents_import_id"), "documents", ["import_id"], unique=False)
    op.create_index(
        op.f("ix_documents_lookup_due_at"),
        "documents",
        ["lookup_due_at"],
        unique=False,
        postgresql_where=sa.text("lookup_due_at IS NOT NULL AND deleted_at IS NULL"),
    )
    op.create_index(
        op.f("ix_documents_original_file_key"), "documents", ["original_file_key"], unique=False
    )
    op.create_index(
        op.f("ix_documents_pending_step"),
        "documents",
        ["pending_step"],
        unique=False,
        postgresql_where=sa.text("pending_step IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_documents_user_id_file_sha256"),
        "documents",
        ["user_id", "file_sha256"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_user_id_sync_cursor"),
        "documents",
        ["user_id", "sync_cursor"],
        unique=False,
    )
    op.create_table(
        "draft_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("draft_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("citations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["draft_id"],
            ["drafts.id"],
            name=op.f("draft_versions_draft_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("draft_versions_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("draft_versions_pkey")),
    )
    op.create_index(
        op.f("ix_draft_versions_draft_id"), "draft_versions", ["draft_id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "user", "assistant", "clarify", name="messagerole", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "streaming",
                "stopped",
                "complete",
                "error",
                name="messagestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("content", sa.Text(), nullable=False),
        sa.Column("reply_to", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("citations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "search", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("options", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("option_document_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column(
            "error_code",
            sa.Enum(
                "model_unavailable",
                "model_timeout",
                "context_overflow",
                "answer_truncated",
                "answer_failed",
                name="answererrorcode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("credits_used", sa.Integer(), nullable=False),
        sa.Column("model_token_count", sa.Integer(), nullable=False),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column(
            "scope", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("may_clarify", sa.Boolean(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.Column("is_claimed", sa.Boolean(), nullable=False),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("restart_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("messages_thread_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("messages_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("messages_pkey")),
        sa.UniqueConstraint("reply_to", name=op.f("messages_reply_to_key")),
        sa.UniqueConstraint("thread_id", "position", name=op.f("messages_thread_id_position_key")),
    )
    op.create_index(
        op.f("ix_messages_status"),
        "messages",
        ["status"],
        unique=False,
        postgresql_where=sa.text("status = 'streaming'"),
    )
    op.create_index(op.f("ix_messages_user_id"), "messages", ["user_id"], unique=False)
    op.create_table(
        "chunks",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("paragraph_index", sa.Integer(), nullable=False),
        sa.Column("page", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "body",
                "abstract",
                "caption",
                "table",
                "front_matter",
                "reference",
                name="chunkkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("headings", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_section_start", sa.Boolean(), nullable=False),
        sa.Column("sentence_ranges", sa.JSON(), nullable=False),
        sa.Column("sentence_boxes", sa.JSON(), nullable=False),
        sa.Column("embedding", sa.ARRAY(sa.REAL()), nullable=True),
        sa.Column("embedding_model", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("chunks_document_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", "position", name=op.f("chunks_pkey")),
    )
    op.create_index(
        op.f("ix_chunks_document_id_paragraph_index"),
        "chunks",
        ["document_id", "paragraph_index"],
        unique=False,
    )
    op.create_index(op.f("ix_chunks_embedding_model"), "chunks", ["embedding_model"], unique=False)
    op.create_table(
        "document_indexes",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("paragraph_count", sa.Integer(), nullable=False),
        sa.Column("term_count", sa.Integer(), nullable=False),
        sa.Column("body_start_index", sa.Integer(), nullable=False),
        sa.Column("abbreviations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("document_indexes_document_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", name=op.f("document_indexes_pkey")),
    )
    op.create_table(
        "highlights",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("file_version", sa.Integer(), nullable=False),
        sa.Column("page", sa.Integer(), nullable=False),
        sa.Column("quads", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "color",
            sa.Enum(
                "yellow",
                "green",
                "blue",
                "pink",
                name="highlightcolor",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_cursor", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("highlights_document_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("highlights_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("highlights_pkey")),
    )
    op.create_index(op.f("ix_highlights_document_id"), "highlights", ["document_id"], unique=False)
    op.create_index(
        op.f("ix_highlights_user_id_sync_cursor"),
        "highlights",
        ["user_id", "sync_cursor"],
        unique=False,
    )
    op.create_table(
        "postings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("occurrences", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["document_indexes.document_id"],
            name=op.f("postings_document_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "term", "document_id", name=op.f("postings_pkey")),
    )
    op.create_index(op.f("ix_postings_document_id"), "postings", ["document_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_postings_document_id"), table_name="postings")
    op.drop_table("postings")
    op.drop_index(op.f("ix_highlights_user_id_sync_cursor"), table_name="highlights")
    op.drop_index(op.f("ix_highlights_document_id"), table_name="highlights")
    op.drop_table("highlights")
    op.drop_table("document_indexes")
    op.drop_index(op.f("ix_chunks_embedding_model"), table_name="chunks")
    op.drop_index(op.f("ix_chunks_document_id_paragraph_index"), table_name="chunks")
    op.drop_table("chunks")
    op.drop_index(op.f("ix_messages_user_id"), table_name="messages")
    op.drop_index(
        op.f("ix_messages_status"),
        table_name="messages",
        postgresql_where=sa.text("status = 'streaming'"),
    )
    op.drop_table("messages")
    op.drop_index(op.f("ix_draft_versions_draft_id"), table_name="draft_versions")
    op.drop_table("draft_versions")
    op.drop_index(op.f("ix_documents_user_id_sync_cursor"), table_name="documents")
    op.drop_index(op.f("ix_documents_user_id_file_sha256"), table_name="documents")
    op.drop_index(
        op.f("ix_documents_pending_step"),
        table_name="documents",
        postgresql_where=sa.text("pending_step IS NOT NULL"),
    )
    op.drop_index(op.f("ix_documents_original_file_key"), table_name="documents")
    op.drop_index(
        op.f("ix_documents_lookup_due_at"),
        table_name="documents",
        postgresql_where=sa.text("lookup_due_at IS NOT NULL AND deleted_at IS NULL"),
    )
    op.drop_index(op.f("ix_documents_import_id"), table_name="documents")
    op.drop_index(
        op.f("ix_documents_has_outdated_highlights"),
        table_name="documents",
        postgresql_where=sa.text("has_outdated_highlights"),
    )
    op.drop_index(op.f("ix_documents_file_key"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(op.f("ix_threads_user_id_sync_cursor"), table_name="threads")
    op.drop_table("threads")
    op.drop_index(op.f("ix_purchases_user_id"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index(op.f("ix_library_imports_user_id_created_at"), table_name="library_imports")
    op.drop_table("library_imports")
    op.drop_index(op.f("ix_identities_user_id"), table_name="identities")
    op.drop_table("identities")
    op.drop_index(op.f("ix_drafts_user_id_sync_cursor"), table_name="drafts")
    op.drop_table("drafts")
    op.drop_index(op.f("ix_credit_entries_user_id_id"), table_name="credit_entries")
    op.drop_index(op.f("ix_credit_entries_message_id"), table_name="credit_entries")
    op.drop_table("credit_entries")
    op.drop_index(op.f("ix_collections_user_id_sync_cursor"), table_name="collections")
    op.drop_table("collections")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        op.f("ix_users_email"), table_name="users", postgresql_where=sa.text("deleted_at IS NULL")
    )
    op.drop_table("users")
    op.drop_table("sign_in_codes")
