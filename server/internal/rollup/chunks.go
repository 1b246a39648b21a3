package rollup

import (
	"slices"

	"github.com/samber/lo"
	"github.com/sourcegraph/conc/iter"
)

const (
	maxChunkCount = 3
	minChunkSize  = 32
)

// ReadInChunks calls read concurrently for consecutive chunks of keys, and concatenates the
// results in order. PostgreSQL runs a rollup query on one core, so a chain-wide one is split.
// read must query the connection pool, not a transaction.
func ReadInChunks[Key, Result any](keys []Key, read func([]Key) ([]Result, error)) ([]Result, error) {
	if len(keys) <= minChunkSize {
		return read(keys)
	}
	chunks := lo.Chunk(keys, max(minChunkSize, len(keys)/maxChunkCount+1))
	results, err := iter.MapErr(chunks, func(chunk *[]Key) ([]Result, error) { return read(*chunk) })
	return slices.Concat(results...), err
}
