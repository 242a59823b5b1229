//! Stand-ins for development and tests.
