//! Which values an invoice has after an extraction or a rescan.

use super::*;

#[sqlx::test]
async fn photo_gives_its_fields_in_review(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PHOTO).await;

    let invoice: Value = scenario.request_extraction().await.json();

    assert_eq!(invoice["status"], "review");
    assert_eq!(invoice["amount_eur"], "120.00");
    assert_eq!(invoice["service_date"], "2026-02-04");
    assert!(invoice["provider_name"].as_str().unwrap().contains("Tiefenthal"));
    assert!(invoice["confidence"]["amount"].as_f64().unwrap() > 0.0);
}

#[sqlx::test]
async fn extraction_suggests_the_matching_contract(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    let terms = json!({ "type": "outpatient", "start_date": "2025-03-01" });
    let contract = scenario.patient.create_contract(terms).await;

    let invoice: Value = scenario.request_extraction().await.json();

    assert_eq!(invoice["matching_contract_ids"], json!([contract["id"]]));
}

#[sqlx::test]
async fn blank_page_gives_empty_fields(pool: PgPool) {
    let scenario = Scenario::new(pool, &create_blank_page(255)).await;

    assert_empty_review(&scenario.request_extraction().await.json());
}

#[sqlx::test]
async fn values_of_a_replaced_page_do_not_remain(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    scenario.request_extraction().await;
    scenario.patient.upload_page(scenario.invoice_id, 1, &create_blank_page(255)).await;

    assert_empty_review(&scenario.request_extraction().await.json());
}

#[sqlx::test]
async fn failure_keeps_earlier_values_with_confidence_zero(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    let earlier: Value = scenario.request_extraction().await.json();

    scenario.app.run_during_storage_outage(scenario.request_extraction()).await;

    let invoice = scenario.get_invoice().await;
    assert_eq!(invoice["amount_eur"], "120.00");
    for field in ["provider_name", "service_date", "category"] {
        assert_eq!(invoice[field], earlier[field], "{field}");
    }
    assert_eq!(invoice["confidence"], json!({ "amount": 0.0, "provider": 0.0, "date": 0.0 }));
}

#[sqlx::test]
async fn failure_after_a_rescan_gives_empty_fields(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    scenario.request_extraction().await.assert_json_contains(&json!({ "amount_eur": "120.00" }));
    scenario.patient.start_rescan(scenario.invoice_id, 1).await;

    scenario.app.run_during_storage_outage(scenario.request_extraction()).await;

    let invoice = scenario.get_invoice().await;
    assert_empty_review(&invoice);
    assert_eq!(invoice["confidence"], Value::Null);
}

#[sqlx::test]
async fn rescan_keeps_only_the_edited_field(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    scenario.request_extraction().await;
    scenario.update_invoice(json!({ "amount_eur": "99.00" })).await;

    scenario.patient.start_rescan(scenario.invoice_id, 1).await;

    let invoice = scenario.get_invoice().await;
    assert_eq!(invoice["amount_eur"], "99.00");
    assert_eq!(invoice["provider_name"], Value::Null);
}

#[sqlx::test]
async fn rescan_of_a_rejected_invoice_keeps_its_values_with_confidence_zero(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    let patient = &scenario.patient;
    patient.create_contract(json!({ "start_date": "2025-03-01" })).await;
    let earlier: Value = scenario.request_extraction().await.json();
    patient.submit_invoice(&earlier).await.assert_status_ok();
    let rejection = json!({ "status": "rejected", "reject_reason": "Unleserlich" });
    patient.record_outcome(&earlier, rejection).await;

    patient.start_rescan(scenario.invoice_id, 1).await;

    let invoice = scenario.get_invoice().await;
    for field in ["amount_eur", "provider_name", "service_date", "category"] {
        assert_eq!(invoice[field], earlier[field], "{field}");
    }
    assert_eq!(invoice["confidence"], json!({ "amount": 0.0, "provider": 0.0, "date": 0.0 }));
}

#[sqlx::test]
async fn name_of_a_family_member_is_not_the_provider(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    let name = json!({ "name": "Katarzyna Tiefenthal" });
    scenario.patient.create_insured_person(name).await;

    let invoice: Value = scenario.request_extraction().await.json();

    assert_eq!(invoice["amount_eur"], "120.00");
    assert!(!invoice["provider_name"].to_string().contains("Tiefenthal"));
}

#[sqlx::test]
async fn birth_date_of_a_family_member_is_not_the_service_date(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    scenario.patient.create_insured_person(json!({ "birth_date": "2026-02-04" })).await;

    let invoice: Value = scenario.request_extraction().await.json();

    assert_eq!(invoice["amount_eur"], "120.00");
    assert_ne!(invoice["service_date"], "2026-02-04");
}

#[sqlx::test]
async fn edited_fields_are_kept(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    let edits = json!({
        "amount_eur": "99.00",
        "provider_name": "Praxis Sommer",
        "service_date": "2026-12-01",
        "category": "dental",
    });
    scenario.update_invoice(edits.clone()).await;

    scenario.request_extraction().await.assert_json_contains(&edits);
}

#[sqlx::test]
async fn only_the_field_edited_during_the_extraction_is_kept(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;

    let response = scenario
        .extract_with_interruption(async || {
            scenario.update_invoice(json!({ "amount_eur": "99.00" })).await;
        })
        .await;

    response.assert_json_contains(&json!({ "amount_eur": "99.00", "service_date": "2026-02-04" }));
}
