#!/usr/bin/env bash
# The long fault runs. They need Linux and PostgreSQL's programs, and touch only stores of their own.
set -euo pipefail
cd "$(dirname "$0")/../.."

npx tsx scripts/faults/kills.ts
scripts/with-postgres.sh npx tsx scripts/faults/kills.ts postgres

# A small disk that only this run can see.
disk=$(mktemp -d)
trap 'rmdir "$disk"' EXIT
unshare --map-root-user --mount sh -c 'mount -t tmpfs -o size=200m tmpfs "$0" && npx tsx scripts/faults/full-disk.ts "$0"' "$disk"
