//! When an extraction may start, and how it ends after a timeout or an outage.

use super::*;

#[sqlx::test]
async fn timeout_gives_empty_fields(pool: PgPool) {
    let scenario = Scenario::with_timeout(pool, INVOICE_PHOTO, Duration::from_millis(10)).await;

    let invoice: Value = scenario.request_extraction().await.json();

    assert_empty_review(&invoice);
    assert_eq!(invoice["confidence"], Value::Null);
}

#[sqlx::test]
async fn extraction_without_a_free_permit_asks_for_a_retry(pool: PgPool) {
    let scenario = Scenario::with_timeout(pool, INVOICE_PDF, Duration::from_secs(1)).await;
    let _permit = scenario.app.state.instance.extraction_limit.acquire_permit().await;

    scenario.request_extraction().await.assert_problem(503, "service_unavailable");
}

#[sqlx::test]
async fn missing_page_is_refused(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PHOTO).await;
    scenario.patient.start_rescan(scenario.invoice_id, 2).await;

    scenario.request_extraction().await.assert_problem(422, "pages_missing");
}

#[sqlx::test]
async fn rejected_invoice_is_not_extracted(pool: PgPool) {
    let patient = TestApp::new(pool).create_insured_patient().await;
    let invoice = patient.create_submitted_invoice(json!({})).await;
    patient
        .record_outcome(&invoice, json!({ "status": "rejected", "reject_reason": "Irrtum" }))
        .await;

    let response = patient.post(&format!("{}/extract", format_invoice_path(&invoice))).await;

    response.assert_problem(409, "illegal_transition");
}

#[sqlx::test]
async fn second_extraction_is_refused_while_the_first_runs(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;

    scenario
        .extract_with_interruption(async || {
            scenario.request_extraction().await.assert_problem(409, "extraction_in_progress");
        })
        .await;
}

#[sqlx::test]
async fn page_cannot_be_replaced_during_an_extraction(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;

    scenario
        .extract_with_interruption(async || {
            let response =
                scenario.patient.upload_page(scenario.invoice_id, 1, INVOICE_PHOTO).await;
            response.assert_problem(409, "extraction_in_progress");
        })
        .await;
}

#[sqlx::test]
async fn extraction_finishes_after_the_client_disconnects(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    let permit = scenario.app.state.instance.extraction_limit.acquire_permit().await;

    tokio::select! {
        _ = scenario.request_extraction() => panic!("the extraction ran without a permit"),
        () = scenario.wait_for_status("extracting") => drop(permit),
    }

    scenario.wait_for_status("review").await;
    assert_eq!(scenario.get_invoice().await["amount_eur"], "120.00");
}

#[sqlx::test]
async fn job_moves_an_overdue_extraction_to_review(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;

    scenario
        .extract_with_interruption(async || {
            scenario.app.advance_time(TimeDelta::minutes(3)).await;
            assert_empty_review(&scenario.get_invoice().await);
        })
        .await;
}

#[sqlx::test]
async fn job_leaves_a_running_extraction_alone(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;

    let response = scenario.extract_with_interruption(async || scenario.app.run_jobs().await).await;

    response.assert_json_contains(&json!({ "amount_eur": "120.00" }));
}

#[sqlx::test]
async fn result_that_arrives_after_the_job_is_dropped(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;

    let response = scenario
        .extract_with_interruption(async || scenario.app.advance_time(TimeDelta::minutes(3)).await)
        .await;

    assert_empty_review(&response.json());
}

#[sqlx::test]
async fn extraction_succeeds_when_repeated_after_a_storage_outage(pool: PgPool) {
    let scenario = Scenario::new(pool, INVOICE_PDF).await;
    let response = scenario.app.run_during_storage_outage(scenario.request_extraction()).await;
    response.assert_problem(503, "service_unavailable");

    scenario.request_extraction().await.assert_json_contains(&json!({ "amount_eur": "120.00" }));
}
