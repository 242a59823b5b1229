use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

pub struct ImageRow {
    pub upload_id: Uuid,
    pub storage_path: String,
    pub content_type: String,
    pub size_bytes: i32,
    pub sha256: Vec<u8>,
}

pub struct NewImage<'a> {
    pub invoice_id: Uuid,
    pub page: i32,
    pub upload_id: Uuid,
    pub storage_path: &'a str,
    pub content_type: &'a str,
    pub size_bytes: i32,
    pub sha256: &'a [u8],
    pub preview_count: i32,
}

pub async fn list_images(
    executor: impl PgExecutor<'_>,
    invoice_id: Uuid,
) -> sqlx::Result<Vec<ImageRow>> {
    sqlx::query_as!(
        ImageRow,
        "SELECT upload_id, storage_path, content_type, size_bytes, sha256
        FROM invoice_images WHERE invoice_id = $1 ORDER BY page",
        invoice_id,
    )
    .fetch_all(executor)
    .await
}

/// Finds the image that is page `number`, or the PDF that contains it.
pub async fn find_image(
    executor: impl PgExecutor<'_>,
    profile_id: Uuid,
    invoice_id: Uuid,
    number: i32,
) -> sqlx::Result<Option<ImageRow>> {
    sqlx::query_as!(
        ImageRow,
        "SELECT upload_id, storage_path, content_type, size_bytes, sha256
        FROM invoice_images JOIN invoices ON invoices.id = invoice_id
        WHERE profile_id = $1 AND invoice_id = $2 AND $3 BETWEEN page AND page + preview_count - 1",
        profile_id,
        invoice_id,
        number,
    )
    .fetch_optional(executor)
    .await
}

pub async fn has_upload_id(
    connection: &mut PgConnection,
    profile_id: Uuid,
    invoice_id: Uuid,
    upload_id: Uuid,
) -> sqlx::Result<bool> {
    let row = sqlx::query!(
        "SELECT id FROM invoices WHERE profile_id = $1 AND id = $2 AND $3 = ANY (upload_ids)",
        profile_id,
        invoice_id,
        upload_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(row.is_some())
}

/// Deletes every page of the invoice and sets its `page_count`.
pub async fn reset_pages(
    connection: &mut PgConnection,
    invoice_id: Uuid,
    page_count: i32,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted_pages AS (DELETE FROM invoice_images WHERE invoice_id = $1)
        UPDATE invoices SET page_count = $2 WHERE id = $1",
        invoice_id,
        page_count,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes an earlier row of the page instead of updating it, so the trigger schedules its file.
pub async fn replace_image(
    connection: &mut PgConnection,
    image: &NewImage<'_>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted_page AS (DELETE FROM invoice_images WHERE invoice_id = $1 AND page = $2)
        UPDATE invoices SET upload_ids = array_append(upload_ids, $3), images_deleted_at = NULL
        WHERE id = $1",
        image.invoice_id,
        image.page,
        image.upload_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO invoice_images (id, invoice_id, page, upload_id,
            storage_path, content_type, size_bytes, sha256, preview_count)
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
        Uuid::new_v4(),
        image.invoice_id,
        image.page,
        image.upload_id,
        image.storage_path,
        image.content_type,
        image.size_bytes,
        image.sha256,
        image.preview_count,
    )
    .execute(connection)
    .await?;
    Ok(())
}
