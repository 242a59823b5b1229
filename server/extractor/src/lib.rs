//! Reads the fields of an invoice from its files.
