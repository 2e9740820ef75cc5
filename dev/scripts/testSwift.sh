#!/usr/bin/env bash
# Runs DaycoatKit's tests, then parses and lints every Swift file. Needs no Apple SDK.
set -euo pipefail
cd "$(dirname "$0")/../.."

# Prints the Swift files of the targets and of DaycoatKit, separated by NUL.
list_swift_files() {
  find ios \( -name Pods -o -name build -o -name .build -o -name DerivedData \) -prune \
    -o -name '*.swift' -print0
}

swift test --package-path ios/DaycoatKit -Xswiftc -warnings-as-errors
list_swift_files | xargs -0 -n 1 swiftc -parse
list_swift_files | xargs -0 swift format lint --strict
echo 'Every Swift file parses and passes the format lint.'
