//! Bounds how many CPU-heavy requests run and wait.

use std::num::NonZeroUsize;
use std::sync::Arc;

use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use crate::error::{ApiError, ErrorCode};
use crate::priority::run_at_low_priority;

/// Short, so that a queued photo still finishes within the app's 10 s timeout.
const WAITING_JOBS_PER_CORE: usize = 2;

#[derive(Clone)]
pub struct JobQueue {
    /// One permit for each job that is running or waiting.
    admission: Arc<Semaphore>,
    execution: Arc<Semaphore>,
}

/// The right to use one core, until dropped.
#[derive(Debug, Clone)]
pub struct JobPermit {
    _permits: Arc<[OwnedSemaphorePermit; 2]>,
}

pub fn count_cores() -> usize {
    std::thread::available_parallelism().map_or(1, NonZeroUsize::get)
}

impl Default for JobQueue {
    fn default() -> Self {
        Self::new(count_cores(), count_cores() * WAITING_JOBS_PER_CORE)
    }
}

impl JobQueue {
    pub fn new(running_limit: usize, waiting_limit: usize) -> Self {
        Self {
            admission: Arc::new(Semaphore::new(running_limit + waiting_limit)),
            execution: Arc::new(Semaphore::new(running_limit)),
        }
    }

    /// Waits for a free core, in arrival order. Fails at once with `server_busy` when the queue is full.
    pub async fn acquire(&self) -> Result<JobPermit, ApiError> {
        let admission = Arc::clone(&self.admission)
            .try_acquire_owned()
            .map_err(|_| ApiError::new(ErrorCode::ServerBusy, "the job queue is full"))?;
        let execution = Arc::clone(&self.execution)
            .acquire_owned()
            .await
            .expect("the semaphore is never closed");
        Ok(JobPermit {
            _permits: Arc::new([admission, execution]),
        })
    }
}

impl JobPermit {
    /// Runs `job` at low priority. The permit is held until `job` ends, even if the request is cancelled.
    pub async fn run_blocking<T: Send + 'static>(
        &self,
        job: impl FnOnce() -> T + Send + 'static,
    ) -> T {
        let permit = self.clone();
        run_at_low_priority(move || {
            let _permit = permit;
            job()
        })
        .await
    }
}

#[cfg(test)]
mod tests {
    use futures_util::FutureExt;

    use super::*;

    #[tokio::test]
    async fn rejects_a_job_when_the_queue_is_full() {
        let queue = JobQueue::new(1, 0);
        let _permit = queue.acquire().await.unwrap();

        assert_eq!(
            queue.acquire().await.unwrap_err().code,
            ErrorCode::ServerBusy
        );
    }

    #[tokio::test]
    async fn starts_a_waiting_job_when_the_running_one_ends() {
        let queue = JobQueue::new(1, 1);
        let permit = queue.acquire().await.unwrap();
        let mut waiting_job = Box::pin(queue.acquire());
        assert!(waiting_job.as_mut().now_or_never().is_none());

        drop(permit);

        assert!(waiting_job.await.is_ok());
    }

    #[tokio::test]
    async fn holds_the_permit_of_a_cancelled_job_that_still_runs() {
        let queue = JobQueue::new(1, 0);
        let permit = queue.acquire().await.unwrap();
        let (_sender, receiver) = std::sync::mpsc::channel::<()>();

        permit.run_blocking(move || receiver.recv()).now_or_never();
        drop(permit);

        assert!(queue.acquire().await.is_err());
    }
}
