//! Supplemental insurance contracts: their terms, which invoices they cover, and their budgets.

mod budget;
mod estimate;
mod repository;
mod requests;
mod routes;
mod service;
mod terms;
#[cfg(test)]
mod test_support;
mod usage_repository;
mod validation;
mod window;

pub use budget::Budget;
pub use repository::list_contract_terms;
pub use routes::build_router;
use serde::Serialize;
pub use service::{estimate_reimbursement, list_contracts};
pub use terms::{ContractStatus, ContractTerms, CoverageState, SubLimit, WindowMode};
use utoipa::ToSchema;

#[derive(Serialize, ToSchema)]
pub struct Contract {
    #[serde(flatten)]
    terms: ContractTerms,
    coverage_state: CoverageState,
    /// The current window: the first one before the contract starts, the last one after it ends.
    budget: Budget,
}
