//! Staff accounts, managed on the command line.

use anyhow::{Result, anyhow, ensure};
use sqlx::PgPool;

use crate::{auth::password::hash_password, domain::input::parse_email};

/// Creates the staff user, or replaces an existing one's password and ends its sessions.
pub async fn save_staff_user(pool: &PgPool, email: &str, password: &str) -> Result<()> {
    sqlx::query!(
        "WITH ended_sessions AS (DELETE FROM staff_sessions WHERE staff_email = $1)
        INSERT INTO staff_users (email, password_hash) VALUES ($1, $2)
        ON CONFLICT (email) DO UPDATE SET password_hash = $2",
        parse_staff_email(email)?,
        hash_password(password).await?,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_staff_user(pool: &PgPool, email: &str) -> Result<()> {
    let result =
        sqlx::query!("DELETE FROM staff_users WHERE email = $1", parse_staff_email(email)?)
            .execute(pool)
            .await?;
    ensure!(result.rows_affected() == 1, "no staff user has the address {email}");
    Ok(())
}

fn parse_staff_email(email: &str) -> Result<String> {
    parse_email(email).map_err(|_| anyhow!("{email} is not an email address"))
}
