//! Black-box tests of the real router, each on its own PostgreSQL database.

mod bonus;
mod support;
