package: api
output: api/api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer-on-container-types: true
  type-mapping:
    number:
      default: { type: float64 }
    string:
      formats:
        date: { type: pgtype.Date, import: github.com/jackc/pgx/v5/pgtype }
