use salbei_server::domain::Role;
use serde_json::{Map, Value, json};
use sqlx::PgPool;

use super::{create_app, process::ServerProcess};
use crate::{
    back_office::{STAFF_EMAIL, create_staff_cookie},
    support::{
        CLAIMS_EMAIL, IBAN, INVOICE_PDF, TestUser, get_id, list_operations,
        smtp::{FakeSmtpServer, SmtpBehavior},
    },
};

/// Valid as an email address and as free text.
const TYPED_TEXT: &str = "typed-by-the-user@example.org";
const TEXT_FIELDS: &str = "authorization_code city code email identity_token insurer_name member_no \
    message name nonce password policy_no practice_name provider_name reject_reason search street token";
const PAGE_PATHS: &[&str] = &[
    "/auth/magic",
    "/back-office/accounts",
    "/back-office/advisor-requests",
    "/back-office/audit-log",
    "/back-office/code",
    "/back-office/commissions",
    "/back-office/flyer-orders",
    "/back-office/invoices",
    "/back-office/invoices/{id}",
    "/back-office/sign-in",
];

/// Returns a query, form or body with [`TYPED_TEXT`] in every text field.
fn build_typed_fields(id: &str) -> Map<String, Value> {
    let text_fields = TEXT_FIELDS.split_whitespace().map(|field| (field, json!(TYPED_TEXT)));
    let other_fields = [("id", json!(id)), ("role", json!("patient")), ("active", json!(true))];
    text_fields.chain(other_fields).map(|(field, value)| (field.to_owned(), value)).collect()
}

/// Calls each operation with typed text and without. Those that end an account or a session run last.
async fn call_every_operation(user: &TestUser, id: &str) {
    let fields = build_typed_fields(id);
    let mut operations = list_operations();
    operations.sort_by_key(|operation| {
        (operation.path == "/auth/sign-out", operation.method == "DELETE")
    });
    for operation in operations {
        operation.build_request(user, id).await;
        operation.build_request(user, id).add_query_params(&fields).json(&fields).await;
    }
}

async fn open_every_page(user: &TestUser, staff_cookie: &str, id: &str) {
    let fields = build_typed_fields(id);
    for path in PAGE_PATHS.iter().map(|path| path.replace("{id}", id)) {
        user.get(&path).add_header("cookie", staff_cookie).add_query_params(&fields).await;
        user.post(&path).add_header("cookie", staff_cookie).form(&fields).await;
    }
    user.get(&format!("/r/{TYPED_TEXT}")).await;
    user.get(&format!("/{TYPED_TEXT}")).await;
}

#[sqlx::test]
async fn no_route_logs_personal_data(pool: PgPool) {
    let app = create_app(pool);
    let smtp = FakeSmtpServer::start(SmtpBehavior::RefuseRecipient).await;
    let staff_cookie = create_staff_cookie(&app).await;
    let process = ServerProcess::start(&app, &smtp.url, |_| {});
    let midwife = process.connect_user(&app.create_user(Role::Midwife).await).await;
    let patient = process.connect_user(&app.create_referred_patient(&midwife).await).await;
    let invoice = patient
        .create_invoice_with_file(json!({ "service_date": "2026-02-04" }), INVOICE_PDF)
        .await;
    let id = get_id(&invoice);
    patient.create_contract(json!({ "id": id })).await;
    patient.create_insured_person(json!({ "id": id })).await;
    midwife.post_flyer_order(json!({ "id": id })).await;

    patient.post(&format!("/invoices/{id}/extract")).await.assert_status_ok();
    patient.submit_invoice(&invoice).await.assert_status_failure();
    smtp.set_behavior(SmtpBehavior::Accept);
    patient.submit_invoice(&invoice).await.assert_status_ok();
    open_every_page(&patient, &staff_cookie, id).await;
    call_every_operation(&patient, id).await;
    call_every_operation(&midwife, id).await;

    process.send_sigterm().await;
    process.wait_for_log_entry("shutting down").await;
    let log = process.read_log();
    for operation in list_operations() {
        assert!(
            log.contains(&json!(operation.path).to_string()),
            "{} is not logged",
            operation.path
        );
    }
    let stored_values =
        [IBAN, "AZ-4471", "Lindner", "Tiefenthal", "Hoffmann", "Morgenrot", "Lindenallee", "%PDF"];
    let addresses = [CLAIMS_EMAIL, STAFF_EMAIL, &patient.email, &midwife.email];
    let request_values = ["typed-by-the-user", &patient.token, &midwife.token, &staff_cookie];
    for value in stored_values.iter().chain(&addresses).chain(&request_values) {
        assert_eq!(log.lines().find(|line| line.contains(value)), None);
    }
}
