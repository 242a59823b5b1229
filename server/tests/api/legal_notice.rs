use sqlx::PgPool;

use crate::support::TestApp;

#[sqlx::test]
async fn public_pages_link_to_the_notice_in_both_languages(pool: PgPool) {
    let app = TestApp::new(pool);

    for path in ["/r/000000", "/auth/magic"] {
        for language in ["de", "en"] {
            let page = app.server.get(path).add_header("accept-language", language).await;

            page.assert_text_contains(r#"href="/legal-notice""#);
            page.assert_text_contains(r#"href="/legal-notice#privacy""#);
        }
    }
}

#[sqlx::test]
async fn notice_shows_only_the_configured_details(pool: PgPool) {
    let app = TestApp::with_services(pool, |services| {
        services.settings.operator.vat_id = Some("DE123456789".to_owned());
    });

    let page = app.server.get("/legal-notice").add_header("accept-language", "en").await;

    page.assert_text_contains("Salbei Beispiel GmbH");
    page.assert_text_contains("VAT ID: DE123456789");
    assert!(!page.text().contains("Phone"));
}
