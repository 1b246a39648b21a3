package account

import (
	"context"

	"floorsight/server/internal/apperror"
	"floorsight/server/internal/database"
)

// DeleteAccount deletes the principal's member, unless it is the last admin.
func (s *Service) DeleteAccount(ctx context.Context, principal Principal, password string) error {
	if err := s.confirmPassword(ctx, principal.Member, password); err != nil {
		return err
	}
	return s.deleteMember(ctx, principal.Member.OrgID, principal.Member.ID)
}

// DeleteOrganisation deletes the admin's organisation, which hostname must name. Foreign keys
// cascade to everything that belongs to it.
func (s *Service) DeleteOrganisation(ctx context.Context, principal Principal, hostname, password string) error {
	scope := principal.Member.GetScope()
	if err := scope.RequireAdmin(); err != nil {
		return err
	}
	organisation, err := s.GetOrganisation(ctx, scope)
	if err != nil {
		return err
	}
	if normalizeIdentifier(hostname) != organisation.Hostname {
		return apperror.NewForField(apperror.Invalid, "hostname", "hostnameMismatch", "hostname is not %q", organisation.Hostname)
	}
	if err := s.confirmPassword(ctx, principal.Member, password); err != nil {
		return err
	}
	// Deleting years of records can outlast the client's timeout, which must not roll it back.
	query := s.DB.WithContext(context.WithoutCancel(ctx)).Where("id = ?", organisation.ID)
	return database.DeleteRow[Organisation](query, "organisation")
}
