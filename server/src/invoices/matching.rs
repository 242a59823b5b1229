//! Assigns an invoice to a contract.

use uuid::Uuid;

use super::model::InvoiceFields;
use crate::{contracts::ContractTerms, http::ErrorCode};

/// Nothing matches until the category and the service date are known.
pub fn find_matching_ids(contracts: &[ContractTerms], fields: &InvoiceFields) -> Vec<Uuid> {
    let (Some(category), Some(service_date)) = (fields.category, fields.service_date) else {
        return Vec::new();
    };
    contracts
        .iter()
        .filter(|contract| contract.covers(category, service_date, fields.insured_person_id))
        .map(|contract| contract.id)
        .collect()
}

/// Returns `picked_id` if it matches, otherwise the only match.
pub fn select_contract(picked_id: Option<Uuid>, matching_ids: &[Uuid]) -> Result<Uuid, ErrorCode> {
    match (picked_id, matching_ids) {
        (Some(id), _) if matching_ids.contains(&id) => Ok(id),
        (_, [id]) => Ok(*id),
        (_, []) => Err(ErrorCode::NoMatchingContract),
        _ => Err(ErrorCode::ContractChoiceRequired),
    }
}

pub fn has_sub_limit(contract: &ContractTerms, sub_limit_id: Uuid) -> bool {
    contract.sub_limits.iter().any(|sub_limit| sub_limit.id == sub_limit_id)
}

/// Whether the edit from `old` to `new` names a contract that does not cover the invoice. An edit
/// to other fields never does, even if the contract has ended since the invoice was sent to it.
pub fn leaves_contract(
    contracts: &[ContractTerms],
    old: &InvoiceFields,
    new: &InvoiceFields,
) -> bool {
    let (Some(contract_id), Some(_), Some(_)) = (new.contract_id, new.category, new.service_date)
    else {
        return false;
    };
    let affects_matching = new.contract_id != old.contract_id
        || new.category != old.category
        || new.service_date != old.service_date
        || new.insured_person_id != old.insured_person_id;
    affects_matching && !find_matching_ids(contracts, new).contains(&contract_id)
}
