// Package migrations embeds the SQL migrations. They only run forward.
package migrations

import "embed"

// Files holds the golang-migrate source files.
//
//go:embed *.sql
var Files embed.FS
