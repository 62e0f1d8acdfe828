#!/bin/sh
# A build phase. Debug builds may reach Metro and a server on the local network over plain HTTP.
set -e
[ "$CONFIGURATION" = Release ] || exit 0

. "$SRCROOT/.xcode.env"
if [ -f "$SRCROOT/.xcode.env.local" ]; then . "$SRCROOT/.xcode.env.local"; fi
case "$RAFIQ_SERVER_URL" in
  https://*) ;;
  *) echo "error: A release needs an https:// address in RAFIQ_SERVER_URL." >&2; exit 1 ;;
esac

/usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
