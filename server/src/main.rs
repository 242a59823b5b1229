use std::{process::ExitCode, sync::Arc};

use anyhow::{Context, Result};
use clap::Parser;
use salbei_server::{config::Config, router, server};
use tokio::net::TcpListener;
use tracing::level_filters::LevelFilter;
use tracing_subscriber::EnvFilter;

#[derive(Parser)]
#[command(version, about = "The Salbei server")]
enum Command {
    /// Apply the migrations and serve the API
    Serve(Box<Config>),
    /// Print the OpenAPI description
    PrintOpenapi,
}

#[tokio::main]
async fn main() -> ExitCode {
    let result = match Command::parse() {
        Command::Serve(config) => run_server(*config).await,
        Command::PrintOpenapi => print_openapi(),
    };
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_server(config: Config) -> Result<()> {
    let log_filter = EnvFilter::builder().with_default_directive(LevelFilter::INFO.into()).from_env()?;
    tracing_subscriber::fmt().json().with_span_list(false).with_env_filter(log_filter).init();

    let address = config.listen_address;
    let state = Arc::new(config.build_services().await?);
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on LISTEN_ADDRESS {address}"))?;
    server::serve(listener, router::build_router(state.clone()), state).await
}

fn print_openapi() -> Result<()> {
    println!("{}", router::build_openapi().to_pretty_json()?);
    Ok(())
}
