//! Lowers the scheduling priority of CPU-heavy work, so that text translation preempts it.

use std::panic::{self, AssertUnwindSafe};
use std::thread;

use rustix::process::{Pid, setpriority_process};
use tokio::sync::oneshot;

/// At 10, full queues still delay about one translation in twenty by a whole time slice.
const LOW_PRIORITY_NICENESS: i32 = 15;

/// Runs `job` on its own low-priority thread. Threads that `job` starts inherit the priority.
///
/// Tokio's blocking pool is not used because an unprivileged thread cannot raise its priority again.
pub async fn run_at_low_priority<T: Send + 'static>(job: impl FnOnce() -> T + Send + 'static) -> T {
    let (sender, receiver) = oneshot::channel();
    thread::spawn(move || {
        lower_thread_priority();
        // Sending fails only when the caller was cancelled.
        sender.send(panic::catch_unwind(AssertUnwindSafe(job))).ok();
    });
    let result = receiver.await.expect("the thread always sends its result");
    result.unwrap_or_else(|payload| panic::resume_unwind(payload))
}

fn lower_thread_priority() {
    // Only Linux keeps a niceness for each thread; elsewhere it would apply to the whole server.
    if cfg!(target_os = "linux") {
        lower_priority(None);
    }
}

pub fn lower_process_priority(process_id: u32) {
    if let Some(pid) = Pid::from_raw(process_id.cast_signed()) {
        lower_priority(Some(pid));
    }
}

fn lower_priority(pid: Option<Pid>) {
    // This fails when the process has exited or already has a lower priority. Neither matters.
    setpriority_process(pid, LOW_PRIORITY_NICENESS).ok();
}

#[cfg(all(test, target_os = "linux"))]
mod tests {
    use rustix::process::getpriority_process;

    use super::*;

    #[tokio::test]
    async fn lowers_the_priority_of_the_job_only() {
        let initial_niceness = getpriority_process(None).unwrap();

        let job_niceness = run_at_low_priority(|| getpriority_process(None).unwrap()).await;

        assert!(job_niceness >= LOW_PRIORITY_NICENESS);
        assert_eq!(getpriority_process(None).unwrap(), initial_niceness);
    }
}
