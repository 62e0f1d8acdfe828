import { script } from '../core/db/sql.js';

export const up = script(`
  create table providers (
    id uuid primary key,
    code text not null unique,
    type text not null,
    name text not null,
    name_ar text,
    specialties text[] not null default '{}',
    tier text,
    lat double precision not null,
    lng double precision not null,
    city text,
    city_ar text,
    address text,
    address_ar text,
    hours text,
    hours_ar text,
    phone text,
    active boolean not null default true,
    search_text text not null
  );
  create index on providers (name, id) where active;
  create index on providers (lower(city), name, id) where active;
  create index on providers (lat) where active;
`);
