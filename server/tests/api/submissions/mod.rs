mod claim_mail;
mod idempotency;
mod requirements;
mod smtp_faults;
