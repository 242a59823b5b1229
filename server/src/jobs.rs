//! Scheduled work. Each job handles whatever is due, so it catches up after downtime, and it
//! changes a row only once, so it may run on several instances at once.

use anyhow::Result;
use tokio_cron_scheduler::JobScheduler;

use crate::{http::ApiResult, state::AppState};

const EVERY_SECOND: &str = "* * * * * *";
const EVERY_MINUTE: &str = "0 * * * * *";

#[derive(Clone, Copy, Debug)]
enum Job {
    DeleteExpiredCommissions,
    DeleteDueFiles,
    DeleteExpiredRateLimitEvents,
    DeleteExpiredSessions,
    DeleteExpiredSignInCodes,
    DeleteExpiredStaffSessions,
    DeleteImagesOfPaidInvoices,
    EraseDueAccounts,
    ExpireOverdueSubmissions,
    ProcessOutbox,
    RecoverOverdueExtractions,
}

/// [`run_all_jobs`] keeps this order, so a job stands after those that create work for it.
const SCHEDULE: &[(Job, &str)] = &[
    (Job::DeleteExpiredCommissions, EVERY_MINUTE),
    (Job::DeleteExpiredRateLimitEvents, EVERY_MINUTE),
    (Job::DeleteExpiredSessions, EVERY_MINUTE),
    (Job::DeleteExpiredSignInCodes, EVERY_MINUTE),
    (Job::RecoverOverdueExtractions, EVERY_MINUTE),
    (Job::DeleteDueFiles, EVERY_MINUTE),
    (Job::DeleteExpiredStaffSessions, EVERY_MINUTE),
    (Job::DeleteImagesOfPaidInvoices, EVERY_MINUTE),
    (Job::EraseDueAccounts, EVERY_MINUTE),
    (Job::ExpireOverdueSubmissions, EVERY_MINUTE),
    (Job::ProcessOutbox, EVERY_SECOND),
];

async fn run_job(job: Job, state: &AppState) -> ApiResult<()> {
    match job {
        Job::DeleteDueFiles => crate::images::delete_due_files(state).await,
        Job::DeleteExpiredCommissions => {
            crate::commissions::delete_expired_commissions(state).await
        }
        Job::DeleteExpiredRateLimitEvents => crate::rate_limit::delete_expired_events(state).await,
        Job::DeleteExpiredSessions => crate::sessions::delete_expired_sessions(state).await,
        Job::DeleteExpiredSignInCodes => crate::auth::delete_expired_codes(state).await,
        Job::DeleteExpiredStaffSessions => crate::back_office::delete_expired_sessions(state).await,
        Job::DeleteImagesOfPaidInvoices => {
            crate::privacy::delete_images_of_paid_invoices(state).await
        }
        Job::EraseDueAccounts => crate::privacy::erase_due_accounts(state).await,
        Job::ExpireOverdueSubmissions => {
            crate::submissions::expire_overdue_submissions(state).await
        }
        Job::ProcessOutbox => crate::outbox::process_due_tasks(state).await,
        Job::RecoverOverdueExtractions => {
            crate::extraction::recover_overdue_extractions(state).await
        }
    }
}

/// Runs every job once, without waiting for its schedule.
pub async fn run_all_jobs(state: &AppState) -> ApiResult<()> {
    for &(job, _) in SCHEDULE {
        run_job(job, state).await?;
    }
    Ok(())
}

/// Runs every job now, for what became due while the server was down, and then on its schedule.
pub async fn start_scheduler(state: &AppState) -> Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    for &(job, expression) in SCHEDULE {
        let state = state.clone();
        spawn_job(job, &state);
        let cron_job =
            tokio_cron_scheduler::Job::new(expression, move |_, _| spawn_job(job, &state))?;
        scheduler.add(cron_job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

fn spawn_job(job: Job, state: &AppState) {
    // The scheduler can fire once more after it was told to stop.
    if state.instance.shutdown.is_cancelled() {
        return;
    }
    let job_state = state.clone();
    state.instance.tasks.spawn(async move {
        if let Err(error) = run_job(job, &job_state).await {
            tracing::error!(?job, %error, "job failed");
        }
    });
}
