//! Streams the export as a ZIP archive, so that it is neither held in memory nor written to disk.

use std::io::{self, BufWriter, Write};

use anyhow::Result;
use axum::body::Body;
use futures_util::stream;
use tokio::{runtime::Handle, sync::mpsc};
use zip::{ZipWriter, write::SimpleFileOptions};

use super::export::AccountData;
use crate::{
    images,
    state::{AppState, Services},
};

pub fn stream_archive(state: AppState, data: AccountData) -> Body {
    let (sender, mut receiver) = mpsc::channel(1);
    tokio::task::spawn_blocking(move || {
        if let Err(error) = write_archive(&state, &data, BufWriter::new(ChunkWriter(&sender))) {
            tracing::warn!("export aborted: {error:#}");
            // This breaks off the response, so the client cannot mistake it for a whole archive.
            let _ = sender.blocking_send(Err(error));
        }
    });
    Body::from_stream(stream::poll_fn(move |context| receiver.poll_recv(context)))
}

fn write_archive(state: &Services, data: &AccountData, output: impl Write) -> Result<()> {
    let options = SimpleFileOptions::default();
    let mut archive = ZipWriter::new_stream(output);
    archive.start_file("data.json", options)?;
    archive.write_all(&serde_json::to_vec_pretty(data)?)?;
    for invoice in data.invoices.iter().filter(|invoice| !invoice.images.is_empty()) {
        for file in Handle::current().block_on(images::read_files(state, invoice.id))? {
            let extension = file.content_type.rsplit('/').next().unwrap_or_default();
            archive.start_file(
                format!("pages/{}-{}.{extension}", invoice.reference, file.page),
                options,
            )?;
            archive.write_all(&file.bytes)?;
        }
    }
    Ok(archive.finish()?.flush()?)
}

struct ChunkWriter<'a>(&'a mpsc::Sender<Result<Vec<u8>>>);

impl Write for ChunkWriter<'_> {
    fn write(&mut self, chunk: &[u8]) -> io::Result<usize> {
        self.0.blocking_send(Ok(chunk.to_vec())).map_err(|_| io::ErrorKind::BrokenPipe)?;
        Ok(chunk.len())
    }

    fn flush(&mut self) -> io::Result<()> {
        Ok(())
    }
}
