mod budgets;
mod coverage;
mod crud;
mod estimates;
mod guards;
mod validation;
mod windows;
