use std::collections::HashMap;

use axum_test::TestRequest;
use salbei_server::domain::Role;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{Operation, TestApp, get_id, list_operations};

const UNUSED_ID: &str = "00000000-0000-4000-8000-000000000000";
const PUBLIC_PATHS: &[&str] = &[
    "/auth/apple",
    "/auth/email",
    "/auth/google",
    "/auth/magic",
    "/auth/magic/verify",
    "/events",
    "/health",
    "/legal",
    "/referral-codes/{code}",
];
const ALL_ROLES_PREFIXES: &[&str] = &["/auth/sign-out", "/me", "/push-token"];
const PARTNER_PREFIXES: &[&str] = &["/dashboard", "/flyer", "/referrals"];

impl Operation {
    fn has_prefix(&self, prefixes: &[&str]) -> bool {
        prefixes.iter().any(|prefix| self.path.starts_with(prefix))
    }

    fn is_allowed_for(&self, role: Role) -> bool {
        self.has_prefix(ALL_ROLES_PREFIXES)
            || self.has_prefix(PARTNER_PREFIXES) == (role != Role::Patient)
    }

    async fn assert_status(&self, request: TestRequest, expected: u16) {
        assert_eq!(request.await.status_code(), expected, "{} {}", self.method, self.path);
    }
}

fn list_protected_operations() -> Vec<Operation> {
    let mut operations = list_operations();
    operations.retain(|operation| !PUBLIC_PATHS.contains(&operation.path.as_str()));
    operations
}

/// Returns one record of other accounts per first path segment.
async fn create_foreign_records(app: &TestApp) -> HashMap<&'static str, Value> {
    let patient = app.create_patient().await;
    let midwife = app.create_user(Role::Midwife).await;
    HashMap::from([
        ("contracts", patient.create_contract(json!({})).await),
        ("insured-persons", patient.create_insured_person(json!({})).await),
        ("invoices", patient.create_submittable_invoice(json!({})).await),
        ("flyer-orders", midwife.post_flyer_order(json!({})).await.json()),
    ])
}

#[sqlx::test]
async fn every_route_refuses_a_request_without_a_token(pool: PgPool) {
    let user = TestApp::new(pool).create_patient().await;

    for operation in list_protected_operations() {
        let request = operation.build_request(&user, UNUSED_ID).clear_headers();
        operation.assert_status(request, 401).await;
    }
}

#[sqlx::test]
async fn every_route_refuses_the_other_roles(pool: PgPool) {
    let app = TestApp::new(pool);

    for role in [Role::Patient, Role::Practice, Role::Midwife] {
        let user = app.create_user(role).await;
        for operation in
            list_protected_operations().iter().filter(|operation| !operation.is_allowed_for(role))
        {
            operation.assert_status(operation.build_request(&user, UNUSED_ID), 403).await;
        }
    }
}

#[sqlx::test]
async fn every_route_hides_the_records_of_other_accounts(pool: PgPool) {
    let app = TestApp::new(pool);
    let foreign_records = create_foreign_records(&app).await;
    let patient = app.create_patient().await;
    let midwife = app.create_user(Role::Midwife).await;

    for operation in
        list_protected_operations().iter().filter(|operation| operation.path.contains("{id}"))
    {
        let user = if operation.is_allowed_for(Role::Patient) { &patient } else { &midwife };
        let id = get_id(&foreign_records[operation.path.split('/').nth(1).unwrap()]);
        operation.assert_status(operation.build_request(user, id), 404).await;
    }
}
