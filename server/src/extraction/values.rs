use chrono::NaiveDate;
use salbei_extractor::ExtractedFields;

use crate::{
    domain::{
        Category, Money,
        input::{MAX_NAME_LENGTH, check_past_date, check_positive_amount, parse_text},
    },
    invoices::{Confidence, MAX_AMOUNT},
};

/// What an extraction stores.
pub struct ExtractedValues {
    pub amount_eur: Option<Money>,
    pub provider_name: Option<String>,
    pub service_date: Option<NaiveDate>,
    pub category: Option<Category>,
    pub confidence: Confidence,
}

impl ExtractedValues {
    /// Drops each value that would be refused if the patient had typed it.
    pub fn from_fields(fields: ExtractedFields, today: NaiveDate) -> Self {
        let amount_eur = fields
            .amount_eur
            .and_then(|amount| amount.normalize().to_string().parse().ok())
            .and_then(|amount| check_positive_amount(amount, MAX_AMOUNT).ok());
        let provider_name =
            fields.provider_name.and_then(|name| parse_text(&name, MAX_NAME_LENGTH).ok());
        let service_date = fields.service_date.and_then(|date| check_past_date(date, today).ok());
        let confidence = Confidence {
            amount: amount_eur.map_or(0.0, |_| fields.confidence.amount),
            provider: provider_name.as_ref().map_or(0.0, |_| fields.confidence.provider),
            date: service_date.map_or(0.0, |_| fields.confidence.date),
        };
        let category = fields.category.map(|category| match category {
            salbei_extractor::Category::Outpatient => Category::Outpatient,
            salbei_extractor::Category::Dental => Category::Dental,
            salbei_extractor::Category::Inpatient => Category::Inpatient,
        });
        Self { amount_eur, provider_name, service_date, category, confidence }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const TODAY: NaiveDate = NaiveDate::from_ymd_opt(2027, 1, 9).unwrap();

    fn convert_fields(modify: impl FnOnce(&mut ExtractedFields)) -> ExtractedValues {
        let mut fields = ExtractedFields {
            amount_eur: "120.00".parse().ok(),
            provider_name: Some("Osteopathie Lindner".to_owned()),
            service_date: Some(TODAY),
            category: None,
            confidence: salbei_extractor::Confidence { amount: 0.9, provider: 0.9, date: 0.9 },
        };
        modify(&mut fields);
        ExtractedValues::from_fields(fields, TODAY)
    }

    #[test]
    fn drops_an_invalid_amount() {
        for amount in ["0.00", "-5.00", "10000.01", "1.234"] {
            let values = convert_fields(|fields| fields.amount_eur = amount.parse().ok());
            assert_eq!(values.amount_eur, None, "{amount}");
        }
    }

    #[test]
    fn keeps_the_maximum_amount() {
        let values = convert_fields(|fields| fields.amount_eur = "10000.00".parse().ok());
        assert_eq!(values.amount_eur, Some(MAX_AMOUNT));
    }

    #[test]
    fn drops_a_future_date() {
        let values = convert_fields(|fields| fields.service_date = TODAY.succ_opt());
        assert_eq!(values.service_date, None);
    }

    #[test]
    fn drops_an_overlong_provider_name() {
        let name = "x".repeat(MAX_NAME_LENGTH + 1);
        assert_eq!(convert_fields(|fields| fields.provider_name = Some(name)).provider_name, None);
    }

    #[test]
    fn only_a_dropped_value_loses_its_confidence() {
        let values = convert_fields(|fields| fields.service_date = TODAY.succ_opt());
        let Confidence { amount, provider, date } = values.confidence;
        assert_eq!([amount, provider, date], [0.9, 0.9, 0.0]);
    }
}
