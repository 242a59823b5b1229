use sqlx::PgConnection;
use uuid::Uuid;

use super::InsuredPerson;
use crate::http::{ApiResult, ErrorCode};

/// Returns the account's family members, oldest first.
pub async fn list_insured_persons(
    connection: &mut PgConnection,
    profile_id: Uuid,
) -> ApiResult<Vec<InsuredPerson>> {
    Ok(sqlx::query_as!(
        InsuredPerson,
        "SELECT id, name, birth_date, consented_at FROM insured_persons
        WHERE profile_id = $1 ORDER BY birth_date, name, id",
        profile_id,
    )
    .fetch_all(connection)
    .await?)
}

pub(super) async fn find_insured_person(
    connection: &mut PgConnection,
    profile_id: Uuid,
    person_id: Uuid,
) -> ApiResult<Option<InsuredPerson>> {
    let persons = list_insured_persons(connection, profile_id).await?;
    Ok(persons.into_iter().find(|person| person.id == person_id))
}

/// Fails with `not_found` when `person.id` belongs to another account.
pub(super) async fn upsert_insured_person(
    connection: &mut PgConnection,
    profile_id: Uuid,
    person: &InsuredPerson,
) -> ApiResult<()> {
    sqlx::query_scalar!(
        "INSERT INTO insured_persons (id, profile_id, name, birth_date, consented_at)
        VALUES ($1, $2, $3, $4, $5)
        ON CONFLICT (id) DO UPDATE SET name = $3, birth_date = $4
        WHERE insured_persons.profile_id = $2
        RETURNING id",
        person.id,
        profile_id,
        person.name,
        person.birth_date,
        person.consented_at,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    Ok(())
}

/// A draft also blocks the deletion: without its person it would become the account holder's.
/// The person's submissions that outlived their invoice are deleted too.
pub(super) async fn delete_insured_person(
    connection: &mut PgConnection,
    profile_id: Uuid,
    person_id: Uuid,
) -> ApiResult<()> {
    let result = sqlx::query_scalar!(
        "WITH deleted_submissions AS (
            DELETE FROM submissions
            WHERE insured_person_id = $1 AND profile_id = $2 AND invoice_id IS NULL
        )
        DELETE FROM insured_persons WHERE id = $1 AND profile_id = $2 RETURNING id",
        person_id,
        profile_id,
    )
    .fetch_optional(connection)
    .await;
    match result {
        Ok(Some(_)) => Ok(()),
        Ok(None) => Err(ErrorCode::NotFound.into()),
        Err(sqlx::Error::Database(error)) if error.is_foreign_key_violation() => {
            Err(ErrorCode::InsuredPersonInUse.into())
        }
        Err(error) => Err(error.into()),
    }
}
