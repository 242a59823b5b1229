use sqlx::{AssertSqlSafe, ConnectOptions, Connection, postgres::PgPoolOptions};

use super::{TestApp, wait_until};

const IS_CONTENDED_SQL: &str = "SELECT count(*) >= 2 FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'";

impl TestApp {
    /// Runs `requests`, and blocks writes to `table` until two of them wait. Unless a lock
    /// serializes them, both have then passed their checks before either writes.
    pub async fn force_race<T>(&self, table: &str, requests: impl Future<Output = T>) -> T {
        let options = self.state.pool.connect_options();
        let mut blocker = options.connect().await.unwrap();
        let lock_sql = format!("BEGIN; LOCK TABLE {table} IN SHARE MODE");
        sqlx::raw_sql(AssertSqlSafe(lock_sql)).execute(&mut blocker).await.unwrap();

        let release = async {
            let observer = PgPoolOptions::new().connect_lazy_with((*options).clone());
            wait_until(async || {
                sqlx::query_scalar(IS_CONTENDED_SQL).fetch_one(&observer).await.unwrap()
            })
            .await;
            observer.close().await;
            blocker.close().await.unwrap();
        };
        tokio::join!(requests, release).0
    }
}
