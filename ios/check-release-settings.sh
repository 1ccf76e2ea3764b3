#!/bin/sh
# A build phase of the Lonsira target; see docs/release.md.
[ "$CONFIGURATION" = Release ] || exit 0
cd "$SRCROOT/.." || exit 1
settings="${ENVFILE:-.env}"

fail() {
  echo "error: $1" >&2
  exit 1
}

grep -Eqs "^API_URL *= *[\"']?https://" "$settings" ||
  fail 'API_URL in .env must be an https:// address.'
grep -Eqv '^(API_URL *=|[[:space:]]*(#|$))' "$settings" &&
  fail '.env must hold API_URL alone, since all of it is compiled into the app.'
[ -z "$ENTRY_FILE" ] || fail 'ENTRY_FILE is for debug builds alone.'
