mod create;
mod duplicates;
mod edit;
mod matching;
mod outcomes;
