//! The Salbei server.
