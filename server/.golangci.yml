version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - modernize
    - nilerr
    - noctx
    - revive
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
  exclusions:
    presets: [std-error-handling]
    rules:
      # The OpenAPI document describes each handler.
      - path: _handlers\.go$
        text: '^exported: '
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [floorsight]
