#!/usr/bin/env bash
# Runs every linter and type checker, and verifies that the generated API files and the migrations are current.
set -euo pipefail
export PATH="$PWD/node_modules/.bin:$PWD/server/.venv/bin:$PATH"

run_step() {
  echo "== $*"
  "$@"
}

hash_generated_api() {
  find server/openapi.json src/services/api/generated -type f | sort | xargs cat | git hash-object --stdin
}

check_generated_api() {
  local previous_hash
  previous_hash=$(hash_generated_api)
  npm run --silent generate:api >/dev/null
  if [ "$previous_hash" != "$(hash_generated_api)" ]; then
    echo "server/openapi.json or the generated client was stale. Both are now regenerated: commit them." >&2
    return 1
  fi
}

run_step check_generated_api
# Writes the route and class-name types that tsc needs.
run_step expo customize tsconfig.json
run_step uniwind generate-artifacts --css src/global.css
run_step oxfmt --check
run_step oxlint --deny-warnings
run_step tsc --noEmit
run_step node scripts/check-worklets.ts
run_step knip

cd server
run_step ruff format --check
run_step ruff check
run_step mypy
run_step lint-imports
run_step python -m dev.check_migrations
