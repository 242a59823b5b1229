//! Streams the export as a ZIP archive, so that it is neither held in memory nor written to disk.

use std::{
    io::{self, BufWriter, Write},
    time::Duration,
};

use anyhow::Result;
use axum::body::Body;
use futures_util::{StreamExt, stream};
use tokio::{runtime::Handle, sync::mpsc};
use zip::{ZipWriter, write::SimpleFileOptions};

use super::export::AccountData;
use crate::{
    http::ApiError,
    images,
    state::{AppState, Services},
};

/// A client that stops reading must not keep a thread and its decrypted pages for ever.
const WRITE_TIMEOUT: Duration = Duration::from_mins(2);

pub fn stream_archive(state: AppState, data: AccountData) -> Body {
    let (sender, mut receiver) = mpsc::channel(1);
    let writer = tokio::task::spawn_blocking(move || {
        write_archive(&state, data, BufWriter::new(ChunkWriter(sender)))
            .inspect_err(|error| tracing::warn!("export aborted: {error:#}"))
    });
    let chunks = stream::poll_fn(move |context| receiver.poll_recv(context)).map(Ok);
    // An error breaks off the response, so the client cannot mistake it for a whole archive.
    let result = stream::once(async { writer.await?.map(|()| Vec::new()) });
    Body::from_stream(chunks.chain(result))
}

fn write_archive(state: &Services, mut data: AccountData, output: impl Write) -> Result<()> {
    let options = SimpleFileOptions::default();
    let mut archive = ZipWriter::new_stream(output);
    for page in &data.pages {
        let extension = page.content_type.rsplit('/').next().unwrap_or_default();
        let name = format!("pages/{}-{}.{extension}", page.reference, page.page);
        match Handle::current().block_on(images::read_file(state, &page.storage_path)) {
            Ok(bytes) => {
                archive.start_file(name, options)?;
                archive.write_all(&bytes)?;
            }
            Err(ApiError::Storage(object_store::Error::NotFound { .. })) => {
                tracing::error!(storage_path = page.storage_path, "file is missing from the store");
                data.missing_pages.push(name);
            }
            Err(error) => return Err(error.into()),
        }
    }
    archive.start_file("data.json", options)?;
    archive.write_all(&serde_json::to_vec_pretty(&data)?)?;
    Ok(archive.finish()?.flush()?)
}

struct ChunkWriter(mpsc::Sender<Vec<u8>>);

impl Write for ChunkWriter {
    fn write(&mut self, chunk: &[u8]) -> io::Result<usize> {
        Handle::current()
            .block_on(self.0.send_timeout(chunk.to_vec(), WRITE_TIMEOUT))
            .map_err(|_| io::ErrorKind::BrokenPipe)?;
        Ok(chunk.len())
    }

    fn flush(&mut self) -> io::Result<()> {
        Ok(())
    }
}
