package: httpapi
output: api.gen.go
generate:
  echo-server: true
  strict-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer-on-container-types: true
  # Operations with this tag need the http.Request, so router.go registers them by hand.
  exclude-tags: [streaming]
