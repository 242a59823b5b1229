use axum::http::Method;
use axum_test::TestRequest;
use salbei_server::router;
use serde_json::json;

use super::{TestUser, build_upload_query, create_blank_page};

pub struct Operation {
    pub method: Method,
    pub path: String,
}

impl Operation {
    /// Builds a request for the record `id`, with a body that passes the validation.
    pub fn build_request(&self, user: &TestUser, id: &str) -> TestRequest {
        let segments = self.path.split('/').map(|segment| match segment {
            "{id}" => id,
            parameter if parameter.starts_with('{') => "1",
            literal => literal,
        });
        let request = user.request(self.method.clone(), &segments.collect::<Vec<_>>().join("/"));
        if self.path.contains("/images/") {
            let page = create_blank_page(255);
            request.add_query_params(build_upload_query(&page)).bytes(page.into())
        } else if self.path.ends_with("/outcome") {
            request.json(&json!({ "status": "paid", "reimbursed_eur": "1.00" }))
        } else {
            request.json(&json!({}))
        }
    }
}

/// Reads the OpenAPI description, so that a new route is covered without a new test.
pub fn list_operations() -> Vec<Operation> {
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
    assert!(!operations.is_empty());
    operations
}
