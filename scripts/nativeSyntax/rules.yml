# The parser marks unexpected text as an ERROR node, and a missing token as a node without text.
id: swift-syntax
language: swift
severity: error
message: Swift syntax error
rule:
  any:
    - kind: ERROR
    - { kind: source_file, has: { regex: ^$, stopBy: end } }
---
id: kotlin-syntax
language: kotlin
severity: error
message: Kotlin syntax error
rule:
  any:
    - kind: ERROR
    - { kind: source_file, has: { regex: ^$, stopBy: end } }
