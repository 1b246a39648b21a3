package metrics

import (
	"math/big"
	"slices"
	"time"

	"floorsight/server/internal/figure"
)

const lostSalesHourCount = 5

// LostSales estimates the sales that the weakest hours would add at the selection's conversion.
type LostSales struct {
	Conversion *float64
	AvgBasket  *float64
	// Hours is ordered by amount, descending. TotalAmount is nil when it is empty.
	Hours       []LostSalesHour
	TotalAmount *float64
}

// LostSalesHour holds one hour of a weekday, summed over the complete store-days of the range.
type LostSalesHour struct {
	Weekday             time.Weekday
	Hour                int
	Visitors            int
	Conversion          float64
	ConversionGapPoints float64
	Amount              float64

	exactAmount *big.Rat
}

// estimateLostSales ranks the hours by visitors × gap to the grid's conversion × average basket.
func estimateLostSales(grid *hourGrid, currencyCode string) LostSales {
	overall := grid.sumCells().ComputeValues()
	var hours []LostSalesHour
	for weekday := range grid {
		for hour, cell := range grid[weekday] {
			conversion := cell.ComputeValue(figure.Conversion)
			shortfallPoints := figure.Subtract(overall.Conversion, conversion)
			amount := figure.Multiply(figure.Multiply(figure.NewRatio(cell.CompleteVisitors, 100), shortfallPoints), overall.AvgBasket)
			if amount == nil || amount.Sign() <= 0 {
				continue
			}
			hours = append(hours, LostSalesHour{
				Weekday:             time.Weekday(weekday),
				Hour:                hour,
				Visitors:            int(cell.CompleteVisitors),
				Conversion:          *figure.RoundToTenth(conversion),
				ConversionGapPoints: *figure.RoundToTenth(figure.Subtract(conversion, overall.Conversion)),
				Amount:              *figure.RoundAmount(amount, currencyCode),
				exactAmount:         amount,
			})
		}
	}
	slices.SortStableFunc(hours, func(left, right LostSalesHour) int { return right.exactAmount.Cmp(left.exactAmount) })

	lostSales := LostSales{
		Conversion: figure.RoundToTenth(overall.Conversion),
		AvgBasket:  figure.RoundAmount(overall.AvgBasket, currencyCode),
		Hours:      hours[:min(len(hours), lostSalesHourCount)],
	}
	if len(lostSales.Hours) > 0 {
		total := new(big.Rat)
		for _, hour := range lostSales.Hours {
			total.Add(total, hour.exactAmount)
		}
		lostSales.TotalAmount = figure.RoundAmount(total, currencyCode)
	}
	return lostSales
}
