use std::{path::Path, sync::Arc};

use anyhow::Result;
use salbei_server::{
    app_links::AppLinks,
    infrastructure::{signer::Signer, storage},
    legal::Operator,
    state::{Instance, Services, Settings, Timeouts},
};
use sqlx::PgPool;
use url::Url;

use crate::{
    fake_clock::FakeClock, fake_identity_gateway::FakeIdentityGateway, fake_mailer::FakeMailer,
    fake_push_gateway::FakePushGateway,
};

pub const ENCRYPTION_KEYS: &str = "1:AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=";
pub const SESSION_SECRET: &str = "a session secret for development only";
pub const ADVISOR_EMAIL: &str = "beratung@salbei.example";

/// Handles to the stand-ins, for reading what they recorded and for moving the clock.
#[derive(Clone, Default)]
pub struct Fakes {
    pub clock: Arc<FakeClock>,
    pub mailer: Arc<FakeMailer>,
    pub push_gateway: Arc<FakePushGateway>,
    pub identity_gateway: Arc<FakeIdentityGateway>,
}

/// Builds services with real PostgreSQL and file storage, and stand-ins for the rest.
pub fn build_services(
    pool: PgPool,
    storage_directory: &Path,
    public_url: Url,
    fakes: &Fakes,
) -> Result<Services> {
    Ok(Services {
        pool,
        cipher: ENCRYPTION_KEYS.parse()?,
        signer: Signer::new(SESSION_SECRET)?,
        storage: storage::open_directory(storage_directory)?,
        clock: fakes.clock.clone(),
        mailer: fakes.mailer.clone(),
        push_gateway: fakes.push_gateway.clone(),
        identity_gateway: fakes.identity_gateway.clone(),
        settings: Settings {
            public_url,
            mail_from: "Salbei <post@salbei.example>".parse()?,
            advisor_email: ADVISOR_EMAIL.to_owned(),
            operator: Operator {
                name: "Salbei Beispiel GmbH".to_owned(),
                address: "Musterstraße 1, 20095 Hamburg".to_owned(),
                email: "hallo@salbei.example".to_owned(),
                representative: Some("Erika Mustermann".to_owned()),
                ..Operator::default()
            },
            app_links: AppLinks::default(),
            timeouts: Timeouts::default(),
        },
        instance: Instance::default(),
    })
}
