package httpapi

import (
	"context"

	"floorsight/server/internal/account"
	"floorsight/server/internal/mail"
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
	result, err := h.Accounts.CreateOrganisation(ctx, getCaller(ctx), newEntityID(ctx, request.Params.IdempotencyKey), body.Name, credentials)
	if err != nil {
		return nil, err
	}
	return CreateOrganisation201JSONResponse(encodeSession(result)), nil
}

func (h *Handlers) SignIn(ctx context.Context, request SignInRequestObject) (SignInResponseObject, error) {
	body := request.Body
	result, err := h.Accounts.SignIn(ctx, getCaller(ctx), account.Credentials{Hostname: body.Hostname, Email: body.Email, Password: body.Password})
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

func (h *Handlers) RedeemInvitation(ctx context.Context, request RedeemInvitationRequestObject) (RedeemInvitationResponseObject, error) {
	result, err := h.Accounts.RedeemCode(ctx, getCaller(ctx), mail.Invitation, decodeRedemption(*request.Body))
	if err != nil {
		return nil, err
	}
	return RedeemInvitation200JSONResponse(encodeSession(result)), nil
}

func (h *Handlers) RequestPasswordReset(ctx context.Context, request RequestPasswordResetRequestObject) (RequestPasswordResetResponseObject, error) {
	return RequestPasswordReset204Response{}, h.Accounts.RequestPasswordReset(ctx, getCaller(ctx), request.Body.Hostname, request.Body.Email)
}

func (h *Handlers) ResetPassword(ctx context.Context, request ResetPasswordRequestObject) (ResetPasswordResponseObject, error) {
	result, err := h.Accounts.RedeemCode(ctx, getCaller(ctx), mail.PasswordReset, decodeRedemption(*request.Body))
	if err != nil {
		return nil, err
	}
	return ResetPassword200JSONResponse(encodeSession(result)), nil
}

func (h *Handlers) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	return ChangePassword204Response{}, h.Accounts.ChangePassword(ctx, getPrincipal(ctx), request.Body.CurrentPassword, request.Body.Password)
}

func (h *Handlers) DeleteAccount(ctx context.Context, request DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, getPrincipal(ctx), request.Body.CurrentPassword)
}

func (h *Handlers) DeleteOrganisation(ctx context.Context, request DeleteOrganisationRequestObject) (DeleteOrganisationResponseObject, error) {
	if err := h.Accounts.DeleteOrganisation(ctx, getPrincipal(ctx), request.Body.Hostname, request.Body.CurrentPassword); err != nil {
		return nil, err
	}
	h.Media.PurgeFiles(ctx)
	return DeleteOrganisation204Response{}, nil
}

func decodeRedemption(body CodeRedemption) account.Redemption {
	return account.Redemption{
		Credentials: account.Credentials{Hostname: body.Hostname, Email: body.Email, Password: body.Password},
		Code:        body.Code,
	}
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
