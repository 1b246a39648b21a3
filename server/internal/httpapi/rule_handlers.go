package httpapi

import (
	"context"

	"floorsight/server/internal/recommendation"
)

func (h *Handlers) ListRules(ctx context.Context, _ ListRulesRequestObject) (ListRulesResponseObject, error) {
	rules, err := h.Recommendations.ListRules(ctx, getScope(ctx))
	if err != nil {
		return nil, err
	}
	return ListRules200JSONResponse{Items: convertSlice(rules, encodeRule)}, nil
}

func (h *Handlers) GetRule(ctx context.Context, request GetRuleRequestObject) (GetRuleResponseObject, error) {
	rule, err := h.Recommendations.GetRule(ctx, getScope(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return GetRule200JSONResponse(encodeRule(rule)), nil
}

func (h *Handlers) CreateRule(ctx context.Context, request CreateRuleRequestObject) (CreateRuleResponseObject, error) {
	ruleID := newEntityID(ctx, request.Params.IdempotencyKey)
	rule, err := h.Recommendations.CreateRule(ctx, getScope(ctx), ruleID, decodeRuleInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return CreateRule201JSONResponse(encodeRule(rule)), nil
}

func (h *Handlers) UpdateRule(ctx context.Context, request UpdateRuleRequestObject) (UpdateRuleResponseObject, error) {
	rule, err := h.Recommendations.UpdateRule(ctx, getScope(ctx), request.ID, decodeRuleInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return UpdateRule200JSONResponse(encodeRule(rule)), nil
}

func (h *Handlers) DeleteRule(ctx context.Context, request DeleteRuleRequestObject) (DeleteRuleResponseObject, error) {
	return DeleteRule204Response{}, h.Recommendations.DeleteRule(ctx, getScope(ctx), request.ID)
}

func decodeRuleInput(input RuleInput) recommendation.RuleInput {
	return recommendation.RuleInput{Kind: recommendation.Kind(input.Kind), Threshold: input.Threshold, Enabled: input.Enabled}
}

func encodeRule(rule recommendation.Rule) Rule {
	return Rule{ID: rule.ID, OrgID: rule.OrgID, Kind: RuleKind(rule.Kind), Threshold: rule.Threshold, Enabled: rule.Enabled}
}
