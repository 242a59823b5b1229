use salbei_dev::fake_push_gateway::RecordedPush;
use serde_json::json;

use super::{TestApp, TestUser};

pub const DEVICE_TOKEN: &str = "0a1b2c3d";

impl TestUser {
    pub async fn register_push_token(&self, platform: &str) {
        let body = json!({ "token": DEVICE_TOKEN, "platform": platform });
        self.put("/push-token").json(&body).await.assert_status_no_content();
    }
}

impl TestApp {
    /// Runs the jobs, then returns all push messages, oldest first.
    pub async fn get_pushes(&self) -> Vec<RecordedPush> {
        self.run_jobs().await;
        self.fakes.push_gateway.get_pushes()
    }
}
