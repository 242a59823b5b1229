.layout {
  display: grid;
  gap: 32px;
  grid-template-columns: 200px minmax(0, 1fr);
  margin: 0 auto;
  max-width: 1280px;
  padding: 32px 16px;
}

aside,
aside nav,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

aside {
  gap: 32px;
}

aside nav {
  gap: 4px;
}

aside nav a,
.segments > * {
  border-radius: 12px;
  color: var(--text-muted);
  cursor: pointer;
  font-size: 0.9375rem;
  font-weight: 600;
  padding: 12px;
  text-decoration: none;
}

aside nav [aria-current='true'],
.segments > [aria-current='true'],
.segments > :has(:checked) {
  background: var(--surface-elevated);
  color: var(--text);
}

.row {
  align-items: center;
  display: flex;
  gap: 12px;
}

.columns {
  align-items: start;
  display: grid;
  gap: 24px;
  grid-template-columns: repeat(auto-fit, minmax(min(400px, 100%), 1fr));
}

input,
textarea,
table,
.segments {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 16px;
  color: inherit;
  font: inherit;
  width: 100%;
}

input,
textarea {
  padding: 14px 16px;
}

label .label {
  display: block;
  margin-bottom: 8px;
}

.segments {
  display: flex;
  flex-wrap: wrap;
  padding: 4px;
}

.segments > * {
  flex: 1;
  padding-inline: 4px;
  position: relative;
  text-align: center;
  white-space: nowrap;
}

.segments input {
  appearance: none;
  background: none;
  border: 0;
  cursor: pointer;
  height: 100%;
  inset: 0;
  position: absolute;
}

form:not(:has([value='approved']:checked, [value='paid']:checked)) .for-payment,
form:not(:has([value='rejected']:checked)) .for-rejection,
table:not(:has(td)) {
  display: none;
}

.button {
  white-space: nowrap;
}

.button.secondary {
  background: var(--surface-elevated);
  color: var(--tone, var(--text));
}

.button.small {
  border-radius: 12px;
  font-size: 0.875rem;
  font-weight: 600;
  min-height: 44px;
  padding: 0 16px;
}

details button.button {
  display: flex;
  margin-top: 8px;
}

table {
  border-spacing: 0;
  font-size: 0.9375rem;
}

th,
td {
  padding: 12px 16px;
  text-align: left;
}

th {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

td {
  border-top: 1px solid var(--border);
}

td.message {
  max-width: 40ch;
  white-space: pre-line;
}

.amount {
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  text-align: right;
  white-space: nowrap;
}

dl {
  display: grid;
  font-size: 0.9375rem;
  gap: 16px;
  grid-template-columns: auto minmax(0, 1fr);
}

dt {
  color: var(--text-muted);
}

dd {
  font-weight: 600;
  text-align: right;
}

.empty {
  padding: 48px 16px;
  text-align: center;
}

.status,
.banner {
  background: color-mix(in srgb, var(--tone, var(--text-muted)) 10%, transparent);
  border-radius: 12px;
  color: var(--tone, var(--text-secondary));
  font-weight: 600;
}

.status {
  font-size: 0.8125rem;
  padding: 4px 12px;
  white-space: nowrap;
}

.banner {
  padding: 12px 16px;
}

.field-error {
  color: var(--danger);
  display: block;
  font-size: 0.8125rem;
  margin-top: 8px;
}

.success,
.paid,
.shipped {
  --tone: var(--success);
}

.danger,
.rejected {
  --tone: var(--danger);
}

.submitted {
  --tone: var(--warning);
}

.approved {
  --tone: var(--info);
}

.flyer {
  margin: 0 auto;
  page: flyer;
  width: 148mm;
}

.flyer p {
  padding: 16px 0;
}

.flyer img {
  display: block;
  width: 100%;
}

@page flyer {
  margin: 0;
  size: A5;
}

@media print {
  .flyer p {
    display: none;
  }
}

@media (max-width: 900px) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
  }

  aside nav {
    flex-flow: row wrap;
  }

  table {
    display: block;
    overflow-x: auto;
  }
}
