use std::{fs, sync::Arc};

use axum::{
    Router,
    body::{Body, Bytes},
    http::{Response, request::Parts},
};
use axum_test::TestServer;
use serde_json::Value;
use sqlx::ConnectOptions;
use tempfile::NamedTempFile;
use tokio::process::{Child, Command};

use super::build_serve_command;
use crate::support::{TestApp, TestUser, wait_until};

/// The binary, serving the database and the storage of a [`TestApp`].
pub struct ServerProcess {
    pub child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    pub fn start(app: &TestApp, smtp_url: &str, configure: impl FnOnce(&mut Command)) -> Self {
        let database_url = app.state.pool.connect_options().to_url_lossy();
        let mut command =
            build_serve_command(database_url.as_str(), app.storage_directory.path(), smtp_url);
        configure(&mut command);
        let log_file = NamedTempFile::new().unwrap();
        Self { child: command.stdout(log_file.reopen().unwrap()).spawn().unwrap(), log_file }
    }

    /// Returns `user` with a client whose requests go to this process.
    pub async fn connect_user(&self, user: &TestUser) -> TestUser {
        let entry = self.wait_for_log_entry("listening").await;
        let address = entry["fields"]["address"].as_str().unwrap().to_owned();
        let client = reqwest::Client::builder().no_proxy().build().unwrap();
        let proxy = Router::new().fallback(async move |parts: Parts, body: Bytes| {
            let url = format!("http://{address}{}", parts.uri.path_and_query().unwrap());
            let request = client.request(parts.method, url).headers(parts.headers).body(body);
            Response::from(request.send().await.unwrap()).map(Body::new)
        });
        TestUser { server: Arc::new(TestServer::new(proxy)), ..user.clone() }
    }

    pub async fn send_sigterm(&self) {
        let kill_command = format!("kill -TERM {}", self.child.id().unwrap());
        Command::new("sh").args(["-c", &kill_command]).status().await.unwrap();
    }

    pub fn read_log(&self) -> String {
        fs::read_to_string(&self.log_file).unwrap()
    }

    pub async fn wait_for_log_entry(&self, message: &str) -> Value {
        let find_entry = || {
            self.read_log()
                .lines()
                .filter_map(|line| serde_json::from_str::<Value>(line).ok())
                .find(|entry| entry["fields"]["message"] == message)
        };
        wait_until(async || find_entry().is_some()).await;
        find_entry().unwrap()
    }
}
