package httpapi

import (
	"context"

	"floorsight/server/internal/account"
)

func (h *Handlers) LookUpOrganisation(ctx context.Context, request LookUpOrganisationRequestObject) (LookUpOrganisationResponseObject, error) {
	organisation, err := h.Accounts.LookUpOrganisation(ctx, request.Body.Hostname)
	if err != nil {
		return nil, err
	}
	return LookUpOrganisation200JSONResponse{OrgID: organisation.ID, Name: organisation.Name}, nil
}

func (h *Handlers) CreateOrganisation(ctx context.Context, request CreateOrganisationRequestObject) (CreateOrganisationResponseObject, error) {
	body := request.Body
	credentials := account.Credentials{Hostname: body.Hostname, Email: body.Email, Password: body.Password}
	result, err := h.Accounts.CreateOrganisation(ctx, newEntityID(ctx, request.Params.IdempotencyKey), body.Name, credentials)
	if err != nil {
		return nil, err
	}
	return CreateOrganisation201JSONResponse(encodeSession(result)), nil
}

func (h *Handlers) SignIn(ctx context.Context, request SignInRequestObject) (SignInResponseObject, error) {
	body := request.Body
	result, err := h.Accounts.SignIn(ctx, account.Credentials{Hostname: body.Hostname, Email: body.Email, Password: body.Password})
	if err != nil {
		return nil, err
	}
	return SignIn200JSONResponse(encodeSession(result)), nil
}

func (h *Handlers) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.Accounts.SignOut(ctx, getPrincipal(ctx))
}

func (h *Handlers) GetAccount(ctx context.Context, _ GetAccountRequestObject) (GetAccountResponseObject, error) {
	organisation, err := h.Accounts.GetOrganisation(ctx, getScope(ctx))
	if err != nil {
		return nil, err
	}
	return GetAccount200JSONResponse{
		Member:       encodeMember(getPrincipal(ctx).Member),
		Organisation: encodeOrganisation(organisation),
	}, nil
}

func encodeSession(result account.SignInResult) Session {
	return Session{
		Token:        result.Token,
		Member:       encodeMember(result.Member),
		Organisation: encodeOrganisation(result.Organisation),
	}
}

func encodeOrganisation(organisation account.Organisation) Organisation {
	return Organisation{
		ID:        organisation.ID,
		Hostname:  organisation.Hostname,
		Name:      organisation.Name,
		CreatedAt: organisation.CreatedAt,
	}
}

func encodeMember(member account.Member) Member {
	return Member{
		ID:    member.ID,
		OrgID: member.OrgID,
		// Each membership has its own password, so a user and a member are the same entity.
		UserID:       member.ID,
		Email:        member.Email,
		Role:         Role(member.Role),
		StoreIds:     member.StoreIDs,
		CanViewVideo: member.CanViewVideo,
	}
}
