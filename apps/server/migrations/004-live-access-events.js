// Open WebSockets must learn of an ended session or a changed role, whoever wrote the change.

export function up(knex) {
  return knex.raw(`
    create function publish_session_end() returns trigger language plpgsql as $$
    begin
      perform pg_notify('live_events', json_build_object(
        'kind', 'session_ended', 'userId', old."userId", 'sessionId', old.id)::text);
      return null;
    end $$;
    create trigger publish_session_end after delete on sessions
      for each row execute function publish_session_end();

    create function publish_role_change() returns trigger language plpgsql as $$
    begin
      perform pg_notify('live_events', json_build_object(
        'kind', 'role_changed', 'userId', new.id, 'role', new.role)::text);
      return null;
    end $$;
    create trigger publish_role_change after update of role on users
      for each row execute function publish_role_change();
  `);
}

export function down(knex) {
  return knex.raw('drop function publish_session_end, publish_role_change cascade');
}
