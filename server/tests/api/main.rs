//! Black-box tests of the real router, each on its own PostgreSQL database.

mod auth;
mod bonus;
mod commissions;
mod dashboard;
mod extraction;
mod flyers;
mod images;
mod invoices;
mod profiles;
mod referrals;
mod support;
