use std::sync::Arc;

use axum_test::TestServer;
use chrono::TimeDelta;
use futures_util::future::try_join_all;
use salbei_dev::services::{Fakes, build_services};
use salbei_server::{
    jobs, router,
    state::{AppState, Services},
};
use sqlx::PgPool;
use tempfile::TempDir;

/// The clock of every test starts here.
const START_TIME: &str = "2027-01-09T10:00:00Z";
const PUBLIC_URL: &str = "https://salbei.example";

pub struct TestApp {
    /// Sends requests without a token.
    pub server: Arc<TestServer>,
    pub state: AppState,
    pub fakes: Fakes,
    pub storage_directory: Arc<TempDir>,
}

impl TestApp {
    pub fn new(pool: PgPool) -> Self {
        Self::with_services(pool, |_| {})
    }

    /// Lets `configure` replace services or settings.
    pub fn with_services(pool: PgPool, configure: impl FnOnce(&mut Services)) -> Self {
        let fakes = Fakes::default();
        fakes.clock.pin_time(START_TIME.parse().unwrap());
        Self::build(pool, fakes, Arc::new(TempDir::new().unwrap()), configure)
    }

    /// Starts another server on the same database, storage and stand-ins.
    pub fn start_instance(&self, configure: impl FnOnce(&mut Services)) -> Self {
        Self::build(
            self.state.pool.clone(),
            self.fakes.clone(),
            self.storage_directory.clone(),
            configure,
        )
    }

    fn build(
        pool: PgPool,
        fakes: Fakes,
        storage_directory: Arc<TempDir>,
        configure: impl FnOnce(&mut Services),
    ) -> Self {
        let mut services =
            build_services(pool, storage_directory.path(), PUBLIC_URL.parse().unwrap(), &fakes)
                .unwrap();
        configure(&mut services);
        let state = Arc::new(services);
        let server = Arc::new(TestServer::new(router::build_router(state.clone())));
        Self { server, state, fakes, storage_directory }
    }

    /// On a cold pool, simultaneous requests would run one after another on its one connection.
    pub async fn open_all_connections(&self) {
        let pool = &self.state.pool;
        let connection_count = pool.options().get_max_connections();
        try_join_all((0..connection_count).map(|_| pool.acquire())).await.unwrap();
    }

    pub async fn run_jobs(&self) {
        jobs::run_all_jobs(&self.state).await.unwrap();
    }

    /// Moves the clock, then runs the jobs.
    pub async fn advance_time(&self, duration: TimeDelta) {
        self.fakes.clock.advance_time(duration);
        self.run_jobs().await;
    }

    /// Runs the jobs, then returns the mails to `address`, oldest first.
    pub async fn get_mails(&self, address: &str) -> Vec<salbei_dev::fake_mailer::RecordedMail> {
        self.run_jobs().await;
        self.fakes.mailer.get_mails().into_iter().filter(|mail| mail.to == address).collect()
    }
}
