use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use salbei_server::infrastructure::clock::Clock;

/// Follows the system clock until it is pinned.
#[derive(Default)]
pub struct FakeClock(Mutex<ClockState>);

#[derive(Default)]
struct ClockState {
    pinned_time: Option<DateTime<Utc>>,
    offset: TimeDelta,
}

impl FakeClock {
    pub fn pin_time(&self, time: DateTime<Utc>) {
        *self.0.lock().unwrap() = ClockState { pinned_time: Some(time), offset: TimeDelta::zero() };
    }

    pub fn advance_time(&self, duration: TimeDelta) {
        self.0.lock().unwrap().offset += duration;
    }
}

impl Clock for FakeClock {
    fn now(&self) -> DateTime<Utc> {
        let state = self.0.lock().unwrap();
        state.pinned_time.unwrap_or_else(Utc::now) + state.offset
    }
}
