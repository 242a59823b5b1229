//! What a claim requires, and its mail to the insurer.

use askama::Template;
use chrono::NaiveDate;

use crate::{
    contracts::ContractTerms,
    domain::{Money, input::FieldErrorCode::Required},
    http::{ApiError, ApiResult, ErrorCode, FieldErrors},
    infrastructure::mail::Mail,
    insured_persons::InsuredPerson,
    invoices::Invoice,
    profiles::Profile,
};

/// Apple's relay refuses mail from senders that we have not registered, such as an insurer.
const APPLE_RELAY_SUFFIX: &str = "@privaterelay.appleid.com";

#[derive(Template)]
#[template(path = "mail/claim.txt")]
pub struct Claim {
    pub reference: String,
    pub policyholder: Policyholder,
    pub insured_person: Option<InsuredPerson>,
    pub contract: ContractTerms,
    pub treatment: Treatment,
    pub is_resubmission: bool,
}

pub struct Policyholder {
    name: String,
    birth_date: NaiveDate,
    iban: String,
    reply_address: Option<String>,
}

pub struct Treatment {
    provider_name: String,
    service_date: NaiveDate,
    amount: Money,
}

impl Claim {
    pub fn into_mail(self) -> anyhow::Result<Mail> {
        Ok(Mail {
            subject: format!(
                "Erstattungsantrag zur Versicherungsnummer {} (Vorgang {})",
                self.contract.policy_no, self.reference
            ),
            body: self.render()?,
            to: self.contract.insurer_claims_email,
            reply_to: self.policyholder.reply_address,
        })
    }
}

impl TryFrom<Profile> for Policyholder {
    type Error = ErrorCode;

    fn try_from(profile: Profile) -> Result<Self, ErrorCode> {
        Ok(Self {
            name: profile.name.ok_or(ErrorCode::ProfileIncomplete)?,
            birth_date: profile.birth_date.ok_or(ErrorCode::ProfileIncomplete)?,
            iban: profile.iban.ok_or(ErrorCode::IbanRequired)?,
            reply_address: Some(profile.email).filter(|email| !email.ends_with(APPLE_RELAY_SUFFIX)),
        })
    }
}

/// Only checks for missing values: each stored value was validated when it was written.
impl TryFrom<&Invoice> for Treatment {
    type Error = ApiError;

    fn try_from(invoice: &Invoice) -> ApiResult<Self> {
        let has_page = |page| invoice.images.iter().any(|image| image.page == page);
        if !(1..=invoice.page_count).all(has_page) {
            return Err(ErrorCode::PagesMissing.into());
        }
        let mut errors = FieldErrors::default();
        let treatment = Self {
            amount: errors.check("amount_eur", invoice.amount_eur.ok_or(Required)),
            provider_name: errors
                .check("provider_name", invoice.provider_name.clone().ok_or(Required)),
            service_date: errors.check("service_date", invoice.service_date.ok_or(Required)),
        };
        if invoice.category.is_none() {
            errors.add("category", Required);
        }
        errors.into_result(treatment)
    }
}
