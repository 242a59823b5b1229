mod apple_tokens;
mod codes;
mod identities;
mod identity_tokens;
mod links;
mod passwords;
mod provider_server;

const EMAIL: &str = "lena@gmail.com";
