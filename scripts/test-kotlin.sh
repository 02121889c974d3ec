#!/usr/bin/env bash
# Compiles the Kotlin sources that need no Android SDK, with their JUnit tests, and runs the tests.
#   KOTLINC          the compiler (default: kotlinc on PATH)
#   JUNIT_CLASSPATH  the JUnit 4 and Hamcrest jars (default: Debian's)
set -euo pipefail
cd "$(dirname "$0")/.."

kotlinc="${KOTLINC:-kotlinc}"
junit_classpath="${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar}"
test_directory=android/app/src/test/java

output_directory="$(mktemp -d)"
trap 'rm -rf "$output_directory"' EXIT

sources="$(node scripts/list-jvm-sources.mjs)"
test_classes="$(cd "$test_directory" && find . -name '*Test.kt' | sed 's|^\./||; s|\.kt$||; s|/|.|g' | sort)"

# The lists are split into words on purpose. No path contains a space.
"$kotlinc" $sources "$test_directory" -classpath "$junit_classpath" -include-runtime -d "$output_directory/tests.jar"
java -classpath "$output_directory/tests.jar:$junit_classpath" org.junit.runner.JUnitCore $test_classes
