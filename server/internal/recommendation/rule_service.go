package recommendation

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/database"
)

// Service implements the operations on rules and recommendations.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// RuleInput holds the fields of a rule that an admin sets.
type RuleInput struct {
	Kind      Kind
	Threshold float64
	Enabled   bool
}

// ListRules returns the organisation's rules, ordered by kind.
func (s *Service) ListRules(ctx context.Context, scope access.Scope) ([]Rule, error) {
	if err := scope.RequireAdmin(); err != nil {
		return nil, err
	}
	return findRules(s.selectRules(ctx, scope))
}

// GetRule returns one of the organisation's rules.
func (s *Service) GetRule(ctx context.Context, scope access.Scope, ruleID uuid.UUID) (Rule, error) {
	if err := scope.RequireAdmin(); err != nil {
		return Rule{}, err
	}
	return database.TakeRow[Rule](s.selectRules(ctx, scope).Where("id = ?", ruleID), "rule")
}

// CreateRule creates a rule. When ruleID exists already, the call is a retry and updates it.
func (s *Service) CreateRule(ctx context.Context, scope access.Scope, ruleID uuid.UUID, input RuleInput) (Rule, error) {
	rule, err := newRule(scope, ruleID, input)
	if err != nil {
		return Rule{}, err
	}
	return rule, checkRuleWrite(s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&rule), rule)
}

// UpdateRule replaces a rule.
func (s *Service) UpdateRule(ctx context.Context, scope access.Scope, ruleID uuid.UUID, input RuleInput) (Rule, error) {
	rule, err := newRule(scope, ruleID, input)
	if err != nil {
		return Rule{}, err
	}
	return rule, checkRuleWrite(s.selectRules(ctx, scope).Where("id = ?", ruleID).Select("*").Updates(&rule), rule)
}

// DeleteRule deletes a rule. Its kind gives no recommendation until it is created again.
func (s *Service) DeleteRule(ctx context.Context, scope access.Scope, ruleID uuid.UUID) error {
	if err := scope.RequireAdmin(); err != nil {
		return err
	}
	return database.DeleteRow[Rule](s.selectRules(ctx, scope).Where("id = ?", ruleID), "rule")
}

func (s *Service) selectRules(ctx context.Context, scope access.Scope) *gorm.DB {
	return s.DB.WithContext(ctx).Where("org_id = ?", scope.OrgID)
}

func findRules(query *gorm.DB) ([]Rule, error) {
	var rules []Rule
	if err := query.Order("kind").Find(&rules).Error; err != nil {
		return nil, fmt.Errorf("list rules: %w", err)
	}
	return rules, nil
}

// newRule checks the member's role and validates input.
func newRule(scope access.Scope, ruleID uuid.UUID, input RuleInput) (Rule, error) {
	if err := scope.RequireAdmin(); err != nil {
		return Rule{}, err
	}
	if maximum := thresholdsByKind[input.Kind].maximum; input.Threshold > maximum {
		return Rule{}, apperror.NewForField(apperror.Invalid, "threshold", "invalidValue",
			"threshold %g exceeds %g, the maximum for kind %s", input.Threshold, maximum, input.Kind)
	}
	return Rule{ID: ruleID, OrgID: scope.OrgID, Kind: input.Kind, Threshold: input.Threshold, Enabled: input.Enabled}, nil
}

func checkRuleWrite(result *gorm.DB, rule Rule) error {
	switch {
	case errors.Is(result.Error, gorm.ErrDuplicatedKey):
		return apperror.NewForField(apperror.Conflict, "kind", "ruleExists", "a rule of kind %s exists already", rule.Kind)
	case result.Error != nil:
		return fmt.Errorf("save rule: %w", result.Error)
	case result.RowsAffected == 0:
		return apperror.NewNotFound("rule")
	default:
		return nil
	}
}
