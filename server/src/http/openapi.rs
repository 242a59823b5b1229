use utoipa::{
    OpenApi as _,
    openapi::{
        Content, OpenApi, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use super::Problem;

/// A public handler opts out of the bearer token with `security(())`.
#[derive(utoipa::OpenApi)]
#[openapi(info(title = "Salbei API"), components(schemas(Problem)), security(("session" = [])))]
struct BaseDescription;

/// Adds what all operations share: the title, the bearer scheme and the error response.
pub fn complete_description(operations: OpenApi) -> OpenApi {
    let mut description = BaseDescription::openapi().merge_from(operations);
    description.info.license = None;
    description
        .components
        .get_or_insert_default()
        .add_security_scheme("session", SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)));

    let error_response = ResponseBuilder::new()
        .description("An error")
        .content("application/problem+json", Content::new(Some(Ref::from_schema_name("Problem"))))
        .build();
    for path in description.paths.paths.values_mut() {
        let operations =
            [&mut path.get, &mut path.post, &mut path.put, &mut path.patch, &mut path.delete];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), error_response.clone().into());
        }
    }
    description
}
