package httpapi

import (
	"context"

	"github.com/samber/lo"

	"floorsight/server/internal/access"
	"floorsight/server/internal/account"
)

func (h *Handlers) ListMembers(ctx context.Context, _ ListMembersRequestObject) (ListMembersResponseObject, error) {
	members, err := h.Accounts.ListMembers(ctx, getScope(ctx))
	if err != nil {
		return nil, err
	}
	return ListMembers200JSONResponse{Items: convertSlice(members, encodeMember)}, nil
}

func (h *Handlers) GetMember(ctx context.Context, request GetMemberRequestObject) (GetMemberResponseObject, error) {
	member, err := h.Accounts.GetMember(ctx, getScope(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return GetMember200JSONResponse(encodeMember(member)), nil
}

func (h *Handlers) InviteMember(ctx context.Context, request InviteMemberRequestObject) (InviteMemberResponseObject, error) {
	memberID := newEntityID(ctx, request.Params.IdempotencyKey)
	member, err := h.Accounts.InviteMember(ctx, getScope(ctx), getCaller(ctx), memberID, decodeMemberInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return InviteMember201JSONResponse(encodeMember(member)), nil
}

func (h *Handlers) UpdateMember(ctx context.Context, request UpdateMemberRequestObject) (UpdateMemberResponseObject, error) {
	member, err := h.Accounts.UpdateMember(ctx, getScope(ctx), request.ID, decodeMemberInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return UpdateMember200JSONResponse(encodeMember(member)), nil
}

func (h *Handlers) RemoveMember(ctx context.Context, request RemoveMemberRequestObject) (RemoveMemberResponseObject, error) {
	return RemoveMember204Response{}, h.Accounts.RemoveMember(ctx, getScope(ctx), request.ID)
}

func (h *Handlers) ResendInvitation(ctx context.Context, request ResendInvitationRequestObject) (ResendInvitationResponseObject, error) {
	return ResendInvitation204Response{}, h.Accounts.ResendInvitation(ctx, getScope(ctx), getCaller(ctx), request.ID)
}

func decodeMemberInput(input MemberInput) account.MemberInput {
	return account.MemberInput{
		Email:        lo.FromPtr(input.Email),
		Role:         access.Role(input.Role),
		StoreIDs:     input.StoreIds,
		CanViewVideo: lo.FromPtr(input.CanViewVideo),
	}
}

func encodeMember(member account.Member) Member {
	return Member{
		ID:    member.ID,
		OrgID: member.OrgID,
		// Each membership has its own password, so a user and a member are the same entity.
		UserID:              member.ID,
		Email:               member.Email,
		Role:                Role(member.Role),
		StoreIds:            member.StoreIDs,
		CanViewVideo:        member.CanViewVideo,
		Status:              lo.Ternary(member.IsInvited(), MemberStatusInvited, MemberStatusActive),
		InvitationExpiresAt: member.InvitationExpiresAt,
	}
}
