package ingest

import (
	"strconv"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

func TestParseRowsKeepsOrderAcrossChunks(t *testing.T) {
	sensors := lo.Times(2*parseChunkSize+1, strconv.Itoa)
	rows := lo.Map(sensors, func(sensor string, _ int) cells { return cells{"sensor": sensor} })

	require.Equal(t, sensors, parseRows(encodeRows(t, rows), func(source *row) string { return source.getCell("sensor") }))
}

func TestParseRowsPassesPanicToCaller(t *testing.T) {
	require.Panics(t, func() { parseRows(createRows(t, cells{}), func(*row) bool { panic("parser defect") }) })
}
