mod create;
mod edit;
mod matching;
