package retailstore_test

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/apperror"
	"floorsight/server/internal/retailstore"
)

func TestRectValidate(t *testing.T) {
	testCases := []struct {
		name         string
		rect         retailstore.Rect
		expectedCode string
	}{
		{"whole plan", retailstore.Rect{W: 1, H: 1}, ""},
		{"minimum size in the corner", retailstore.Rect{X: 0.98, Y: 0.98, W: 0.02, H: 0.02}, ""},
		{"too narrow", retailstore.Rect{W: 0.0199, H: 0.5}, "areaTooSmall"},
		{"too low", retailstore.Rect{W: 0.5, H: 0.0199}, "areaTooSmall"},
		{"left of the plan", retailstore.Rect{X: -0.0001, W: 0.5, H: 0.5}, "areaOutsidePlan"},
		{"below the plan", retailstore.Rect{Y: 0.5001, W: 0.5, H: 0.5}, "areaOutsidePlan"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedCode, apperror.GetCode(testCase.rect.Validate()))
		})
	}
}

func TestRectValidateAcceptsLimitsComputedInFloatingPoint(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 1000 {
		origin := random.Float64() * 0.98
		rect := retailstore.Rect{X: origin, W: 1 - origin, Y: origin, H: (origin + 0.02) - origin}

		require.NoError(t, rect.Validate())
	}
}
