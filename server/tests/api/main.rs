//! Black-box tests of the real router, each on its own PostgreSQL database.

mod access_control;
mod advisor_requests;
mod auth;
mod back_office;
mod binary;
mod bonus;
mod commissions;
mod contracts;
mod dashboard;
mod database_outage;
mod extraction;
mod flyers;
mod images;
mod insured_persons;
mod invoices;
mod legal_notice;
mod live_updates;
mod privacy;
mod problems;
mod profiles;
mod push;
mod referrals;
mod submissions;
mod support;
