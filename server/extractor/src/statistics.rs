/// Returns the value below which `fraction` of `values` lie, or `None` if there are none.
pub fn find_quantile(values: impl IntoIterator<Item = f32>, fraction: f32) -> Option<f32> {
    let mut values: Vec<f32> = values.into_iter().collect();
    let index = (values.len().checked_sub(1)? as f32 * fraction).round() as usize;
    Some(*values.select_nth_unstable_by(index, f32::total_cmp).1)
}

pub fn find_median(values: impl IntoIterator<Item = f32>) -> Option<f32> {
    find_quantile(values, 0.5)
}
