use std::thread::available_parallelism;

use tokio::sync::{Semaphore, SemaphorePermit};

/// Bounds how many CPU-heavy tasks of one kind run at once. Waiting tasks run in arrival order.
pub struct ConcurrencyLimit(Semaphore);

impl ConcurrencyLimit {
    pub fn new(task_count: usize) -> Self {
        Self(Semaphore::new(task_count))
    }

    pub async fn acquire_permit(&self) -> SemaphorePermit<'_> {
        self.0.acquire().await.expect("the semaphore is never closed")
    }
}

/// One task for every two cores, which leaves CPU time for the rest of the API.
impl Default for ConcurrencyLimit {
    fn default() -> Self {
        Self::new(available_parallelism().map_or(1, |core_count| core_count.get().div_ceil(2)))
    }
}
