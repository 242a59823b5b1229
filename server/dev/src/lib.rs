//! Stand-ins for development and tests. The production binary does not link this crate.

pub mod fake_clock;
pub mod fake_identity_gateway;
pub mod fake_mailer;
pub mod fake_push_gateway;
pub mod routes;
pub mod seed;
pub mod services;
