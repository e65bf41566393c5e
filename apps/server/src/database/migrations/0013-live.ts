export const live = `
  create table live_sessions (
    id uuid primary key,
    merchant_id uuid not null references merchants,
    title text not null,
    pinned_product_ids uuid[] not null,
    muted_ids uuid[] not null default '{}',
    state text not null check (state in ('scheduled', 'live', 'ended')),
    stream_key text unique check ((stream_key is null) = (state = 'ended')),
    likes bigint not null default 0,
    last_message_number integer not null default 0,
    started_at timestamptz,
    video_due_at timestamptz,
    ended_at timestamptz,
    ended_by text check (ended_by in ('host', 'silence', 'operator')),
    chat_kept_until timestamptz,
    lease_id uuid,
    lease_ends_at timestamptz,
    keyframe_ms integer,
    encoder_fault jsonb,
    segments jsonb
  );
  create index live_sessions_by_merchant on live_sessions (merchant_id, id);
  create unique index live_sessions_open on live_sessions (merchant_id) where state <> 'ended';
  create index live_sessions_on_air on live_sessions (id) where state = 'live';
  create index live_sessions_to_clear on live_sessions (id)
    where state = 'ended' and segments is not null;
  create index live_sessions_with_chat on live_sessions (chat_kept_until)
    where chat_kept_until is not null;

  create table live_audiences (
    session_id uuid not null references live_sessions,
    room_id uuid not null,
    viewers integer not null,
    expires_at timestamptz not null,
    primary key (session_id, room_id)
  );

  create table chat_messages (
    session_id uuid not null references live_sessions,
    number integer not null,
    author_id uuid not null references users,
    id uuid not null,
    text text not null,
    sent_at timestamptz not null,
    primary key (session_id, number),
    unique (author_id, id)
  );

  create table chat_blocks (
    user_id uuid not null references users,
    blocked_id uuid not null references users,
    primary key (user_id, blocked_id)
  );
  create index chat_blocks_by_blocked on chat_blocks (blocked_id);

  create table live_reports (
    id uuid primary key,
    reporter_id uuid not null references users,
    session_id uuid not null references live_sessions,
    message_number integer,
    reason text not null,
    created_at timestamptz not null,
    foreign key (session_id, message_number) references chat_messages on delete cascade
  );
  create unique index live_reports_once
    on live_reports (session_id, coalesce(message_number, 0), reporter_id);
  create index live_reports_by_reporter on live_reports (reporter_id);
`;
