//! The Salbei server. An entry builds [`state::Services`] and passes them to [`server::serve`].

pub mod advisor_requests;
pub mod app_links;
pub mod auth;
pub mod bonus;
pub mod config;
pub mod contracts;
pub mod domain;
pub mod health;
pub mod http;
pub mod infrastructure;
pub mod insured_persons;
pub mod jobs;
pub mod legal;
pub mod live_updates;
pub mod outbox;
pub mod pages;
pub mod profiles;
pub mod push;
pub mod rate_limit;
pub mod router;
pub mod server;
pub mod sessions;
pub mod state;
