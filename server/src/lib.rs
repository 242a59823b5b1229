//! The Salbei server. An entry builds [`state::Services`] and passes them to [`server::serve`].

pub mod bonus;
pub mod config;
pub mod domain;
pub mod health;
pub mod http;
pub mod infrastructure;
pub mod jobs;
pub mod legal;
pub mod live_updates;
pub mod outbox;
pub mod pages;
pub mod push;
pub mod rate_limit;
pub mod router;
pub mod server;
pub mod sessions;
pub mod state;
