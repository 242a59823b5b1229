use chrono::TimeDelta;

use super::{finish_extraction, repository};
use crate::{
    http::{ApiError, ApiResult, ErrorCode},
    state::Services,
};

/// Leaves an extraction that has reached its deadline the time to store its own result.
const GRACE_PERIOD: TimeDelta = TimeDelta::seconds(10);

/// Moves the invoices whose extraction a crash or an outage interrupted to review.
pub async fn recover_overdue_extractions(state: &Services) -> ApiResult<()> {
    let cutoff = state.clock.now() - GRACE_PERIOD;
    for extraction in repository::list_overdue_extractions(&state.pool, cutoff).await? {
        match finish_extraction(state, &extraction, None).await {
            // The invoice or its account can be deleted between the two queries.
            Ok(_) | Err(ApiError::Refused(ErrorCode::NotFound | ErrorCode::AccountDeleted)) => {}
            Err(error) => return Err(error),
        }
    }
    Ok(())
}
