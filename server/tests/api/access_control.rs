//! Walks every operation of the OpenAPI description, so a new route is covered without a new test.

use std::collections::HashMap;

use axum::http::Method;
use axum_test::TestRequest;
use salbei_server::{domain::Role, router};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use sqlx::PgPool;

use crate::support::{TestApp, TestUser, create_blank_page, get_id};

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

struct Operation {
    method: Method,
    path: String,
}

impl Operation {
    fn has_prefix(&self, prefixes: &[&str]) -> bool {
        prefixes.iter().any(|prefix| self.path.starts_with(prefix))
    }

    fn is_allowed_for(&self, role: Role) -> bool {
        self.has_prefix(ALL_ROLES_PREFIXES)
            || self.has_prefix(PARTNER_PREFIXES) == (role != Role::Patient)
    }

    /// Builds a request with a valid body, so that only the access check can refuse it.
    fn build_request(&self, user: &TestUser, id: &str) -> TestRequest {
        let segments = self.path.split('/').map(|segment| match segment {
            "{id}" => id.to_owned(),
            parameter if parameter.starts_with('{') => "1".to_owned(),
            literal => literal.to_owned(),
        });
        let request = user.request(self.method.clone(), &segments.collect::<Vec<_>>().join("/"));
        if self.path.contains("/images/") {
            let page = create_blank_page(255);
            let sha256 = hex::encode(Sha256::digest(&page));
            let query = json!({ "upload_id": id, "size_bytes": page.len(), "sha256": sha256 });
            request.add_query_params(query).bytes(page.into())
        } else if self.path.ends_with("/outcome") {
            request.json(&json!({ "status": "paid", "reimbursed_eur": "1.00" }))
        } else {
            request.json(&json!({}))
        }
    }

    async fn assert_status(&self, request: TestRequest, expected: u16) {
        assert_eq!(request.await.status_code(), expected, "{} {}", self.method, self.path);
    }
}

fn list_protected_operations() -> Vec<Operation> {
    let description = serde_json::to_value(router::build_openapi()).unwrap();
    let mut operations = Vec::new();
    for (path, item) in description["paths"].as_object().unwrap() {
        for method in item.as_object().unwrap().keys() {
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
            });
        }
    }
    operations.retain(|operation| !PUBLIC_PATHS.contains(&operation.path.as_str()));
    assert!(!operations.is_empty());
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
