mod apns;
mod fcm;
mod recipients;

use std::sync::Arc;

use chrono::TimeDelta;
use clap::Parser;
use salbei_server::{
    infrastructure::push::{PushConfig, VendorPushGateway},
    push::{self, PushEvent},
};
use sqlx::PgPool;
use uuid::Uuid;
use wiremock::{Mock, MockServer, Request, ResponseTemplate, matchers::path};

use crate::support::{TestApp, TestUser};

const INVOICE_ID: Uuid = Uuid::max();

async fn send_push(app: &TestApp, user: &TestUser) {
    let mut connection = app.state.pool.acquire().await.unwrap();
    let event = PushEvent::InvoiceUpdated { invoice_id: INVOICE_ID };
    push::enqueue_push(&mut connection, &app.state, user.id, event).await.unwrap();
    app.run_jobs().await;
}

/// A registered device whose push service is a mock server on loopback.
struct VendorFixture {
    app: TestApp,
    patient: TestUser,
    vendor: MockServer,
    send_path: String,
}

impl VendorFixture {
    async fn new(
        pool: PgPool,
        vendor: MockServer,
        platform: &str,
        options: &[String],
        send_path: String,
    ) -> Self {
        let config = PushConfig::parse_from(["test".to_owned()].iter().chain(options));
        let app = TestApp::with_services(pool, |services| {
            services.push_gateway =
                Arc::new(VendorPushGateway::new(config, services.clock.clone()).unwrap());
        });
        let patient = app.create_patient().await;
        patient.register_push_token(platform).await;
        Mock::given(path(&send_path)).respond_with(ResponseTemplate::new(200)).mount(&vendor).await;
        Self { app, patient, vendor, send_path }
    }

    async fn send_push(&self) {
        send_push(&self.app, &self.patient).await;
    }

    /// Sends a push that gets `response`, and lets the first retry delay pass.
    async fn send_failing_push(&self, response: ResponseTemplate) {
        let mock = Mock::given(path(&self.send_path)).respond_with(response);
        mock.up_to_n_times(1).with_priority(1).mount(&self.vendor).await;
        self.send_push().await;
        self.app.advance_time(TimeDelta::minutes(1)).await;
    }

    async fn get_requests(&self) -> Vec<Request> {
        let requests = self.vendor.received_requests().await.unwrap();
        requests.into_iter().filter(|request| request.url.path() == self.send_path).collect()
    }

    async fn has_device_token(&self) -> bool {
        sqlx::query_scalar("SELECT EXISTS (SELECT FROM push_tokens)")
            .fetch_one(&self.app.state.pool)
            .await
            .unwrap()
    }
}
