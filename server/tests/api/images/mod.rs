mod faults;
mod previews;
mod refusals;
mod rescans;
mod uploads;
