import { script } from '../core/db/sql.js';

export const up = script(`
  create table call_rooms (
    id uuid primary key,
    closes_at timestamptz not null
  );

  create table slots (
    id uuid primary key,
    provider_id uuid not null references providers,
    mode text not null,
    service text not null,
    start timestamptz not null,
    state text not null default 'open'
  );
  create index on slots (mode, service, start) include (provider_id) where state = 'open';
  create index on slots (provider_id, start, id);

  create table appointments (
    id uuid primary key,
    reference text not null unique,
    member_id uuid not null references members,
    slot_id uuid not null references slots,
    provider_id uuid not null references providers,
    mode text not null,
    service text not null,
    slot_start timestamptz not null,
    address text,
    status text not null,
    room_id uuid references call_rooms,
    remind_at timestamptz,
    created_at timestamptz not null
  );
  create unique index on appointments (slot_id) where status <> 'cancelled';
  create index on appointments (member_id, slot_start, id);
  create index on appointments (status, slot_start, id);
  create index on appointments (remind_at) where remind_at is not null;

  create table urgent_sessions (
    id uuid primary key,
    seq bigint generated always as identity,
    reference text not null unique,
    member_id uuid not null references members,
    reason text not null,
    alert_id uuid,
    status text not null,
    room_id uuid references call_rooms,
    created_at timestamptz not null,
    expires_at timestamptz
  );
  create unique index on urgent_sessions (member_id) where expires_at is not null;
  create index on urgent_sessions (member_id, seq);
  create index on urgent_sessions (status, seq);

  create table medications (
    id uuid primary key,
    member_id uuid not null references members,
    origin text not null,
    name text not null,
    name_ar text,
    dose text not null,
    dose_ar text,
    times text[] not null,
    remind boolean not null default true,
    refills_left integer not null default 0 check (refills_left >= 0),
    max_qty integer not null default 100,
    unit_copay bigint not null default 0,
    currency text not null,
    active boolean not null default true,
    created_at timestamptz not null
  );
  create index on medications (member_id, created_at) where active;

  create table doses_taken (
    medication_id uuid not null references medications,
    date date not null,
    time text not null,
    primary key (medication_id, date, time)
  );

  create table med_orders (
    id uuid primary key,
    reference text not null unique,
    medication_id uuid not null references medications,
    member_id uuid not null references members,
    qty integer not null,
    fulfilment text not null,
    address text,
    pharmacy_id uuid references providers,
    copay bigint not null,
    currency text not null,
    payment text not null,
    status text not null,
    created_at timestamptz not null
  );
  create index on med_orders (member_id, created_at, id);
  create index on med_orders (status, created_at, id);

  create table copay_payments (
    id uuid primary key,
    payment_ref text not null unique,
    order_id uuid not null references med_orders,
    amount bigint not null,
    currency text not null,
    status text not null,
    refund_ref text,
    created_at timestamptz not null
  );
  create index on copay_payments (order_id);
  create index on copay_payments (status, created_at, id);
`);
