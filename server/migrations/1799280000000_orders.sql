-- Up Migration

CREATE TABLE orders (
  number bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  request_id uuid NOT NULL UNIQUE,
  reference text NOT NULL UNIQUE,
  email text,
  -- As quoted when the order was opened.
  price text,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'paid', 'declined')),
  purchase_id text UNIQUE,
  decline_message text,
  opened_at timestamptz NOT NULL DEFAULT now(),
  settled_at timestamptz,
  CHECK ((status = 'paid') = (purchase_id IS NOT NULL)),
  CHECK ((status = 'declined') = (decline_message IS NOT NULL))
);

CREATE INDEX orders_by_status ON orders (status, number);

-- A row is written with the payment, and removed once the mail server has taken the receipt.
CREATE TABLE unsent_receipts (
  order_number bigint PRIMARY KEY REFERENCES orders ON DELETE CASCADE,
  attempts integer NOT NULL DEFAULT 0,
  due_at timestamptz NOT NULL DEFAULT now()
);

-- Unlogged, so that counting never waits for the disk and IP addresses stay out of the WAL.
CREATE UNLOGGED TABLE request_counts (
  client text PRIMARY KEY,
  requests integer NOT NULL,
  resets_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE request_counts, unsent_receipts, orders;
