#!/usr/bin/env bash
# Installs the committed code outside the checkout, from a git URL and from its tarball, and uses each copy.
set -euo pipefail
cd "$(dirname "$0")/.."
checkout=$PWD
work=$(mktemp -d)
trap 'rm -rf "$work"' EXIT

check() {
  mkdir "$work/$1"
  (cd "$work/$1" && echo '{}' >package.json && npm install --no-audit --no-fund "$2")
  npx tsx scripts/use-installed.ts "$work/$1/node_modules/.bin/pfd"
  echo "The package works when installed from its $1."
}

check git-url "git+file://$checkout#$(git rev-parse HEAD)"
check tarball "$work/$(npm pack --silent --pack-destination "$work")"
