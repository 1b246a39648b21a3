package recommendation

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"floorsight/server/internal/access"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
	"floorsight/server/internal/event"
	"floorsight/server/internal/metrics"
	"floorsight/server/internal/retailstore"
)

// RequiredDayCount is the number of days with traffic that a store needs in the range.
const RequiredDayCount = 7

const maxItemCountPerKind = 500

// Report holds the recommendations for a store selection and range.
type Report struct {
	// Items holds the largest recommendations of each kind, largest first.
	Items      []Recommendation
	TotalCount int
	// SkippedStoreCount counts the selected stores with fewer than RequiredDayCount days of
	// traffic, and EvaluatedStoreCount the others.
	SkippedStoreCount   int
	EvaluatedStoreCount int
}

// EvaluateRules evaluates the enabled rules. Empty storeIDs selects every store in scope.
func (s *Service) EvaluateRules(ctx context.Context, scope access.Scope, storeIDs []uuid.UUID, dates calendar.Range) (Report, error) {
	stores, err := retailstore.SelectStores(ctx, s.DB, scope, storeIDs)
	if err != nil {
		return Report{}, err
	}
	rules, err := findRules(s.selectRules(ctx, scope).Where("enabled"))
	if err != nil {
		return Report{}, err
	}

	var evaluated []storeFigures
	var effects []event.StoreEffect
	group, groupCtx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		evaluated, err = s.readStoreFigures(groupCtx, stores, dates)
		return err
	})
	if slices.ContainsFunc(rules, func(rule Rule) bool { return rule.Kind == EventLift }) {
		group.Go(func() (err error) {
			effects, err = event.MeasureOverlappingEvents(groupCtx, s.DB, scope, stores, dates, s.Now())
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return Report{}, err
	}

	effectsByStoreID := lo.GroupBy(effects, func(effect event.StoreEffect) uuid.UUID { return effect.Store.ID })
	var items []Recommendation
	for _, figures := range evaluated {
		for _, rule := range rules {
			items = append(items, evaluateRule(rule, figures, effectsByStoreID[figures.store.ID])...)
		}
	}
	return Report{
		Items:               selectLargest(items),
		TotalCount:          len(items),
		SkippedStoreCount:   len(stores) - len(evaluated),
		EvaluatedStoreCount: len(evaluated),
	}, nil
}

func evaluateRule(rule Rule, figures storeFigures, effects []event.StoreEffect) []Recommendation {
	switch rule.Kind {
	case HighTrafficLowConversion:
		return findLowConversions(rule, figures)
	case DwellDrop:
		return findDwellDrops(rule, figures)
	default:
		return lo.FilterMap(effects, func(effect event.StoreEffect, _ int) (Recommendation, bool) {
			return findEventLift(rule, effect)
		})
	}
}

// selectLargest returns the largest item of each kind, then the second largest of each, and so
// on. Points and percent are not comparable, so one order by size would put conversion gaps last.
func selectLargest(items []Recommendation) []Recommendation {
	slices.SortStableFunc(items, func(left, right Recommendation) int { return cmp.Compare(right.magnitude, left.magnitude) })
	itemsByRank := make([][]Recommendation, maxItemCountPerKind)
	countsByKind := map[Kind]int{}
	for _, item := range items {
		if rank := countsByKind[item.Rule.Kind]; rank < maxItemCountPerKind {
			itemsByRank[rank] = append(itemsByRank[rank], item)
			countsByKind[item.Rule.Kind]++
		}
	}
	return slices.Concat(itemsByRank...)
}

// readStoreFigures returns the figures of those of stores that have RequiredDayCount days of traffic.
func (s *Service) readStoreFigures(ctx context.Context, stores []retailstore.Store, dates calendar.Range) ([]storeFigures, error) {
	comparisons, err := metrics.CompareAreas(ctx, s.DB, stores, dates, s.Now())
	if err != nil {
		return nil, err
	}
	areasByStoreID, err := s.listAreas(ctx, stores)
	if err != nil {
		return nil, err
	}
	var results []storeFigures
	for _, comparison := range comparisons {
		if comparison.Current.TrafficDayCount < RequiredDayCount {
			continue
		}
		results = append(results, storeFigures{
			store:      comparison.Store,
			wholeStore: subject{current: comparison.Current, prior: comparison.Prior},
			areas: lo.Map(areasByStoreID[comparison.Store.ID], func(area Reference, _ int) subject {
				sums := comparison.GetArea(area.ID)
				return subject{area: area, current: sums.Current, prior: sums.Prior}
			}),
		})
	}
	return results, nil
}

func (s *Service) listAreas(ctx context.Context, stores []retailstore.Store) (map[uuid.UUID][]Reference, error) {
	storeIDs := retailstore.ListStoreIDs(stores)
	query := s.DB.WithContext(ctx).Raw(
		`SELECT store_id, id, name FROM areas WHERE store_id = ANY(?::uuid[]) ORDER BY id`, database.NewArray(storeIDs))
	areasByStoreID := map[uuid.UUID][]Reference{}
	var storeID uuid.UUID
	var area Reference
	err := database.ScanRows(query, []any{&storeID, &area.ID, &area.Name}, func() {
		areasByStoreID[storeID] = append(areasByStoreID[storeID], area)
	})
	if err != nil {
		return nil, fmt.Errorf("list areas: %w", err)
	}
	return areasByStoreID, nil
}
