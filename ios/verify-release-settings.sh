#!/bin/sh
# Xcode build phase: fails a release build whose API_BASE_URL is not an HTTPS URL.
set -eu

[ "$CONFIGURATION" = Debug ] && exit 0

# react-native-config lists here the values that it compiled into the app.
settings_header="$BUILD_DIR/GeneratedInfoPlistDotEnv.h"

if ! grep -Eq '^#define API_BASE_URL +https://[^[:space:]/?#]+[^[:space:]?#]*[[:space:]]*$' "$settings_header"; then
  echo "error: a release build requires an HTTPS API_BASE_URL in the file named by ENVFILE" >&2
  exit 1
fi
