package metrics

import (
	"context"
	"math/big"
	"slices"

	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"floorsight/server/internal/access"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/rollup"
)

// TrendQuery selects a metric's series.
type TrendQuery struct {
	Filter
	Comparison  calendar.Comparison
	Granularity calendar.Granularity
	Metric      figure.Metric
}

// Trend holds the totals of every metric, and the series of one, for both periods.
type Trend struct {
	Figures
	Currency CurrencySelection
	Current  TrendPeriod
	// Prior is nil for calendar.NoComparison. Its points pair with those of Current by index.
	Prior        *TrendPeriod
	Cutoffs      *Cutoffs
	SalesDrivers *figure.SalesDrivers
}

// TrendPeriod is one period of a Trend.
type TrendPeriod struct {
	Dates              calendar.Range
	Totals             figure.Totals
	IncompleteDayCount int
	Points             []TrendPoint
}

// TrendPoint is the metric's value in one bucket.
type TrendPoint struct {
	Dates calendar.Range
	Value *float64
	// IsPartial reports that the bucket is clipped by the range, or running.
	IsPartial bool
	// The changes are nil for a running bucket, because its comparison bucket is whole.
	ChangePercent *float64
	ChangePoints  *float64
}

// GetTrend returns the figures of the selected stores together.
func (s *Service) GetTrend(ctx context.Context, scope access.Scope, query TrendQuery) (Trend, error) {
	stores, err := retailstore.SelectStores(ctx, s.DB, scope, query.StoreIDs)
	if err != nil {
		return Trend{}, err
	}
	currency := SelectCurrency(stores, query.Currency)
	query.Currency = currency.Code
	periods := newPeriods(query.Dates, query.Comparison, s.Now())

	var storeSums []StoreSums
	var points, priorPoints []TrendPoint
	reads, readCtx := errgroup.WithContext(ctx)
	reads.Go(func() (err error) {
		storeSums, err = compareStores(readCtx, s.DB, stores, periods)
		return err
	})
	reads.Go(func() (err error) {
		points, priorPoints, err = s.readPoints(readCtx, stores, query, periods)
		return err
	})
	if err := reads.Wait(); err != nil {
		return Trend{}, err
	}

	chain := sumChain(storeSums, currency.Code)
	figures := chain.computeFigures(currency.Code)
	trend := Trend{
		Figures:      figures,
		Currency:     currency,
		Current:      TrendPeriod{periods.current, figures.Totals, figures.IncompleteDayCount, points},
		Cutoffs:      findChainCutoffs(storeSums),
		SalesDrivers: figure.ComputeSalesDrivers(chain.currencyStores.Current, chain.currencyStores.Prior, currency.Code),
	}
	if !periods.prior.IsEmpty() {
		trend.Prior = &TrendPeriod{periods.prior, figures.PriorTotals, int(chain.allStores.Prior.IncompleteDayCount), priorPoints}
	}
	return trend, nil
}

func (s *Service) readPoints(ctx context.Context, stores []retailstore.Store, query TrendQuery, periods periods) (points, priorPoints []TrendPoint, err error) {
	buckets := periods.current.Split(query.Granularity)
	priorBuckets := lo.Map(buckets, func(bucket calendar.Range, _ int) calendar.Range { return periods.getPriorBucket(bucket) })
	values, err := s.readBucketValues(ctx, stores, slices.Concat(buckets, priorBuckets), query)
	if err != nil {
		return nil, nil, err
	}

	todays := lo.UniqMap(stores, func(store retailstore.Store, _ int) calendar.Date { return store.TimeZone.GetDate(periods.now) })
	for index, bucket := range buckets {
		value, priorValue := values[index], values[len(buckets)+index]
		isClipped := bucket != query.Granularity.GetPeriod(bucket.From)
		isRunning := slices.ContainsFunc(todays, bucket.Contains)
		point := TrendPoint{Dates: bucket, Value: query.Metric.Round(value, query.Currency), IsPartial: isClipped || isRunning}
		if !isRunning {
			point.ChangePercent = figure.RoundToTenth(figure.ComputeChange(value, priorValue))
			if query.Metric == figure.Conversion {
				point.ChangePoints = figure.RoundToTenth(figure.Subtract(value, priorValue))
			}
		}
		points = append(points, point)
		priorPoints = append(priorPoints, TrendPoint{
			Dates:     periods.shift.MoveRange(bucket),
			Value:     query.Metric.Round(priorValue, query.Currency),
			IsPartial: isClipped,
		})
	}
	return points, priorPoints, nil
}

func (s *Service) readBucketValues(ctx context.Context, stores []retailstore.Store, buckets []calendar.Range, query TrendQuery) ([]*big.Rat, error) {
	if query.Metric.IsMoney() {
		stores = lo.Filter(stores, func(store retailstore.Store, _ int) bool { return store.Currency == query.Currency })
	}
	bucketSums, err := rollup.SumBuckets(ctx, s.DB, retailstore.ListStoreIDs(stores), buckets, query.Metric)
	return lo.Map(bucketSums, func(sums figure.Sums, _ int) *big.Rat { return sums.ComputeValue(query.Metric) }), err
}
