-- Up Migration

-- When the buyer last had the receipt mailed again.
ALTER TABLE orders ADD resent_at timestamptz;

CREATE INDEX orders_by_email ON orders (lower(email)) WHERE email IS NOT NULL;

-- Why the latest attempt failed.
ALTER TABLE unsent_receipts ADD error text;

UPDATE unsent_receipts SET error = 'The reason is in the log.' WHERE attempts > 0;

-- Down Migration

ALTER TABLE unsent_receipts DROP error;
DROP INDEX orders_by_email;
ALTER TABLE orders DROP resent_at;
