//! Black-box tests of the real router, each on its own PostgreSQL database.

mod auth;
mod bonus;
mod invoices;
mod profiles;
mod support;
