import { script } from '../core/db/sql.js';

const PARTITIONS = 16;

const partitions = Array.from(
  { length: PARTITIONS },
  (_, index) => `
    create table readings_${index} partition of readings
      for values with (modulus ${PARTITIONS}, remainder ${index});`,
);

export const up = script(`
  create type vital as enum ('hr', 'bp', 'glucose', 'spo2', 'steps', 'weight');

  create table readings (
    member_id uuid not null,
    taken_at timestamptz not null,
    value float8 not null,
    value2 float8 not null,
    kind vital not null,
    resting boolean not null,
    manual boolean not null,
    deleted boolean not null default false,
    entered_unit text not null,
    id uuid,
    external_id text collate "C",
    primary key (member_id, kind, taken_at, value, value2, resting)
  ) partition by hash (member_id);
  ${partitions.join('')}
  create index on readings (member_id, taken_at) where resting;
  create index on readings (member_id, id) where id is not null;
  create index on readings (member_id, external_id) where external_id is not null;

  create table rollups (
    member_id uuid not null,
    series text collate "C" not null,
    minutes integer not null,
    bucket integer not null,
    n integer not null,
    sum float8 not null,
    min float8 not null,
    max float8 not null,
    sum2 float8,
    min2 float8,
    max2 float8,
    primary key (member_id, series, minutes, bucket)
  );

  create table twins (
    member_id uuid primary key references members,
    state json not null,
    risk_history json not null,
    last_device_at timestamptz,
    updated_at timestamptz not null
  );
  alter table twins alter state set storage external;

  create table alerts (
    id uuid primary key,
    member_id uuid not null references members,
    key text not null,
    kind text not null,
    severity text not null,
    facts jsonb not null,
    created_at timestamptz not null,
    started_at timestamptz not null,
    last_at timestamptz not null,
    ended_at timestamptz,
    acknowledged_at timestamptz,
    cause text,
    escalates_at timestamptz,
    escalated_at timestamptz,
    handled_at timestamptz,
    handled_note text
  );
  create index on alerts (member_id, created_at, last_at, id);
  create index on alerts (member_id, greatest(created_at, last_at));
  create index on alerts (escalates_at) where escalates_at is not null;
  create index on alerts (escalated_at, id) where escalated_at is not null and handled_at is null;
  create index on alerts (handled_at, id) where handled_at is not null;

  create table conditions (
    id uuid primary key,
    member_id uuid not null references members,
    name text not null,
    name_ar text,
    code text,
    origin text not null,
    status text not null,
    diagnosed_at date not null,
    resolved_at date,
    created_at timestamptz not null
  );
  create index on conditions (member_id, created_at, id);

  create table goals (
    id uuid primary key,
    member_id uuid not null references members,
    metric text not null,
    target float8 not null,
    entered_unit text not null,
    direction text not null,
    start_date date not null,
    end_date date not null,
    start_value float8,
    met_at timestamptz,
    created_at timestamptz not null
  );
  create index on goals (member_id, created_at, id);
  create index on goals (member_id, end_date);

  create table device_links (
    member_id uuid not null references members,
    source text not null,
    origins text[] not null,
    last_sync_at timestamptz,
    primary key (member_id, source)
  );
`);
