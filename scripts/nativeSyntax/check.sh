#!/bin/sh
# Parses the Swift and Kotlin in modules/, in each file that patches/ changes, and in any path arguments.
# Run it from the project root. It finds syntax errors, not type errors.
set -eu

patched_files=$(sed -n 's|^+++ b/||p' patches/*.patch)
node_modules/.bin/ast-grep scan --rule scripts/nativeSyntax/rules.yml --report-style short modules $patched_files "$@"
