//! Child processes that read stdin and write stdout, so no page touches the disk.

use std::io;
use std::process::{Output, Stdio};
use std::time::Duration;

use tokio::io::{AsyncRead, AsyncReadExt, AsyncWriteExt};
use tokio::process::{Child, Command};

use crate::Error;

/// A backstop for callers that have no deadline of their own.
const TIMEOUT: Duration = Duration::from_secs(20);
const MAX_OUTPUT_BYTES: u64 = 16 * 1024 * 1024;

/// A running child process. Dropping it kills the process.
pub struct Tool {
    program: &'static str,
    child: Child,
}

impl Tool {
    pub fn spawn(program: &'static str, arguments: &[&str]) -> Result<Self, Error> {
        let child = Command::new(program)
            .args(arguments)
            // Tesseract's OpenMP threads cost more CPU time than they save.
            .env("OMP_THREAD_LIMIT", "1")
            .stdin(Stdio::piped())
            .stdout(Stdio::piped())
            .stderr(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .map_err(|source| Error::ToolIo { program, source })?;
        Ok(Self { program, child })
    }

    /// Writes `input` to stdin and returns stdout, or an error for a non-zero exit status.
    pub async fn read_stdout(self, input: &[u8]) -> Result<Vec<u8>, Error> {
        let program = self.program;
        let Output { status, stdout, .. } = self.read_output(input).await?;
        if !status.success() {
            return Err(Error::ToolFailed { program, status });
        }
        Ok(stdout)
    }

    /// Writes `input` to stdin and waits for the process to exit with any status.
    pub async fn read_output(mut self, input: &[u8]) -> Result<Output, Error> {
        let program = self.program;
        tokio::time::timeout(TIMEOUT, exchange_data(&mut self.child, input))
            .await
            .unwrap_or_else(|elapsed| Err(elapsed.into()))
            .map_err(|source| Error::ToolIo { program, source })
    }
}

async fn exchange_data(child: &mut Child, input: &[u8]) -> io::Result<Output> {
    let mut stdin = child.stdin.take().expect("stdin is piped");
    let write_input = async move {
        match stdin.write_all(input).await {
            // The exit status explains why the process stopped reading.
            Err(error) if error.kind() == io::ErrorKind::BrokenPipe => Ok(()),
            result => result,
        }
    };
    let ((), stdout, stderr) = tokio::try_join!(
        write_input,
        read_bounded(child.stdout.take().expect("stdout is piped")),
        read_bounded(child.stderr.take().expect("stderr is piped")),
    )?;
    let status = child.wait().await?;
    Ok(Output { status, stdout, stderr })
}

/// Closes the pipe at the limit, so a process that writes more fails on its next write.
async fn read_bounded(pipe: impl AsyncRead + Unpin) -> io::Result<Vec<u8>> {
    let mut bytes = Vec::new();
    pipe.take(MAX_OUTPUT_BYTES).read_to_end(&mut bytes).await?;
    Ok(bytes)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn dropping_a_tool_kills_its_process() {
        let mut tool = Tool::spawn("sleep", &["600"]).unwrap();
        let stdout = tool.child.stdout.take().unwrap();
        drop(tool);
        // The pipe closes only when the process has ended.
        assert!(tokio::time::timeout(TIMEOUT, read_bounded(stdout)).await.is_ok());
    }

    #[tokio::test]
    async fn reports_a_process_that_fails_without_reading_its_input() {
        let result = Tool::spawn("false", &[]).unwrap().read_stdout(&vec![0; 1_000_000]).await;
        assert!(matches!(result, Err(Error::ToolFailed { program: "false", .. })));
    }
}
