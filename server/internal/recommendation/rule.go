// Package recommendation evaluates an organisation's rules against its figures.
package recommendation

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Kind identifies the condition that a rule checks.
type Kind string

// The kinds, as the API spells them.
const (
	HighTrafficLowConversion Kind = "highTrafficLowConversion"
	DwellDrop                Kind = "dwellDrop"
	EventLift                Kind = "eventLift"
)

var thresholdsByKind = map[Kind]struct{ initial, maximum float64 }{
	HighTrafficLowConversion: {initial: 5, maximum: 100},
	DwellDrop:                {initial: 15, maximum: 100},
	EventLift:                {initial: 10, maximum: 1000},
}

// Rule is a row of table recommendation_rules. An organisation has at most one of each kind.
type Rule struct {
	ID    uuid.UUID
	OrgID uuid.UUID
	Kind  Kind
	// Threshold is in points for HighTrafficLowConversion, otherwise in percent.
	Threshold float64
	Enabled   bool
}

// TableName implements schema.Tabler.
func (Rule) TableName() string {
	return "recommendation_rules"
}

// CreateDefaultRules gives a new organisation one enabled rule of each kind.
func CreateDefaultRules(tx *gorm.DB, orgID uuid.UUID) error {
	var rules []Rule
	for kind, thresholds := range thresholdsByKind {
		rules = append(rules, Rule{ID: uuid.New(), OrgID: orgID, Kind: kind, Threshold: thresholds.initial, Enabled: true})
	}
	if err := tx.Create(&rules).Error; err != nil {
		return fmt.Errorf("create default rules: %w", err)
	}
	return nil
}
