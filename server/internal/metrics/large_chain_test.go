package metrics_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/fixture"
	"floorsight/server/internal/metrics"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/testenv"
)

// The chain is large enough for rollup.ReadInChunks to split each read. Store n has n visitors.
func TestLargeChain(t *testing.T) {
	t.Parallel()
	const storeCount, date = 70, "2027-01-02"
	org := newOrganisation(t, testenv.NewDatabase(t))
	var stores []retailstore.Store
	var areaIDs []uuid.UUID
	for visitors := 1; visitors <= storeCount; visitors++ {
		org.addStore("Europe/Berlin", "EUR")
		areaID := org.addArea().ID
		org.addTraffic(traffic{Time: date + "T13:00", Visitors: visitors}, traffic{Time: date + "T13:00", Visitors: visitors, AreaID: areaID})
		stores, areaIDs = append(stores, org.store), append(areaIDs, areaID)
	}

	t.Run("a trend's point sums every store", func(t *testing.T) {
		assert.Equal(t, []*float64{new(2485.0)}, listValues(org.getDailyTrend(date).Current.Points))
	})

	t.Run("peak hours average every store", func(t *testing.T) {
		assert.Equal(t, new(35.5), org.getHourCell(time.Saturday, 13).Traffic)
	})

	t.Run("each store and area keeps its own sums", func(t *testing.T) {
		results, err := metrics.CompareAreas(t.Context(), org.service.DB, stores, fixture.ParseRange(date), org.service.Now())

		require.NoError(t, err)
		require.Len(t, results, storeCount)
		for index, sums := range results {
			assert.EqualValues(t, index+1, sums.Current.Visitors)
			assert.EqualValues(t, index+1, sums.GetArea(areaIDs[index]).Current.Visitors)
		}
	})
}
