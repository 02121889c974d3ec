name: Android

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

jobs:
  assemble:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    env:
      APK: android/app/build/outputs/apk/release/app-release-unsigned.apk
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - name: Test and assemble
        working-directory: android
        run: ./gradlew :app:testDebugUnitTest :app:assembleRelease -PreactNativeArchitectures=arm64-v8a
      - name: Compare the APK's permissions with the allowed list
        shell: bash
        run: |
          "$ANDROID_HOME/cmdline-tools/latest/bin/apkanalyzer" manifest print "$APK" \
            | grep -Pzo '<uses-permission[^>]*?android:name="\K[^"]+' | tr '\0' '\n' | LC_ALL=C sort -u \
            | diff android/release-permissions.txt -
      - uses: actions/upload-artifact@v7
        with:
          name: sidelight-unsigned-apk
          path: ${{ env.APK }}
