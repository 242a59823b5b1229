-- In the order of the back office's lists, so that a page joins only the profiles that it shows.
CREATE INDEX ON advisor_requests (handled_at DESC NULLS FIRST, created_at, id);
CREATE INDEX ON flyer_orders (status, created_at DESC, id);
