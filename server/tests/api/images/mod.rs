mod faults;
mod previews;
mod refusals;
mod uploads;
