package ingest

import (
	"math/big"
	"math/rand/v2"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

func TestParseAmountAgreesWithExactArithmetic(t *testing.T) {
	const alphabet = "0123455559..-+, "
	random := rand.New(rand.NewPCG(7, 8))
	rows := lo.Times(5000, func(int) cells {
		return cells{"amount": string(lo.Times(1+random.IntN(7), func(int) byte { return alphabet[random.IntN(len(alphabet))] }))}
	})
	for _, source := range parseRows(createRows(t, rows...), lo.FromPtr) {
		text, parser := source.getCell("amount"), newRowParser(berlinRules, &source)

		amount := parser.parseAmount("amount")

		exact, isNumber := new(big.Rat).SetString(text)
		require.Equal(t, isNumber, amount.Valid, text)
		if isNumber {
			expected, _ := new(big.Rat).SetString(exact.FloatString(2))
			require.Equal(t, expected.String(), big.NewRat(amount.Int64, 1000).String(), text)
		}
	}
}
