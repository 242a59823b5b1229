//! Invented accounts that show every status. They are created through the API, like real ones.

mod client;
mod partners;
mod patient;

use anyhow::Result;
use salbei_server::{outbox, state::AppState};

use crate::services::Fakes;

pub const PASSWORD: &str = "salbei-test";
pub const PATIENT_EMAIL: &str = "patient@salbei.example";
pub const PRACTICE_EMAIL: &str = "practice@salbei.example";
pub const MIDWIFE_EMAIL: &str = "midwife@salbei.example";
pub const STAFF_EMAIL: &str = "staff@salbei.example";

/// Does nothing when the database has an account. Moves the clock of `fakes` into the past.
pub async fn seed_empty_database(state: AppState, fakes: Fakes) -> Result<()> {
    let has_accounts = sqlx::query_scalar("SELECT EXISTS (SELECT FROM profiles)");
    if has_accounts.fetch_one(&state.pool).await? {
        return Ok(());
    }
    let seeder = client::Seeder::new(state, fakes);
    patient::seed_patient(&seeder).await?;
    partners::seed_partners(&seeder).await?;
    Ok(outbox::process_due_tasks(&seeder.state).await?)
}
