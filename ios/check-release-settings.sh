#!/bin/sh
# Xcode build phase: fails a release build that could not run.
set -eu

if [ "$CONFIGURATION" != Release ]; then
  exit 0
fi

if ! grep -Eqs "^API_URL *= *[\"']?https://" "$SRCROOT/../${ENVFILE:-.env}"; then
  echo "error: API_URL in .env must start with https:// in a release build"
  exit 1
fi

if [ -z "${GEOLOCATION_LICENSE:-}" ]; then
  echo "error: GEOLOCATION_LICENSE in ios/Local.xcconfig is required in a release build"
  exit 1
fi
