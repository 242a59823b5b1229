//! The rule that keeps a repeated request from sending a second mail.

use uuid::Uuid;

use super::Submission;
use crate::domain::SubmissionOutcome;

/// Returns the outcome of the newest submission that may have reached the insurer and that the
/// caller has not acknowledged. A request sends only when there is none.
///
/// `history` is newest first. `previous_submission_id` acknowledges that submission and all
/// earlier ones.
pub fn find_unacknowledged_outcome(
    history: &[Submission],
    previous_submission_id: Option<Uuid>,
) -> Option<SubmissionOutcome> {
    history
        .iter()
        .take_while(|submission| {
            submission.outcome == SubmissionOutcome::Sending
                || Some(submission.id) != previous_submission_id
        })
        .map(|submission| submission.outcome)
        .find(|&outcome| outcome != SubmissionOutcome::Refused)
}

#[cfg(test)]
mod tests {
    use super::{SubmissionOutcome::*, *};

    fn build_submission(outcome: SubmissionOutcome) -> Submission {
        Submission {
            id: Uuid::new_v4(),
            outcome,
            message_id: String::new(),
            recipient: String::new(),
            amount_eur: Default::default(),
            started_at: Default::default(),
        }
    }

    /// `outcomes` is newest first, and `named_index` points into it.
    fn find_outcome(
        outcomes: &[SubmissionOutcome],
        named_index: Option<usize>,
    ) -> Option<SubmissionOutcome> {
        let history: Vec<_> = outcomes.iter().map(|&outcome| build_submission(outcome)).collect();
        find_unacknowledged_outcome(&history, named_index.map(|index| history[index].id))
    }

    #[test]
    fn refusals_do_not_block() {
        assert_eq!(find_outcome(&[Refused, Refused], None), None);
    }

    #[test]
    fn later_refusal_does_not_hide_an_unknown_outcome() {
        assert_eq!(find_outcome(&[Refused, Unknown], None), Some(Unknown));
    }

    #[test]
    fn naming_the_latest_submission_acknowledges_all() {
        assert_eq!(find_outcome(&[Refused, Unknown, Accepted], Some(0)), None);
    }

    #[test]
    fn naming_an_earlier_submission_does_not_acknowledge_a_later_one() {
        assert_eq!(find_outcome(&[Accepted, Unknown], Some(1)), Some(Accepted));
    }

    #[test]
    fn send_in_progress_cannot_be_acknowledged() {
        assert_eq!(find_outcome(&[Sending], Some(0)), Some(Sending));
    }
}
