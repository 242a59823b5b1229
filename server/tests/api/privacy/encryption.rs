use salbei_dev::services::ENCRYPTION_KEYS;
use sqlx::PgPool;

use super::{ADVISOR_MESSAGE, MEMBER_NO, REJECT_REASON, find_tables_containing, populate_account};
use crate::support::{CLAIMS_EMAIL, IBAN, INVOICE_PDF, TestApp, TestUser};

#[sqlx::test]
async fn database_holds_no_sensitive_value_in_plaintext(pool: PgPool) {
    let app = TestApp::new(pool.clone());

    populate_account(&app.create_patient().await).await;

    for value in
        [IBAN, "AZ-4471-0925", "Lindner", MEMBER_NO, ADVISOR_MESSAGE, REJECT_REASON, "%PDF-1."]
    {
        assert_eq!(find_tables_containing(&pool, value).await, [""; 0], "{value}");
    }
}

#[sqlx::test]
async fn data_of_an_earlier_key_is_usable_after_a_rotation(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let invoice = populate_account(&patient).await;
    let keys = format!("2:AQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQE=,{ENCRYPTION_KEYS}");
    let rotated_app = app.start_instance(|services| services.cipher = keys.parse().unwrap());

    TestUser { server: rotated_app.server.clone(), ..patient }.resubmit_invoice(&invoice).await;

    let claim = &rotated_app.get_mails(CLAIMS_EMAIL).await[1];
    assert!(claim.body.contains(IBAN));
    assert_eq!(claim.attachments, [INVOICE_PDF]);
}
