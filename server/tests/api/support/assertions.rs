use axum_test::TestResponse;
use serde_json::{Value, json};

pub trait ProblemAssertions {
    fn assert_problem(&self, status: u16, code: &str);
    /// Asserts that `field` is the only invalid field.
    fn assert_field_error(&self, field: &str, code: &str);
}

impl ProblemAssertions for TestResponse {
    #[track_caller]
    fn assert_problem(&self, status: u16, code: &str) {
        assert_eq!(self.status_code(), status, "body: {}", self.text());
        assert_eq!(self.content_type(), "application/problem+json");
        assert_eq!(self.json::<Value>()["code"], code);
    }

    #[track_caller]
    fn assert_field_error(&self, field: &str, code: &str) {
        self.assert_problem(422, "validation_failed");
        assert_eq!(self.json::<Value>()["errors"], json!([{ "field": field, "code": code }]));
    }
}
