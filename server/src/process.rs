//! Runs external programs.

use std::io::{self, ErrorKind};
use std::process::{ExitStatus, Output, Stdio};
use std::time::Duration;

use tokio::io::AsyncWriteExt;
use tokio::process::Command;

use crate::priority::lower_process_priority;

#[derive(Debug, thiserror::Error)]
pub enum ProcessError {
    #[error("{program} is not installed")]
    NotFound { program: String },
    #[error("{program} exceeded its timeout of {timeout:?}")]
    Timeout { program: String, timeout: Duration },
    #[error("{program} failed with {status}: {stderr}")]
    Failed {
        program: String,
        status: ExitStatus,
        stderr: String,
    },
    #[error("cannot run {program}: {error}")]
    Io { program: String, error: io::Error },
}

/// Runs `command` at low priority with `input` as standard input, and returns its standard output.
///
/// The process is killed after `timeout`, or when the future is dropped.
pub async fn run_process(
    command: &mut Command,
    input: &[u8],
    timeout: Duration,
) -> Result<Vec<u8>, ProcessError> {
    let program = command.as_std().get_program().display().to_string();
    match tokio::time::timeout(timeout, collect_output(command, input)).await {
        Ok(Ok(output)) if output.status.success() => Ok(output.stdout),
        Ok(Ok(output)) => Err(ProcessError::Failed {
            program,
            status: output.status,
            stderr: String::from_utf8_lossy(&output.stderr).trim().to_owned(),
        }),
        Ok(Err(error)) if error.kind() == ErrorKind::NotFound => {
            Err(ProcessError::NotFound { program })
        }
        Ok(Err(error)) => Err(ProcessError::Io { program, error }),
        Err(_) => Err(ProcessError::Timeout { program, timeout }),
    }
}

/// Returns the `programs` that are in no directory of `PATH`.
pub fn find_missing_programs(programs: &[&str]) -> Vec<String> {
    let path = std::env::var_os("PATH").unwrap_or_default();
    programs
        .iter()
        .filter(|program| {
            !std::env::split_paths(&path).any(|directory| directory.join(program).is_file())
        })
        .map(ToString::to_string)
        .collect()
}

async fn collect_output(command: &mut Command, input: &[u8]) -> io::Result<Output> {
    let mut child = command
        .stdin(Stdio::piped())
        .stdout(Stdio::piped())
        .stderr(Stdio::piped())
        .kill_on_drop(true)
        .spawn()?;
    if let Some(process_id) = child.id() {
        lower_process_priority(process_id);
    }
    let mut stdin = child.stdin.take().expect("standard input is piped");
    let write_input = async move {
        match stdin.write_all(input).await {
            // A program may exit before it has read all input; its status reports any failure.
            Err(error) if error.kind() == ErrorKind::BrokenPipe => Ok(()),
            result => result,
        }
    };
    let ((), output) = tokio::try_join!(write_input, child.wait_with_output())?;
    Ok(output)
}

#[cfg(test)]
mod tests {
    use rustix::process::{Pid, test_kill_process};

    use super::*;

    const TIMEOUT: Duration = Duration::from_secs(60);
    const POLL_INTERVAL: Duration = Duration::from_millis(10);

    #[tokio::test]
    async fn pipes_input_larger_than_the_pipe_buffer() {
        let input = vec![7; 1 << 20];
        let output = run_process(&mut Command::new("cat"), &input, TIMEOUT).await;
        assert_eq!(output.unwrap(), input);
    }

    #[tokio::test]
    async fn names_a_missing_program() {
        let result = run_process(&mut Command::new("champa-missing"), b"", TIMEOUT).await;
        assert_eq!(
            result.unwrap_err().to_string(),
            "champa-missing is not installed"
        );
    }

    #[tokio::test]
    async fn reports_the_status_of_a_program_that_ignores_its_input() {
        let result = run_process(&mut Command::new("false"), &vec![0; 1 << 20], TIMEOUT).await;
        assert!(matches!(result, Err(ProcessError::Failed { .. })));
    }

    #[tokio::test]
    async fn stops_at_the_timeout() {
        let result = run_process(Command::new("sleep").arg("600"), b"", POLL_INTERVAL).await;
        assert!(matches!(result, Err(ProcessError::Timeout { .. })));
    }

    #[tokio::test]
    async fn kills_the_process_when_cancelled() {
        let pid_file = tempfile::NamedTempFile::new().unwrap();
        let read_pid = || {
            Pid::from_raw(
                std::fs::read_to_string(&pid_file)
                    .ok()?
                    .trim()
                    .parse()
                    .ok()?,
            )
        };
        let mut command = Command::new("sh");
        command
            .args(["-c", r#"echo $$ > "$0"; exec sleep 600"#])
            .arg(pid_file.path());
        let task = tokio::spawn(async move { run_process(&mut command, b"", Duration::MAX).await });
        wait_until(|| read_pid().is_some()).await;

        task.abort();

        wait_until(|| test_kill_process(read_pid().unwrap()).is_err()).await;
    }

    #[test]
    fn lists_only_the_missing_programs() {
        assert_eq!(
            find_missing_programs(&["sh", "champa-missing"]),
            ["champa-missing"]
        );
    }

    async fn wait_until(condition: impl Fn() -> bool) {
        let deadline = tokio::time::Instant::now() + TIMEOUT;
        while !condition() {
            assert!(
                tokio::time::Instant::now() < deadline,
                "the condition stayed false"
            );
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    }
}
