use std::{sync::Arc, time::Duration};

use anyhow::Context;
use lettre::message::Mailbox;
use object_store::ObjectStore;
use sqlx::PgPool;
use tokio_util::{sync::CancellationToken, task::TaskTracker};
use tracing::Instrument;
use url::Url;

use crate::{
    app_links::AppLinks,
    http::ApiResult,
    infrastructure::{
        cipher::Cipher, clock::Clock, concurrency_limit::ConcurrencyLimit,
        identity::IdentityGateway, mail::Mailer, push::PushGateway, signer::Signer,
    },
    legal::Operator,
    live_updates::Subscribers,
};

pub type AppState = Arc<Services>;

/// Everything that handlers and jobs depend on. Each entry builds its own.
pub struct Services {
    pub pool: PgPool,
    pub cipher: Cipher,
    pub signer: Signer,
    pub storage: Arc<dyn ObjectStore>,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub push_gateway: Arc<dyn PushGateway>,
    pub identity_gateway: Arc<dyn IdentityGateway>,
    pub settings: Settings,
    pub instance: Instance,
}

pub struct Settings {
    pub public_url: Url,
    pub mail_from: Mailbox,
    pub advisor_email: String,
    pub operator: Operator,
    pub app_links: AppLinks,
    pub timeouts: Timeouts,
}

pub struct Timeouts {
    pub extraction: Duration,
    /// How long a submit request waits for SMTP. The send itself continues afterwards.
    pub submission_response: Duration,
}

impl Default for Timeouts {
    fn default() -> Self {
        Self { extraction: Duration::from_secs(20), submission_response: Duration::from_secs(15) }
    }
}

/// Coordination between the tasks of one server process. None of it needs to survive a restart.
#[derive(Default)]
pub struct Instance {
    /// Work that outlives its request. Shutdown waits for it.
    pub tasks: TaskTracker,
    pub shutdown: CancellationToken,
    pub subscribers: Subscribers,
    pub extraction_limit: ConcurrencyLimit,
    /// For decoding images and rendering PDF pages outside of an extraction.
    pub decoding_limit: ConcurrencyLimit,
}

impl Instance {
    /// Runs `work` in its own task, which continues when the client disconnects.
    pub async fn run_to_completion<T: Send + 'static>(
        &self,
        work: impl Future<Output = ApiResult<T>> + Send + 'static,
    ) -> ApiResult<T> {
        self.tasks.spawn(work.in_current_span()).await.context("the task panicked")?
    }
}
