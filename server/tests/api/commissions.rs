use futures_util::future::join_all;
use salbei_server::{
    commissions::{
        self, Commission, CommissionStatus,
        CommissionStatus::{Approved, Cancelled, Paid},
    },
    domain::Role,
    http::ErrorCode,
};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{IBAN, TestApp, TestUser, format_contract_path};

/// A midwife and the patient whom she referred.
struct Fixture {
    app: TestApp,
    midwife: TestUser,
    patient: TestUser,
}

impl Fixture {
    async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool);
        let midwife = app.create_user(Role::Midwife).await;
        let patient = app.create_referred_patient(&midwife).await;
        Self { app, midwife, patient }
    }

    /// Creates a pending commission and takes it through `statuses`.
    async fn with_commission(pool: PgPool, statuses: &[CommissionStatus]) -> Self {
        let fixture = Self::new(pool).await;
        fixture.patient.create_contract(json!({})).await;
        for &status in statuses {
            fixture.change_status(status).await.unwrap();
        }
        fixture
    }

    async fn list_commissions(&self) -> Vec<Commission> {
        let mut connection = self.app.state.pool.acquire().await.unwrap();
        commissions::list_commissions(&mut connection, &self.app.state, self.midwife.id)
            .await
            .unwrap()
    }

    async fn change_status(&self, status: CommissionStatus) -> Result<(), ErrorCode> {
        let id = self.list_commissions().await[0].id;
        self.app.change_commission_status(id, status).await
    }

    async fn get_totals(&self) -> Value {
        self.midwife.get_json("/dashboard").await["commissions"].take()
    }
}

fn create_totals(pending: &str, approved: &str, paid: &str) -> Value {
    json!({ "pending_eur": pending, "approved_eur": approved, "paid_eur": paid })
}

#[sqlx::test]
async fn sign_up_alone_earns_nothing(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    assert_eq!(fixture.get_totals().await, create_totals("0.00", "0.00", "0.00"));
}

#[sqlx::test]
async fn first_contract_earns_fifty_euros_pending(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    fixture.patient.create_contract(json!({})).await;

    assert_eq!(fixture.get_totals().await, create_totals("50.00", "0.00", "0.00"));
}

#[sqlx::test]
async fn each_patient_earns_a_commission(pool: PgPool) {
    let fixture = Fixture::with_commission(pool, &[]).await;

    fixture.app.create_commission(&fixture.midwife).await;

    assert_eq!(fixture.get_totals().await, create_totals("100.00", "0.00", "0.00"));
}

#[sqlx::test]
async fn contract_created_as_ended_earns_nothing(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    fixture.patient.create_contract(json!({ "status": "ended" })).await;

    assert!(fixture.list_commissions().await.is_empty());
}

#[sqlx::test]
async fn activating_an_ended_contract_earns_the_commission(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let contract = fixture.patient.create_contract(json!({ "status": "ended" })).await;

    fixture.patient.patch_contract(&contract, json!({ "status": "active" })).await;

    assert_eq!(fixture.list_commissions().await.len(), 1);
}

#[sqlx::test]
async fn simultaneous_contracts_earn_one_commission(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let requests = join_all((0..4).map(|_| fixture.patient.create_contract(json!({}))));

    fixture.app.force_race("commissions", requests).await;

    assert_eq!(fixture.list_commissions().await.len(), 1);
}

#[sqlx::test]
async fn deleting_and_adding_a_contract_earns_one_commission(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let contract = fixture.patient.create_contract(json!({})).await;

    fixture.patient.delete(&format_contract_path(&contract)).await.assert_status_success();
    fixture.patient.create_contract(json!({})).await;

    assert_eq!(fixture.list_commissions().await.len(), 1);
}

#[sqlx::test]
async fn code_entered_after_the_first_contract_earns_nothing(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let patient = fixture.app.create_patient().await;
    patient.create_contract(json!({})).await;

    patient.enter_referral_code(&fixture.midwife.get_referral_code().await).await;
    patient.create_contract(json!({})).await;

    assert!(fixture.list_commissions().await.is_empty());
}

#[sqlx::test]
async fn practice_earns_no_commission(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let practice = app.create_user(Role::Practice).await;

    app.create_referred_patient(&practice).await.create_contract(json!({})).await;

    assert!(sqlx::query("SELECT FROM commissions").fetch_all(&pool).await.unwrap().is_empty());
}

#[sqlx::test]
async fn approval_moves_the_amount_to_the_approved_total(pool: PgPool) {
    let fixture = Fixture::with_commission(pool, &[Approved]).await;

    assert_eq!(fixture.get_totals().await, create_totals("0.00", "50.00", "0.00"));
}

#[sqlx::test]
async fn payment_moves_the_amount_to_the_paid_total(pool: PgPool) {
    let fixture = Fixture::with_commission(pool, &[Approved, Paid]).await;

    assert_eq!(fixture.get_totals().await, create_totals("0.00", "0.00", "50.00"));
}

#[sqlx::test]
async fn cancelled_commission_counts_in_no_total(pool: PgPool) {
    let fixture = Fixture::with_commission(pool, &[Cancelled]).await;

    assert_eq!(fixture.get_totals().await, create_totals("0.00", "0.00", "0.00"));
}

#[sqlx::test]
async fn payment_shows_on_the_referral(pool: PgPool) {
    let fixture = Fixture::with_commission(pool, &[Approved, Paid]).await;

    let referral = &fixture.midwife.get_json("/referrals").await[0];
    assert_eq!(referral["status"], "paid");
    assert_eq!(referral["commission"], json!({ "amount_eur": "50.00", "status": "paid" }));
}

#[sqlx::test]
async fn payment_requires_approval(pool: PgPool) {
    let fixture = Fixture::with_commission(pool, &[]).await;

    assert_eq!(fixture.change_status(Paid).await, Err(ErrorCode::IllegalTransition));
}

#[sqlx::test]
async fn payment_requires_an_iban(pool: PgPool) {
    let fixture = Fixture::with_commission(pool.clone(), &[Approved]).await;
    sqlx::query("UPDATE profiles SET iban = NULL").execute(&pool).await.unwrap();

    assert_eq!(fixture.change_status(Paid).await, Err(ErrorCode::IbanRequired));
}

#[sqlx::test]
async fn one_of_simultaneous_decisions_succeeds(pool: PgPool) {
    let fixture = Fixture::with_commission(pool, &[Approved]).await;
    let decisions = join_all([Paid, Paid, Cancelled].map(|status| fixture.change_status(status)));

    let results = fixture.app.force_race("commissions", decisions).await;

    assert_eq!(results.iter().filter(|result| result.is_ok()).count(), 1);
}

#[sqlx::test]
async fn paid_commission_keeps_its_payee_after_a_profile_edit(pool: PgPool) {
    let fixture = Fixture::with_commission(pool, &[Approved, Paid]).await;

    let changes = json!({ "name": "Lena Brandt", "iban": "DE02120300000000202051" });
    fixture.midwife.patch("/me").json(&changes).await.assert_status_ok();

    let commission = fixture.list_commissions().await.remove(0);
    assert_eq!(commission.payee_name.unwrap(), "Lena Hoffmann");
    assert_eq!(commission.payee_iban.unwrap(), IBAN);
}

#[sqlx::test]
async fn status_change_sends_a_push(pool: PgPool) {
    let fixture = Fixture::with_commission(pool, &[]).await;
    fixture.midwife.register_push_token("ios").await;

    fixture.change_status(Approved).await.unwrap();

    assert_eq!(
        fixture.app.get_pushes().await[0].message.data,
        json!({ "type": "commission_updated" })
    );
}

#[sqlx::test]
async fn paid_commission_is_retained_on_its_last_day(pool: PgPool) {
    let fixture = Fixture::with_commission(pool, &[Approved, Paid]).await;

    fixture.app.fakes.clock.pin_time("2035-12-31T23:59:00+01:00".parse().unwrap());
    fixture.app.run_jobs().await;

    assert_eq!(fixture.list_commissions().await.len(), 1);
}

#[sqlx::test]
async fn paid_commission_is_erased_after_its_retention(pool: PgPool) {
    let fixture = Fixture::with_commission(pool, &[Approved, Paid]).await;

    fixture.app.fakes.clock.pin_time("2036-01-01T00:00:00+01:00".parse().unwrap());
    fixture.app.run_jobs().await;

    assert!(fixture.list_commissions().await.is_empty());
}
