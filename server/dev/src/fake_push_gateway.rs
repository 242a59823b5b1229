use std::sync::Mutex;

use async_trait::async_trait;
use salbei_server::infrastructure::push::{Device, PushError, PushGateway, PushMessage};
use serde::Serialize;

#[derive(Clone, Debug, Serialize)]
pub struct RecordedPush {
    pub device: Device,
    pub message: PushMessage,
}

/// Logs push messages and records them in memory.
#[derive(Default)]
pub struct FakePushGateway(Mutex<Vec<RecordedPush>>);

impl FakePushGateway {
    /// Returns the recorded messages, oldest first.
    pub fn get_pushes(&self) -> Vec<RecordedPush> {
        self.0.lock().unwrap().clone()
    }
}

#[async_trait]
impl PushGateway for FakePushGateway {
    async fn send(&self, device: &Device, message: &PushMessage) -> Result<(), PushError> {
        tracing::info!("push to {}: {}", device.token, message.body);
        self.0
            .lock()
            .unwrap()
            .push(RecordedPush { device: device.clone(), message: message.clone() });
        Ok(())
    }
}
