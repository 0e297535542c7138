#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL server on this machine.
set -euo pipefail

PATH=$(printf '%s:' /usr/lib/postgresql/*/bin)$PATH
folder=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  as_owner=(setpriv --reuid=postgres --regid=postgres --init-groups)
fi
postgres_tool() { (cd "$folder" && "${as_owner[@]+"${as_owner[@]}"}" "$@" >/dev/null); }

trap 'postgres_tool pg_ctl stop -D db -m immediate; rm -rf "$folder"' EXIT
postgres_tool initdb -D db -U postgres -A trust -E UTF8
postgres_tool pg_ctl start -D db -l log -o "-p $port -k $folder -h 127.0.0.1 -c max_connections=200"

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
