#!/usr/bin/env bash
# Writes the iOS and Android projects in a copy of the app, and checks what its plugins must put there. Compiles nothing.
set -euo pipefail
root=$(cd "$(dirname "$0")/.." && pwd)
work=$(mktemp -d)
trap 'rm -rf "$work"' EXIT

mkdir "$work/mobile"
cp -r "$root"/mobile/{app.json,package.json,assets,plugins} "$work/mobile"
ln -s "$root/node_modules" "$work/node_modules"
[ ! -d "$root/mobile/node_modules" ] || ln -s "$root/mobile/node_modules" "$work/mobile/node_modules"
cd "$work/mobile"
CI=1 EXPO_NO_TELEMETRY=1 EXPO_OFFLINE=1 "$root/node_modules/.bin/expo" prebuild --no-install \
  --template "$root/node_modules/expo/template.tgz"

require() {
  local text=$1
  shift
  grep -qF -- "$text" "$@" || { echo "$* lacks $text" >&2; exit 1; }
}

# Without the scene life cycle, an app built with Xcode 27 stops at launch on iOS 27.
require '<key>UIApplicationSceneManifest</key>' ios/*/Info.plist
require '<string>EXExpoAppSceneDelegate</string>' ios/*/Info.plist
require 'ExpoReactNativeFactoryProvider' ios/*/AppDelegate.swift
require '<key>NSFaceIDUsageDescription</key>' ios/*/Info.plist
require 'android:allowBackup="false"' android/app/src/main/AndroidManifest.xml
require 'setRecentsScreenshotEnabled(false)' "$(find android -name MainActivity.kt)"
echo 'The native projects are as they should be.'
