#!/bin/sh
# Xcode build phase: copies the version in app.json into the built Info.plist.
set -eu

version=$("$NODE_BINARY" --print 'require(process.argv[1]).version' "$SRCROOT/../app.json")
info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

plutil -replace CFBundleShortVersionString -string "$version" "$info_plist"
plutil -replace CFBundleVersion -string "$version" "$info_plist"
