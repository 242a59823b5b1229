//! Black-box tests of the real router, each on its own PostgreSQL database.

mod auth;
mod bonus;
mod extraction;
mod images;
mod invoices;
mod profiles;
mod support;
